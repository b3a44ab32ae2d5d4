import type { Db } from '@/lib/db/database';
import { type Account, accounts } from '@/lib/db/schema/finance';
import { listAccounts } from '@/lib/finance/accounts';
import type { PlainDate } from '@/lib/time/plain-date';

import { BALANCE_TABLES, type BalancesByClient, getBalancesByClient } from './balances';
import {
  listLinkedTransactions,
  type Payment,
  type PaymentLink,
  summarizePayment,
} from './payments';

/** What a form needs for a payment's default values. */
export interface PaymentContext {
  accounts: Account[];
  balancesByClient: BalancesByClient;
  linkedPayment: Payment | null;
  linkedPaymentDate: PlainDate | null;
}

export const PAYMENT_CONTEXT_TABLES = [...BALANCE_TABLES, accounts];

export async function loadPaymentContext(db: Db, link?: PaymentLink): Promise<PaymentContext> {
  const linkedRows = link ? await listLinkedTransactions(db, link) : [];
  return {
    accounts: await listAccounts(db),
    balancesByClient: await getBalancesByClient(db),
    linkedPayment: summarizePayment(linkedRows),
    linkedPaymentDate: linkedRows[0]?.date ?? null,
  };
}
