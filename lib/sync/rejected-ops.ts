import { and, eq, isNotNull } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { type SyncOp, syncOps, syncState } from '@/lib/db/schema/sync';

import { enqueueDeletes } from './op-queue';
import { findTableConfig } from './registry';
import type { Store } from './store';
import type { Writer } from './writer';

export function listRejectedOps(db: Db): Promise<SyncOp[]> {
  return db.select().from(syncOps).where(isNotNull(syncOps.error)).orderBy(syncOps.id);
}

export async function retryRejectedOp(writer: Writer, opId: number): Promise<void> {
  await writer.db
    .update(syncOps)
    .set({ error: null, error_detail: null })
    .where(eq(syncOps.id, opId));
  writer.markTableChanged(syncOps);
}

/** Drops the op and its row, and resets the cursor so the next pull restores the server's row. */
export function discardRejectedOp(store: Store, opId: number): Promise<void> {
  return store.runSyncTransaction(async (db, changes) => {
    const [op] = await db
      .delete(syncOps)
      .where(and(eq(syncOps.id, opId), isNotNull(syncOps.error)))
      .returning();
    const table = op && findTableConfig(op.table)?.table;
    if (!op || !table) return;

    const isRow = eq(table.id, op.row_id);
    if (op.row_id === store.userId) {
      // Screens need the profile and settings rows offline, so they stay until a pull replaces them.
      await db
        .update(table)
        .set({ updated_at: new Date(0).toISOString() })
        .where(isRow);
    } else {
      await db.delete(table).where(isRow);
    }
    // The server refused the row but stored its attachments, which a delete removes.
    if (op.error === 'over_limit') await enqueueDeletes(db, table, [op.row_id], op.created_at);
    await db.update(syncState).set({ cursor: 0 });
    changes.addRows(table, [op.row_id]);
    changes.addTable(syncOps);
    await changes.refreshDerivedRows(db);
    await changes.finalizeDerivedRows(db);
  });
}
