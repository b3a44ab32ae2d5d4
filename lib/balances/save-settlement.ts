import { and, eq } from 'drizzle-orm';
import { clamp, sumBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import { ledgerEntries } from '@/lib/db/schema/balances';
import { type Transaction, transactions, type TransactionSplit } from '@/lib/db/schema/finance';
import { findDefaultCategoryId } from '@/lib/finance/default-categories';
import { saveTransaction } from '@/lib/finance/save-transaction';
import type { Writer } from '@/lib/sync/writer';

import { buildSplit, rescaleSplits } from './splits';

/** Both amounts are negative for a refund. */
export interface SettlementInput extends Pick<
  Transaction,
  'date' | 'currency' | 'amount_minor' | 'account_id' | 'account_amount_minor' | 'note'
> {
  client_id: string;
}

/** Returns the client's sales less what was paid with a sale or under `salesCategoryId`. */
async function getUnpaidSalesAmount(
  db: Db,
  { client_id, currency }: SettlementInput,
  salesCategoryId: string | null,
): Promise<number> {
  const entries = await db
    .select({
      kind: ledgerEntries.kind,
      amountMinor: ledgerEntries.amount_minor,
      splits: transactions.splits,
      documentId: transactions.document_id,
    })
    .from(ledgerEntries)
    .leftJoin(transactions, eq(transactions.id, ledgerEntries.source_id))
    .where(and(eq(ledgerEntries.client_id, client_id), eq(ledgerEntries.currency, currency)));
  const sales = entries.filter((entry) => entry.kind === 'sale');
  const salesSplits = entries.flatMap(({ splits, documentId }) =>
    (splits ?? []).filter((split) => documentId !== null || split.category_id === salesCategoryId),
  );
  return (
    sumBy(sales, (sale) => sale.amountMinor) - sumBy(salesSplits, (split) => split.amount_minor)
  );
}

/** Unpaid sales are paid first, under Product sales. The rest goes under Services. */
async function buildDefaultSplits(db: Db, input: SettlementInput): Promise<TransactionSplit[]> {
  const { amount_minor } = input;
  const salesCategoryId = await findDefaultCategoryId(db, 'product_sales');
  const unpaidSalesMinor = await getUnpaidSalesAmount(db, input, salesCategoryId);
  const salesMinor = clamp(unpaidSalesMinor, Math.min(amount_minor, 0), Math.max(amount_minor, 0));
  return [
    buildSplit(await findDefaultCategoryId(db, 'services'), amount_minor - salesMinor),
    buildSplit(salesCategoryId, salesMinor),
  ].filter((split) => split.amount_minor !== 0);
}

export async function saveSettlement(
  writer: Writer,
  input: SettlementInput,
  transactionId?: string,
): Promise<Transaction> {
  const previous = transactionId ? await findRow(writer.db, transactions, transactionId) : null;
  const splits = previous
    ? rescaleSplits(previous.splits, input.amount_minor)
    : await buildDefaultSplits(writer.db, input);
  const usd_rate = previous?.currency === input.currency ? previous.usd_rate : null;
  return saveTransaction(writer, { ...input, type: 'settlement', splits, usd_rate }, transactionId);
}
