import { groupBy } from 'es-toolkit';

import { syncState } from '@/lib/db/schema/sync';

import { applyTableChanges } from './apply-changes';
import { storeClockOffset } from './clock-skew';
import { findTableConfig } from './registry';
import type { Store } from './store';
import { getSyncState } from './sync-state';
import type { PullResponse, SyncTransport } from './transport';

/** Commits `page` and its cursor in one transaction. */
export function applyPage(store: Store, page: PullResponse): Promise<void> {
  return store.runSyncTransaction(async (db, changeSet) => {
    await storeClockOffset(db, page.server_time, store.getDeviceTime());
    const changesByTable = groupBy(page.changes, (change) => change.table);
    for (const [tableName, changes] of Object.entries(changesByTable)) {
      // A newer server can send tables that this version of the app lacks.
      const config = findTableConfig(tableName);
      if (config) await applyTableChanges(db, changeSet, config, changes);
    }
    await changeSet.refreshDerivedRows(db);
    await db.update(syncState).set({ cursor: page.cursor, user: page.user });
    if (!page.has_more) {
      await changeSet.finalizeDerivedRows(db);
      await db.update(syncState).set({ last_synced_at: page.server_time });
    }
    changeSet.addTable(syncState);
  });
}

export async function pullChanges(
  store: Store,
  transport: SyncTransport,
  onProgress: (pulledChangeCount: number) => void,
): Promise<void> {
  let { cursor } = await getSyncState(store.db);
  let pulledChangeCount = 0;
  let hasMore = true;
  while (hasMore) {
    const page = await transport.pullPage(cursor);
    await applyPage(store, page);
    pulledChangeCount += page.changes.length;
    onProgress(pulledChangeCount);
    cursor = page.cursor;
    hasMore = page.has_more;
  }
}
