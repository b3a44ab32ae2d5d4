import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isConnectionError } from '@/lib/api/api-error';
import { coalesceCalls } from '@/lib/async/coalesce-calls';

import { pullChanges } from './pull';
import { pushPendingOps } from './push';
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
    status.setState({ isSyncing: true, pulledChangeCount: 0 });
    try {
      await pushPendingOps(store, transport);
      await pullChanges(store, transport, (count) => status.setState({ pulledChangeCount: count }));
      status.setState({ isSyncing: false, failure: null });
    } catch (error) {
      const failure = isConnectionError(error) ? 'offline' : 'error';
      status.setState({ isSyncing: false, failure });
      throw error;
    }
  }

  return {
    status,
    runSync: coalesceCalls(pushAndPull, mutex),
    discardRejectedOp: (opId) => mutex.runExclusive(() => discardRejectedOp(store, opId)),
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
