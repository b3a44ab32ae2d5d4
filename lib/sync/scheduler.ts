import { ApiError } from '@/lib/api/api-error';
import { syncOps } from '@/lib/db/schema/sync';
import type { Ports } from '@/lib/ports';
import type { Unsubscribe } from '@/lib/ports/background';

import type { Store } from './store';

const POLL_INTERVAL_MS = 20_000;
const WRITE_DEBOUNCE_MS = 300;
const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 120_000;

type SchedulerPorts = Pick<Ports, 'appLifecycle' | 'network' | 'reportError'>;

/** Exponential backoff with jitter: between half of the full delay and the full delay. */
export function calculateBackoffMs(failureCount: number, maxDelayMs = MAX_BACKOFF_MS): number {
  const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Syncs now, after a write, on reconnect, on foreground, and periodically in the foreground. */
export function startSyncScheduler(
  store: Store,
  runSync: () => Promise<void>,
  ports: SchedulerPorts,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(runScheduledSync, delayMs);
  }

  async function runScheduledSync(): Promise<void> {
    timer = undefined;
    try {
      await runSync();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      if (!(error instanceof ApiError)) ports.reportError(error);
    }
    // A timer that was set during the sync belongs to a trigger, and must not be postponed.
    if (isStopped || timer !== undefined || !ports.appLifecycle.isForeground()) return;
    scheduleSync(failureCount === 0 ? POLL_INTERVAL_MS : calculateBackoffMs(failureCount));
  }

  const subscriptions = [
    store.subscribe(({ origin, tables }) => {
      if (origin === 'write' && tables.has(syncOps)) scheduleSync(WRITE_DEBOUNCE_MS);
    }),
    ports.network.subscribeToReconnect(() => scheduleSync(0)),
    ports.appLifecycle.subscribeToForeground(() => scheduleSync(0)),
  ];
  scheduleSync(0);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
