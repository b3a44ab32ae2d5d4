import { and, eq, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { insertDerivedRows } from '@/lib/db/insert-derived-rows';
import { clientBalances, ledgerEntries, type LedgerEntry } from '@/lib/db/schema/balances';
import { transactions } from '@/lib/db/schema/finance';
import type { StockDocument } from '@/lib/db/schema/stock';
import { isAnyOf } from '@/lib/db/sql';
import { sumLineTotals } from '@/lib/stock/document-total';

type DatedSource = Pick<StockDocument, 'id' | 'client_id' | 'date' | 'created_at' | 'currency'>;

async function addEntriesToBalances(db: Db, sourceIds: string[], sign: '+' | '-'): Promise<void> {
  await db.run(sql`
    insert into ${clientBalances} (client_id, currency, balance_minor)
    select client_id, currency, ${sql.raw(sign)}sum(amount_minor) from ${ledgerEntries}
    where ${isAnyOf(ledgerEntries.source_id, sourceIds)} group by client_id, currency
    on conflict (client_id, currency)
    do update set balance_minor = balance_minor + excluded.balance_minor
  `);
}

/** Replaces the entries of `sourceIds`, and adjusts the balances by the difference. */
export async function replaceLedgerEntries(
  db: Db,
  sourceIds: string[],
  entries: LedgerEntry[],
): Promise<void> {
  await addEntriesToBalances(db, sourceIds, '-');
  await db.delete(ledgerEntries).where(isAnyOf(ledgerEntries.source_id, sourceIds));
  await insertDerivedRows(db, ledgerEntries, entries);
  await addEntriesToBalances(db, sourceIds, '+');
}

/** Returns no entry for a `source` without a client. */
function buildEntries(
  { id, client_id, date, created_at, currency }: DatedSource,
  kind: LedgerEntry['kind'],
  amount_minor: number,
): LedgerEntry[] {
  if (!client_id) return [];
  return [
    { source_id: id, client_id, kind, date, occurred_at: created_at, currency, amount_minor },
  ];
}

export function refreshSaleEntries(
  db: Db,
  documentIds: string[],
  rows: StockDocument[],
): Promise<void> {
  const entries = rows
    .filter((document) => document.kind === 'sale')
    .flatMap((sale) => buildEntries(sale, 'sale', sumLineTotals(sale.lines)));
  return replaceLedgerEntries(db, documentIds, entries);
}

export async function refreshPaymentEntries(db: Db, transactionIds: string[]): Promise<void> {
  const { id, client_id, date, created_at, currency, amount_minor } = transactions;
  const settlements = await db
    .select({ id, client_id, date, created_at, currency, amount_minor })
    .from(transactions)
    .where(and(isAnyOf(id, transactionIds), eq(transactions.type, 'settlement')));
  const entries = settlements.flatMap((row) => buildEntries(row, 'payment', -row.amount_minor));
  await replaceLedgerEntries(db, transactionIds, entries);
}
