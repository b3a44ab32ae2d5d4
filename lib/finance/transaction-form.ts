import { sumBy } from 'es-toolkit';

import type { Account, CategoryKind, Transaction, TransactionScope } from '@/lib/db/schema/finance';
import { formatAmountInput, parseAmount } from '@/lib/money/amount-text';
import { formatDecimalInput } from '@/lib/money/decimal-text';
import type { PlainDate } from '@/lib/time/plain-date';

export interface SplitFormValues {
  category_id: string | null;
  project_id: string | null;
  place_id: string | null;
  /** Ignored while the transaction has one split, which takes the whole amount. */
  amount: string;
}

export interface TransactionFormValues {
  type: CategoryKind | 'transfer';
  amount: string;
  currency: string;
  usd_rate: string;
  account_id: string;
  account_currency: string;
  to_account_id: string;
  to_account_currency: string;
  /** The amount in the currency that `getSecondCurrency` returns. */
  second_amount: string;
  date: PlainDate;
  scope: TransactionScope;
  splits: SplitFormValues[];
  note: string;
}

/** The server's limit. */
export const MAX_SPLIT_COUNT = 100;

export const EMPTY_SPLIT: SplitFormValues = {
  category_id: null,
  project_id: null,
  place_id: null,
  amount: '',
};

/** Returns the currency of the account, or of a transfer's destination, when it differs. */
export function getSecondCurrency(values: TransactionFormValues): string | null {
  const currency =
    values.type === 'transfer' ? values.to_account_currency : values.account_currency;
  return currency && currency !== values.currency ? currency : null;
}

/** Returns the amount that the split lines do not cover yet. Unreadable text counts as zero. */
export function calculateRemainder(values: TransactionFormValues, locale: string): number {
  const readAmount = ({ amount }: { amount: string }): number =>
    parseAmount(amount, values.currency, locale).amountMinor ?? 0;
  return readAmount(values) - sumBy(values.splits, readAmount);
}

export function buildNewTransactionValues(
  account: Pick<Account, 'id' | 'currency'>,
  date: PlainDate,
): TransactionFormValues {
  return {
    type: 'expense',
    amount: '',
    currency: account.currency,
    usd_rate: '',
    account_id: account.id,
    account_currency: account.currency,
    to_account_id: '',
    to_account_currency: '',
    second_amount: '',
    date,
    scope: 'business',
    splits: [EMPTY_SPLIT],
    note: '',
  };
}

export function buildTransactionFormValues(
  transaction: Transaction,
  allAccounts: Account[],
  locale: string,
): TransactionFormValues {
  const { type, currency, account_id, to_account_id, date, scope, note } = transaction;
  const findCurrency = (accountId: string | null): string =>
    allAccounts.find(({ id }) => id === accountId)?.currency ?? '';
  const splits = transaction.splits.map(({ amount_minor, ...labels }) => ({
    ...EMPTY_SPLIT,
    ...labels,
    amount: formatAmountInput(amount_minor, currency, locale),
  }));
  const values: TransactionFormValues = {
    type: type === 'settlement' ? 'income' : type,
    amount: formatAmountInput(transaction.amount_minor, currency, locale),
    currency,
    usd_rate: formatDecimalInput(transaction.usd_rate ?? '', locale),
    account_id,
    account_currency: findCurrency(account_id),
    to_account_id: to_account_id ?? '',
    to_account_currency: findCurrency(to_account_id),
    second_amount: '',
    date,
    scope,
    splits: splits.length > 0 ? splits : [EMPTY_SPLIT],
    note,
  };
  const secondCurrency = getSecondCurrency(values);
  if (!secondCurrency) return values;
  const secondAmountMinor = transaction.to_amount_minor ?? transaction.account_amount_minor;
  return { ...values, second_amount: formatAmountInput(secondAmountMinor, secondCurrency, locale) };
}
