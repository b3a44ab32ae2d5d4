import { and, eq } from 'drizzle-orm';
import { clamp, sumBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { ledgerEntries } from '@/lib/db/schema/balances';
import { type Transaction, transactions, type TransactionSplit } from '@/lib/db/schema/finance';
import { findDefaultCategoryId } from '@/lib/finance/default-categories';

import { rescaleSplits } from './splits';

interface Settlement extends Pick<Transaction, 'currency' | 'amount_minor'> {
  client_id: string;
  document_id?: string;
  /** The total of the sale or appointment that it is recorded with, or 0 without one. */
  chargeMinor: number;
}

/** Returns the client's sales less their payments, without the ledger entries of `excludedIds`. */
async function getUnpaidSalesAmount(
  db: Db,
  { client_id, currency }: Settlement,
  salesCategoryId: string | null,
  excludedIds: (string | undefined)[],
): Promise<number> {
  const allEntries = await db
    .select({
      id: ledgerEntries.source_id,
      kind: ledgerEntries.kind,
      amountMinor: ledgerEntries.amount_minor,
      splits: transactions.splits,
      documentId: transactions.document_id,
    })
    .from(ledgerEntries)
    .leftJoin(transactions, eq(transactions.id, ledgerEntries.source_id))
    .where(and(eq(ledgerEntries.client_id, client_id), eq(ledgerEntries.currency, currency)));
  const entries = allEntries.filter(({ id }) => !excludedIds.includes(id));
  const sales = entries.filter(({ kind }) => kind === 'sale');
  const paidMinor = sumBy(entries, ({ amountMinor, splits, documentId }) => {
    const salesSplits = (splits ?? []).filter((split) => split.category_id === salesCategoryId);
    const categorizedMinor = sumBy(salesSplits, (split) => split.amount_minor);
    const sale = sales.find(({ id }) => id === documentId);
    if (!sale) return categorizedMinor;
    // A sale's own payment covers it, whatever category the owner has given that payment.
    return Math.max(categorizedMinor, Math.min(sale.amountMinor, -amountMinor));
  });
  return sumBy(sales, (sale) => sale.amountMinor) - paidMinor;
}

/** Whether the splits of `previous` can be reused unchanged for its correction, `settlement`. */
function canReuseSplits(
  previous: Transaction,
  { client_id, currency, amount_minor, chargeMinor }: Settlement,
  chargeCategoryId: string | null,
): boolean {
  if (previous.amount_minor !== amount_minor) return false;
  if (previous.client_id !== client_id || previous.currency !== currency) return false;
  // The owner may have chosen the category of a single split.
  if (previous.splits.length === 1 || chargeMinor === 0) return true;
  return previous.splits.some(
    (split) => split.category_id === chargeCategoryId && split.amount_minor >= chargeMinor,
  );
}

/**
 * Divides a settlement between Services and Product sales. It pays its own charge, then unpaid
 * sales, then services. A correction of `previous` keeps the labels that the owner chose.
 */
export async function buildSettlementSplits(
  db: Db,
  settlement: Settlement,
  previous?: Transaction | null,
): Promise<TransactionSplit[]> {
  const { amount_minor, document_id, chargeMinor } = settlement;
  const servicesId = await findDefaultCategoryId(db, 'services');
  const salesId = await findDefaultCategoryId(db, 'product_sales');
  const hasCustomCategory = previous?.splits.some(
    ({ category_id }) => category_id !== servicesId && category_id !== salesId,
  );
  const chargeCategoryId = document_id ? salesId : servicesId;
  if (previous && (hasCustomCategory || canReuseSplits(previous, settlement, chargeCategoryId))) {
    return rescaleSplits(previous.splits, amount_minor);
  }

  const excludedIds = [document_id, previous?.id];
  const unpaidSalesMinor = await getUnpaidSalesAmount(db, settlement, salesId, excludedIds);
  const chargePaidMinor = clamp(amount_minor, 0, chargeMinor);
  const excessMinor = amount_minor - chargePaidMinor;
  const salesMinor =
    (document_id ? chargePaidMinor : 0) +
    clamp(unpaidSalesMinor, Math.min(excessMinor, 0), Math.max(excessMinor, 0));
  const { project_id = null, place_id = null } = previous?.splits[0] ?? {};
  return [
    { category_id: servicesId, project_id, place_id, amount_minor: amount_minor - salesMinor },
    { category_id: salesId, project_id, place_id, amount_minor: salesMinor },
  ].filter((split) => split.amount_minor !== 0);
}
