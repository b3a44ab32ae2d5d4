import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode, isConnectionError } from '@/lib/api/api-error';
import { coalesceCalls } from '@/lib/async/coalesce-calls';

import { pullChanges } from './pull';
import { pushPendingOps } from './push';
import { startRecovery } from './recovery';
import { discardRejectedOp } from './rejected-ops';
import type { Store } from './store';
import type { SyncTransport } from './transport';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the latest finished sync failed. */
  failure: 'offline' | 'error' | null;
  pulledChangeCount: number;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Pushes, then pulls. One sync runs at a time. Rejects when either phase fails. */
  runSync(): Promise<void>;
  discardRejectedOp(opId: number): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export function createSyncEngine(store: Store, transport: SyncTransport): SyncEngine {
  const mutex = new Mutex();
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    failure: null,
    pulledChangeCount: 0,
  }));

  async function pushAndPull(): Promise<void> {
    await pushPendingOps(store, transport);
    await pullChanges(store, transport, (count) => status.setState({ pulledChangeCount: count }));
  }

  async function recoverIfRestored(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'server_restored') || error.body.epoch === undefined) throw error;
    await startRecovery(store, error.body.epoch);
    await pushAndPull();
  }

  async function runSync(): Promise<void> {
    status.setState({ isSyncing: true, pulledChangeCount: 0 });
    try {
      await pushAndPull().catch(recoverIfRestored);
      status.setState({ isSyncing: false, failure: null });
    } catch (error) {
      const failure = isConnectionError(error) ? 'offline' : 'error';
      status.setState({ isSyncing: false, failure });
      throw error;
    }
  }

  return {
    status,
    runSync: coalesceCalls(runSync, mutex),
    discardRejectedOp: (opId) => mutex.runExclusive(() => discardRejectedOp(store, opId)),
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
