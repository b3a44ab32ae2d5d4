import type { Db } from '@/lib/db/database';
import { type Account, accounts } from '@/lib/db/schema/finance';
import { listAccounts } from '@/lib/finance/accounts';

import { BALANCE_TABLES, type BalancesByClient, getBalancesByClient } from './balances';
import { findLinkedPayment, type Payment, type PaymentLink } from './payments';

/** What a form needs for a payment's default values. */
export interface PaymentContext {
  accounts: Account[];
  balancesByClient: BalancesByClient;
  linkedPayment: Payment | null;
}

export const PAYMENT_CONTEXT_TABLES = [...BALANCE_TABLES, accounts];

export async function loadPaymentContext(db: Db, link?: PaymentLink): Promise<PaymentContext> {
  return {
    accounts: await listAccounts(db),
    balancesByClient: await getBalancesByClient(db),
    linkedPayment: link ? await findLinkedPayment(db, link) : null,
  };
}
