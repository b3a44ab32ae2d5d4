import { and, eq, getTableName, gt, isNotNull, not, notInArray, type SQL } from 'drizzle-orm';
import { chunk, without } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { clients } from '@/lib/db/schema/clients';
import { messages } from '@/lib/db/schema/messaging';
import { syncOps, syncState, tombstones } from '@/lib/db/schema/sync';
import { isAnyOf } from '@/lib/db/sql';
import type { SyncedRow, SyncedTable } from '@/lib/db/synced-columns';
import type { Instant } from '@/lib/time/instant';

import { replaceOps, requeueRows } from './op-queue';
import { TABLE_CONFIGS } from './registry';
import { listRejectedOps } from './rejected-ops';
import type { Store } from './store';

const OPS_PER_STATEMENT = 500;
const IS_MERGE = isNotNull(tombstones.payload);

async function enqueueTombstones(
  db: Db,
  table: SyncedTable,
  now: Instant,
  filter?: SQL,
): Promise<void> {
  // A row can outlive its tombstone: the server archives a client who has history.
  const isStillDeleted = notInArray(tombstones.row_id, db.select({ id: table.id }).from(table));
  const deletes = await db
    .select({ row_id: tombstones.row_id, payload: tombstones.payload })
    .from(tombstones)
    .where(and(eq(tombstones.table, getTableName(table)), isStillDeleted, filter));
  const ops = deletes.map((fields) => ({ ...fields, op: 'delete' as const, created_at: now }));
  for (const batch of chunk(ops, OPS_PER_STATEMENT)) await replaceOps(db, table, batch);
}

/** A rejected row is skipped, so its op keeps its error. */
async function enqueueAllRows(db: Db, table: SyncedTable): Promise<void> {
  const rejectedIds = (await listRejectedOps(db))
    .filter((op) => op.table === getTableName(table))
    .map((op) => op.row_id);
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const rows = (await db
      .select()
      .from(table)
      .where(and(gt(table.id, lastId), not(isAnyOf(table.id, rejectedIds))))
      .orderBy(table.id)
      .limit(OPS_PER_STATEMENT)) as SyncedRow[];
    if (rows.length > 0) await requeueRows(db, table, rows);
    lastId = rows.at(-1)?.id;
  }
}

/**
 * Queues every row and delete for a server that was restored from a backup, which keeps those that
 * win. The cursor is reset, so the pull that follows leaves every device with the server's rows.
 */
export function startRecovery(store: Store, epoch: number): Promise<void> {
  const now = new Date(store.getDeviceTime()).toISOString();
  const tables = TABLE_CONFIGS.map((config) => config.table);
  return store.runSyncTransaction(async (db, changes) => {
    // The ops span many pushes, so they follow the order in which the server applies one push.
    for (const table of without(tables, clients)) await enqueueTombstones(db, table, now);
    // A merge moves the Telegram link only to a client that the server has.
    await enqueueAllRows(db, clients);
    await enqueueTombstones(db, clients, now, IS_MERGE);
    // Messages tell the server which changes of an appointment it has already announced.
    await enqueueAllRows(db, messages);
    for (const table of without(tables, clients, messages)) await enqueueAllRows(db, table);
    await enqueueTombstones(db, clients, now, not(IS_MERGE));

    await db.update(syncState).set({ epoch, cursor: 0 });
    changes.addTable(syncOps);
  });
}
