import { and, count, eq, getTableName, type SQL, sql } from 'drizzle-orm';
import { keyBy, omit, pick } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type SyncOp, syncOps, tombstones } from '@/lib/db/schema/sync';
import { isAnyOf } from '@/lib/db/sql';
import type { SyncedRow, SyncedTable } from '@/lib/db/synced-columns';
import type { Instant } from '@/lib/time/instant';

import { getTableConfig } from './registry';

type NewOp = Pick<SyncOp, 'row_id' | 'op' | 'payload' | 'created_at'>;

/** The omitted columns of the synced version that an op edits, for a server that has lost it. */
type BaseVersion = Record<string, unknown> & { updated_at: Instant };

export interface OpCounts {
  pendingOpCount: number;
  rejectedOpCount: number;
}

export function matchOpsOfRows(table: SyncedTable, rowIds: string[]): SQL | undefined {
  return and(eq(syncOps.table, getTableName(table)), isAnyOf(syncOps.row_id, rowIds));
}

/** A replacement has a new id, so the response to a push in flight cannot acknowledge it. */
export async function replaceOps(db: Db, table: SyncedTable, ops: NewOp[]): Promise<void> {
  const rowIds = ops.map((op) => op.row_id);
  await db.delete(syncOps).where(matchOpsOfRows(table, rowIds));
  await db.insert(syncOps).values(ops.map((op) => ({ ...op, table: getTableName(table) })));
}

function buildUpsert(table: SyncedTable, row: SyncedRow, omittedColumns: string[] = []): NewOp {
  const { localOnlyColumns = [] } = getTableConfig(table);
  const payload = omit(row, [...localOnlyColumns, ...omittedColumns]) as SyncedRow;
  return { row_id: row.id, op: 'upsert', payload, created_at: row.updated_at };
}

function findBase(op: SyncOp | undefined): BaseVersion | undefined {
  return op?.payload?.base as BaseVersion | undefined;
}

export function enqueueInserts(db: Db, table: SyncedTable, rows: SyncedRow[]): Promise<void> {
  const ops = rows.map((row) => buildUpsert(table, row));
  return replaceOps(db, table, ops);
}

export async function enqueueUpdate(
  db: Db,
  table: SyncedTable,
  previousRow: SyncedRow,
  changes: Partial<SyncedRow>,
): Promise<void> {
  const { explicitColumns = [] } = getTableConfig(table);
  const [replacedOp] = await db
    .select()
    .from(syncOps)
    .where(matchOpsOfRows(table, [previousRow.id]));
  const includedColumns = Object.keys({ ...replacedOp?.payload, ...changes });
  const omittedColumns = explicitColumns.filter((column) => !includedColumns.includes(column));
  const row = { ...previousRow, ...changes };
  const syncedVersion = replacedOp ? findBase(replacedOp) : previousRow;
  if (syncedVersion && omittedColumns.length > 0) {
    row.base = { ...pick(previousRow, omittedColumns), updated_at: syncedVersion.updated_at };
  }
  await replaceOps(db, table, [buildUpsert(table, row, omittedColumns)]);
}

/** Moves `rows` to the end of the queue. A pending edit keeps omitting the columns it did not set. */
export async function requeueRows(db: Db, table: SyncedTable, rows: SyncedRow[]): Promise<void> {
  const rowIds = rows.map((row) => row.id);
  const pendingOps = await db.select().from(syncOps).where(matchOpsOfRows(table, rowIds));
  const editsByRowId = keyBy(pendingOps.filter(findBase), (op) => op.row_id);
  const payloads = rows.map((row) => {
    const edit = editsByRowId[row.id]?.payload;
    return edit?.updated_at === row.updated_at ? edit : row;
  });
  await enqueueInserts(db, table, payloads);
}

async function storeDeletes(db: Db, table: SyncedTable, ops: NewOp[]): Promise<void> {
  await replaceOps(db, table, ops);
  await db
    .insert(tombstones)
    .values(ops.map(({ row_id, payload }) => ({ table: getTableName(table), row_id, payload })))
    .onConflictDoUpdate({
      target: [tombstones.table, tombstones.row_id],
      set: { payload: sql`excluded.payload` },
    });
}

export function enqueueDeletes(
  db: Db,
  table: SyncedTable,
  rowIds: string[],
  now: Instant,
): Promise<void> {
  const ops = rowIds.map((id): NewOp => ({
    row_id: id,
    op: 'delete',
    payload: null,
    created_at: now,
  }));
  return storeDeletes(db, table, ops);
}

/** A merge is a delete whose payload names the row that remains. */
export function enqueueMerge(
  db: Db,
  table: SyncedTable,
  row: SyncedRow,
  targetId: string,
): Promise<void> {
  const payload = { ...pick(row, ['id', 'created_at', 'updated_at']), merged_into_id: targetId };
  const op: NewOp = { row_id: row.id, op: 'delete', payload, created_at: row.updated_at };
  return storeDeletes(db, table, [op]);
}

export async function countOps(db: Db): Promise<OpCounts> {
  const [counts = { total: 0, rejected: 0 }] = await db
    .select({ total: count(), rejected: count(syncOps.error) })
    .from(syncOps);
  return { pendingOpCount: counts.total - counts.rejected, rejectedOpCount: counts.rejected };
}
