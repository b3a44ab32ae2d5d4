import { eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { syncOps, syncState } from '@/lib/db/schema/sync';
import type { SyncedTable } from '@/lib/db/synced-columns';
import { findTableConfig } from '@/lib/sync/registry';
import { retryRejectedOp } from '@/lib/sync/rejected-ops';
import type { Store } from '@/lib/sync/store';
import type { Instant } from '@/lib/time/instant';
import type { WorkspaceJob } from '@/lib/workspace/types';

import { FREE_DOCUMENT_LIMIT, getDocumentUsage } from './document-usage';

interface OverLimitRow {
  opId: number;
  table: SyncedTable;
  id: string;
  createdAt: Instant;
}

/** Lists the documents that the server refused, oldest first. */
export async function listOverLimitRows(db: Db): Promise<OverLimitRow[]> {
  const ops = await db.select().from(syncOps).where(eq(syncOps.error, 'over_limit'));
  const rows = ops.flatMap((op) => {
    const table = findTableConfig(op.table)?.table;
    if (!table || !op.payload) return [];
    return [{ opId: op.id, table, id: op.row_id, createdAt: op.payload.created_at }];
  });
  return sortBy(rows, ['createdAt', 'opId']);
}

/** Queues as many refused documents as the plan now has room for. */
export async function retryOverLimitRows(store: Store): Promise<void> {
  if ((await listOverLimitRows(store.db)).length === 0) return;
  await store.write(async (writer) => {
    const rows = await listOverLimitRows(writer.db);
    const { isLimited, documentCount, month } = await getDocumentUsage(writer.db, writer.now);
    const isInMonth = ({ createdAt }: OverLimitRow): boolean =>
      createdAt >= month.start_at && createdAt < month.end_at;
    const acceptedCount = documentCount - rows.filter(isInMonth).length;
    const retryCount = isLimited ? Math.max(0, FREE_DOCUMENT_LIMIT - acceptedCount) : rows.length;

    for (const row of rows.slice(0, retryCount)) {
      if (isLimited && !isInMonth(row)) {
        // The server counts a document in the month of its created_at, and that month is full.
        await writer.updateRow(row.table, row.id, { created_at: writer.now });
      } else {
        await retryRejectedOp(writer, row.opId);
      }
    }
  });
}

/** Runs after each sync, when the plan and the other devices' documents are known. */
export const overLimitRetryJob: WorkspaceJob = {
  tables: [syncState],
  run: ({ store }) => retryOverLimitRows(store),
};
