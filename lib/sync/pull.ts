import { groupBy, noop } from 'es-toolkit';

import { syncState } from '@/lib/db/schema/sync';

import { applyTableChanges } from './apply-changes';
import { storeClockOffset } from './clock-skew';
import { findTableConfig } from './registry';
import type { Store } from './store';
import { getSyncState } from './sync-state';
import type { PullResponse, SyncTransport } from './transport';

interface Download {
  page: PullResponse;
  receivedAtMs: number;
}

/** Commits `page` and its cursor in one transaction. */
export function applyPage(
  store: Store,
  page: PullResponse,
  receivedAtMs = store.getDeviceTime(),
): Promise<void> {
  return store.runSyncTransaction(async (db, changeSet) => {
    await storeClockOffset(db, page.server_time, receivedAtMs);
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

/** Downloads each page while the previous one is stored, so at most two are in memory. */
export async function pullChanges(
  store: Store,
  transport: SyncTransport,
  onProgress: (pulledChangeCount: number) => void,
): Promise<void> {
  const { cursor, epoch } = await getSyncState(store.db);

  async function downloadPage(since: number): Promise<Download> {
    const page = await transport.pullPage(since, epoch);
    return { page, receivedAtMs: store.getDeviceTime() };
  }

  let nextDownload: Promise<Download> | null = downloadPage(cursor);
  let pulledChangeCount = 0;
  while (nextDownload) {
    const { page, receivedAtMs }: Download = await nextDownload;
    nextDownload = page.has_more ? downloadPage(page.cursor) : null;
    // The next iteration throws a failure. Until then it must not count as an unhandled rejection.
    nextDownload?.catch(noop);
    await applyPage(store, page, receivedAtMs);
    pulledChangeCount += page.changes.length;
    onProgress(pulledChangeCount);
  }
}
