import { getTableName, type SQL, sql } from 'drizzle-orm';
import { intersection, partition } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { selectJsonRows } from '@/lib/db/json-rows';
import { syncOps, tombstones } from '@/lib/db/schema/sync';
import { isAnyOf } from '@/lib/db/sql';
import type { SyncedRow, SyncedTable } from '@/lib/db/synced-columns';

import type { ChangeSet } from './change-set';
import { matchOpsOfRows } from './op-queue';
import { listSyncedColumns, type TableConfig } from './table-config';
import type { PullResponse } from './transport';

type Change = PullResponse['changes'][number];

function joinColumns(columns: string[], buildFragment: (column: string) => string): SQL {
  return sql.raw(columns.map(buildFragment).join(', '));
}

/**
 * A row with a pending delete is skipped, and a strictly newer local row takes only the
 * server-owned columns.
 */
async function upsertPulledRows(db: Db, config: TableConfig, payloads: SyncedRow[]): Promise<void> {
  const [firstPayload] = payloads;
  if (!firstPayload) return;
  const { table, serverOwnedColumns = [] } = config;
  const columns = intersection(listSyncedColumns(config), Object.keys(firstPayload));
  const buildAssignment = (column: string): string =>
    serverOwnedColumns.includes(column)
      ? `"${column}" = excluded."${column}"`
      : `"${column}" = iif(updated_at > excluded.updated_at, "${column}", excluded."${column}")`;

  await db.run(sql`
    insert into ${table} (${joinColumns(columns, (column) => `"${column}"`)})
    select * from ${selectJsonRows(payloads, columns)}
    where id not in (
      select row_id from ${syncOps}
      where "table" = ${getTableName(table)} and op = 'delete' and error is null
    )
    on conflict (id) do update set ${joinColumns(columns, buildAssignment)}
  `);
}

async function deletePulledRows(db: Db, table: SyncedTable, rowIds: string[]): Promise<void> {
  await db.delete(table).where(isAnyOf(table.id, rowIds));
  await db.delete(syncOps).where(matchOpsOfRows(table, rowIds));
  // An existing tombstone is kept, because it can name the target of a merge.
  await db.run(sql`
    insert or ignore into ${tombstones} ("table", row_id)
    select ${getTableName(table)}, value from json_each(${JSON.stringify(rowIds)})
  `);
}

export async function applyTableChanges(
  db: Db,
  changeSet: ChangeSet,
  config: TableConfig,
  changes: Change[],
): Promise<void> {
  const getRowId = (change: Change): string => change.row_id;
  const [deletes, upserts] = partition(changes, (change) => change.op === 'delete');
  const payloads = upserts.flatMap((change) => change.payload ?? []);
  await upsertPulledRows(db, config, payloads);
  if (deletes.length > 0) {
    await deletePulledRows(db, config.table, deletes.map(getRowId));
    changeSet.addTable(syncOps);
  }
  changeSet.addRows(config.table, changes.map(getRowId));
}
