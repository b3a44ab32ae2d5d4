import { type Column, getTableColumns, getTableName, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { isAnyOf } from '@/lib/db/sql';
import type { SyncedTable } from '@/lib/db/synced-columns';
import { listSyncedColumns, type TableConfig } from '@/lib/sync/table-config';

import type { ExportRow } from './export-cells';

const ROWS_PER_BATCH = 1_000;
const ROW_ID = sql<number>`rowid`;

export interface TableLayout {
  name: string;
  columns: string[];
  /** For each column that holds lists of objects, the keys of those objects. */
  nestedKeysByColumn: Map<string, string[]>;
}

async function listNestedKeys(db: Db, column: Column): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    select distinct field.key
    from ${column.table}, json_each(${column}) as item, json_each(${column}, item.fullkey) as field
    where item.type = 'object'
  `);
  return rows.flat();
}

export async function loadTableLayout(db: Db, config: TableConfig): Promise<TableLayout> {
  const nestedKeysByColumn = new Map<string, string[]>();
  for (const [name, column] of Object.entries(getTableColumns(config.table))) {
    const keys = column.dataType === 'json' ? await listNestedKeys(db, column) : [];
    if (keys.length > 0) nestedKeysByColumn.set(name, keys);
  }
  return {
    name: getTableName(config.table),
    columns: listSyncedColumns(config),
    nestedKeysByColumn,
  };
}

/** Reads the oldest rows first. Only one batch and the list of row ids are in memory at a time. */
export async function readRowBatches(
  db: Db,
  table: SyncedTable,
  onBatch: (rows: ExportRow[]) => Promise<void>,
): Promise<void> {
  const rowIds = await db.values<[number]>(
    sql`select rowid from ${table} order by created_at, rowid`,
  );
  for (const batchIds of chunk(rowIds.flat(), ROWS_PER_BATCH)) {
    const isInBatch = isAnyOf(ROW_ID, batchIds);
    await onBatch(await db.select().from(table).where(isInBatch).orderBy(table.created_at, ROW_ID));
  }
}
