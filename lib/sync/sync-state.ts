import { getTableName, ne } from 'drizzle-orm';
import { invariant } from 'es-toolkit';

import type { User } from '@/lib/api/types';
import type { Db } from '@/lib/db/database';
import { type SyncState, syncState } from '@/lib/db/schema/sync';
import type { Instant } from '@/lib/time/instant';

import { TABLE_CONFIGS } from './registry';
import { listSyncedColumns } from './table-config';

export async function getSyncState(db: Db): Promise<SyncState> {
  const state = await db.select().from(syncState).get();
  invariant(state, 'sync_state has no row; initializeSyncState has not run');
  return state;
}

/** Never earlier than the last sync, so a clock that is set back cannot date a row before it. */
export function estimateServerTime(state: SyncState, deviceTimeMs: number): Instant {
  const lastSyncedAtMs = state.last_synced_at ? Date.parse(state.last_synced_at) : 0;
  return new Date(Math.max(deviceTimeMs + state.clock_offset_ms, lastSyncedAtMs)).toISOString();
}

export async function initializeSyncState(db: Db, user: User): Promise<void> {
  const signature = TABLE_CONFIGS.map(
    (config) => `${getTableName(config.table)}(${listSyncedColumns(config).join()})`,
  ).join();
  await db
    .insert(syncState)
    .values({ id: 1, user, schema_signature: signature })
    .onConflictDoNothing();
  // Earlier pulls skipped the tables and columns that a migration has added since.
  await db
    .update(syncState)
    .set({ cursor: 0, schema_signature: signature })
    .where(ne(syncState.schema_signature, signature));
}
