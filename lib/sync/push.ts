import { eq, isNull } from 'drizzle-orm';
import { difference, omit } from 'es-toolkit';

import { hasErrorCode } from '@/lib/api/api-error';
import type { Db } from '@/lib/db/database';
import { syncOps } from '@/lib/db/schema/sync';
import { isAnyOf } from '@/lib/db/sql';

import { restampFutureOps, storeClockOffset } from './clock-skew';
import type { Store } from './store';
import { getSyncState } from './sync-state';
import type { PushedOp, PushResponse, SyncTransport } from './transport';

const MAX_OPS_PER_PUSH = 500;
/** A UTF-16 code unit takes at most three bytes in UTF-8, so a batch stays under 5 MB. */
const MAX_BATCH_LENGTH = 1_500_000;

async function readNextBatch(db: Db): Promise<PushedOp[]> {
  const pendingOps = await db
    .select()
    .from(syncOps)
    .where(isNull(syncOps.error))
    .orderBy(syncOps.id)
    .limit(MAX_OPS_PER_PUSH);
  const batch: PushedOp[] = [];
  let batchLength = 0;
  for (const op of pendingOps) {
    batchLength += JSON.stringify(op).length;
    if (batchLength > MAX_BATCH_LENGTH && batch.length > 0) break;
    batch.push(omit(op, ['error', 'error_detail']));
  }
  return batch;
}

function storePushResponse(store: Store, batch: PushedOp[], response: PushResponse): Promise<void> {
  const acknowledgedIds = difference(
    batch.map((op) => op.id),
    response.rejected_ops.map((rejection) => rejection.op_id),
  );
  return store.runSyncTransaction(async (db, changes) => {
    await db.delete(syncOps).where(isAnyOf(syncOps.id, acknowledgedIds));
    for (const { op_id, error, detail } of response.rejected_ops) {
      await db.update(syncOps).set({ error, error_detail: detail }).where(eq(syncOps.id, op_id));
    }
    await storeClockOffset(db, response.server_time, store.getDeviceTime());
    changes.addTable(syncOps);
  });
}

async function pushBatch(store: Store, transport: SyncTransport, batch: PushedOp[]): Promise<void> {
  const { epoch } = await getSyncState(store.db);
  try {
    await storePushResponse(store, batch, await transport.pushOps(batch, epoch));
  } catch (error) {
    if (!hasErrorCode(error, 'clock_skew') || !error.body.server_time) throw error;
    const restampedOpCount = await restampFutureOps(store, error.body.server_time);
    if (restampedOpCount === 0) throw error;
  }
}

/** Pushes until the queue is empty, including ops that are written meanwhile. */
export async function pushPendingOps(store: Store, transport: SyncTransport): Promise<void> {
  let batch = await readNextBatch(store.db);
  while (batch.length > 0) {
    await pushBatch(store, transport, batch);
    batch = await readNextBatch(store.db);
  }
}
