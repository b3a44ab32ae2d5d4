import { Mutex } from 'async-mutex';

/**
 * Wraps `task` so that one run is active at a time, under `mutex`. Calls during a run share one
 * further run, so every call resolves after a run that started after it.
 */
export function coalesceCalls(task: () => Promise<void>, mutex = new Mutex()): () => Promise<void> {
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
