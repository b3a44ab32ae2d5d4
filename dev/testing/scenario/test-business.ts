import {
  buildPaymentFormValues,
  type PaymentFormValues,
  type PaymentTerms,
} from '@/lib/balances/payment-form';
import { clients } from '@/lib/db/schema/clients';
import { type Account, categories } from '@/lib/db/schema/finance';
import { createAccountSchema } from '@/lib/finance/account-form';
import { saveAccount } from '@/lib/finance/accounts';
import { saveTransaction } from '@/lib/finance/save-transaction';
import {
  buildNewTransactionValues,
  EMPTY_SPLIT,
  type SplitFormValues,
  type TransactionFormValues,
} from '@/lib/finance/transaction-form';
import { createTransactionSchema } from '@/lib/finance/transaction-schema';
import type { Store } from '@/lib/sync/store';
import type { PlainDate } from '@/lib/time/plain-date';
import { addNode } from '@/lib/trees/edit-tree';
import type { TreeName } from '@/lib/trees/queries';

import { insertRow } from '../factories';
import { createTestFormatter } from '../finance-fixture';
import { openTestStore } from '../test-store';

export const LOCALE = 'en-US';

const DEFAULT_CATEGORIES = [
  { name: 'Services', kind: 'income', default_for: 'services' },
  { name: 'Product sales', kind: 'income', default_for: 'product_sales' },
  { name: 'Tips', kind: 'income', default_for: 'tips' },
  { name: 'Purchases', kind: 'expense', default_for: 'purchases' },
] as const;

export interface PaymentEntry {
  date: PlainDate;
  account: Account;
  /** What the owner changes in the form's default payment. */
  payment?: Partial<PaymentFormValues>;
}

interface TransactionEntry extends Partial<Omit<TransactionFormValues, 'splits'>> {
  date: PlainDate;
  account: Account;
  splits?: Partial<SplitFormValues>[];
}

export async function openEmptyBusiness(base_currency: string): Promise<Store> {
  const store = await openTestStore({ profile: { base_currency } });
  await store.write((writer) => writer.insertRows(categories, [...DEFAULT_CATEGORIES]));
  return store;
}

export function fillPayment(
  terms: PaymentTerms,
  { account, payment }: PaymentEntry,
): PaymentFormValues {
  return { ...buildPaymentFormValues({ terms, account, locale: LOCALE }), ...payment };
}

export function addAccount(
  store: Store,
  name: string,
  currency: string,
  opening_balance = '',
): Promise<Account> {
  const values = { name, currency, opening_balance, is_debt: false };
  const input = createAccountSchema(currency, LOCALE).parse(values);
  return store.write((writer) => saveAccount(writer, input));
}

/** Returns the client's id. */
export async function addClient(store: Store, name: string): Promise<string> {
  return (await insertRow(store, clients, { name })).id;
}

/** Returns the node's id. */
export async function addRootNode(store: Store, tree: TreeName, name: string): Promise<string> {
  return (await store.write((writer) => addNode(writer, tree, { name, parent_id: null }))).id;
}

export async function enterTransaction(
  store: Store,
  { account, splits = [{}], ...entry }: TransactionEntry,
): Promise<void> {
  const values = {
    ...buildNewTransactionValues(account, entry.date),
    ...entry,
    splits: splits.map((split) => ({ ...EMPTY_SPLIT, ...split })),
  };
  const input = createTransactionSchema(values, createTestFormatter()).parse(values);
  await store.write((writer) => saveTransaction(writer, input));
}
