import { eq, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { syncOps, syncState } from '@/lib/db/schema/sync';
import { addMinutes, type Instant } from '@/lib/time/instant';

import { findTableConfig } from './registry';
import type { Store } from './store';

const MAX_CLOCK_SKEW_MIN = 5;

export async function storeClockOffset(
  db: Db,
  serverTime: Instant,
  deviceTimeMs: number,
): Promise<void> {
  await db.update(syncState).set({ clock_offset_ms: Date.parse(serverTime) - deviceTimeMs });
}

/** Lowers each `updated_at` that the server refuses as too far ahead. Returns the op count. */
export function restampFutureOps(store: Store, serverTime: Instant): Promise<number> {
  const latestInstant = addMinutes(serverTime, MAX_CLOCK_SKEW_MIN);
  return store.runSyncTransaction(async (db) => {
    await storeClockOffset(db, serverTime, store.getDeviceTime());
    const ops = await db
      .update(syncOps)
      .set({ payload: sql`json_set(${syncOps.payload}, '$.updated_at', ${latestInstant})` })
      .where(sql`${syncOps.payload} ->> 'updated_at' > ${latestInstant}`)
      .returning();
    for (const op of ops) {
      const table = findTableConfig(op.table)?.table;
      if (!table) continue;
      await db.update(table).set({ updated_at: latestInstant }).where(eq(table.id, op.row_id));
    }
    return ops.length;
  });
}
