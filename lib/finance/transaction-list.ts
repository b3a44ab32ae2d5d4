import { and, between, desc, eq, getTableColumns, or, type SQL, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import {
  type CategoryKind,
  type Transaction,
  transactions,
  transactionSplits,
} from '@/lib/db/schema/finance';
import { documents } from '@/lib/db/schema/stock';
import { isAnyOf } from '@/lib/db/sql';
import type { Dimension } from '@/lib/trees/queries';

import { describeTransaction, type TransactionText } from './describe-transaction';
import { loadNames, NAMED_TABLES } from './names';
import { type TotalsFilter, UNASSIGNED_KEY } from './split-totals';
import { matchSearch, type TransactionSearch } from './transaction-search';

export const TRANSACTION_PAGE_SIZE = 50;
export const TRANSACTION_LIST_TABLES = [
  ...NAMED_TABLES,
  appointments,
  clients,
  documents,
  transactions,
];

/** The splits behind one row of a report. */
export interface SplitSelection {
  kind: CategoryKind;
  dimension: Dimension;
  /** May include UNASSIGNED_KEY. */
  nodeIds: string[];
}

export interface TransactionFilter extends TotalsFilter {
  search?: TransactionSearch;
  selection?: SplitSelection;
}

/** `document_id` and `appointment_id` are null when the row that they name no longer exists. */
export type TransactionEntry = Transaction & TransactionText;
export type TransactionCursor = Pick<Transaction, 'date' | 'created_at' | 'id'>;

function matchSelection({ kind, dimension, nodeIds }: SplitSelection): SQL {
  const nodeId = sql`coalesce(${transactionSplits[`${dimension}_id`]}, ${UNASSIGNED_KEY})`;
  return sql`exists (
    select 1 from ${transactionSplits}
    where ${transactionSplits.transaction_id} = ${transactions.id}
    and ${transactionSplits.kind} = ${kind} and ${isAnyOf(nodeId, nodeIds)}
  )`;
}

function matchPage(filter: TransactionFilter, cursor: TransactionCursor | null): SQL | undefined {
  const { period, scope, accountId, selection } = filter;
  const { date, created_at, id, account_id, to_account_id } = transactions;
  return and(
    between(date, period.startDate, cursor?.date ?? period.endDate),
    cursor
      ? sql`(${date}, ${created_at}, ${id}) < (${cursor.date}, ${cursor.created_at}, ${cursor.id})`
      : undefined,
    scope && eq(transactions.scope, scope),
    accountId ? or(eq(account_id, accountId), eq(to_account_id, accountId)) : undefined,
    selection && matchSelection(selection),
  );
}

/** Returns one page, newest first. `cursor` is the last entry of the previous page. */
export async function listTransactions(
  db: Db,
  filter: TransactionFilter,
  cursor: TransactionCursor | null = null,
): Promise<TransactionEntry[]> {
  const names = await loadNames(db);
  const { search, period } = filter;
  const searchCondition = search && (await matchSearch(db, search, period, names));
  const rows = await db
    .select({
      ...getTableColumns(transactions),
      document_id: documents.id,
      appointment_id: appointments.id,
      clientName: clients.name,
      supplierName: documents.supplier_name,
      serviceIds: appointments.service_ids,
    })
    .from(transactions)
    .leftJoin(clients, eq(clients.id, transactions.client_id))
    .leftJoin(documents, eq(documents.id, transactions.document_id))
    .leftJoin(appointments, eq(appointments.id, transactions.appointment_id))
    .where(and(matchPage(filter, cursor), searchCondition))
    .orderBy(desc(transactions.date), desc(transactions.created_at), desc(transactions.id))
    .limit(TRANSACTION_PAGE_SIZE);
  return rows.map((row) => ({ ...row, ...describeTransaction(row, names) }));
}

/** Returns the part of `transaction` that `selection` covers, in the transaction's currency. */
export function sumSelectedSplits(transaction: Transaction, selection: SplitSelection): number {
  const { dimension, nodeIds } = selection;
  const selectedSplits = transaction.splits.filter((split) =>
    nodeIds.includes(split[`${dimension}_id`] ?? UNASSIGNED_KEY),
  );
  return sumBy(selectedSplits, (split) => split.amount_minor);
}
