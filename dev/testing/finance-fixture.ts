import { sumBy } from 'es-toolkit';

import { accounts, type Transaction } from '@/lib/db/schema/finance';
import { saveTransaction, type TransactionInput } from '@/lib/finance/save-transaction';
import { createFormatter, type Formatter } from '@/lib/format/formatter';
import type { Store } from '@/lib/sync/store';

import { openTestStore } from './test-store';

export const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

export function createTestFormatter(locale = 'en-US'): Formatter {
  return createFormatter({
    locale,
    region: 'US',
    timeZone: 'UTC',
    uses24HourClock: false,
    firstWeekday: 0,
  });
}

/** Opens a store with one account per currency. Each account's id is its currency code. */
export async function openFinanceStore(): Promise<Store> {
  const store = await openTestStore();
  const rows = ['USD', 'EUR', 'JPY', 'KWD'].map((currency) => ({
    id: currency,
    name: `${currency} wallet`,
    currency,
  }));
  await store.write((writer) => writer.insertRows(accounts, rows));
  return store;
}

/** Builds an expense on 2027-01-08. Give `amount_minor` or `splits`; the other follows from it. */
export function buildTransaction(overrides: Partial<TransactionInput> = {}): TransactionInput {
  const { currency = 'USD', amount_minor = 1000, splits = [{ amount_minor }] } = overrides;
  const totalMinor = sumBy(splits, (split) => split.amount_minor);
  return {
    type: 'expense',
    date: '2027-01-08',
    currency,
    amount_minor: totalMinor,
    account_id: currency,
    account_amount_minor: totalMinor,
    splits: overrides.type === 'transfer' ? [] : splits,
    ...overrides,
  };
}

export function addTransaction(
  store: Store,
  overrides?: Partial<TransactionInput>,
): Promise<Transaction> {
  return store.write((writer) => saveTransaction(writer, buildTransaction(overrides)));
}
