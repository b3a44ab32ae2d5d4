import { ApiError } from '@/lib/api/api-error';
import { coalesceCalls } from '@/lib/async/coalesce-calls';
import { getSyncState } from '@/lib/sync/sync-state';

import type { Workspace, WorkspaceJob } from './types';

/** Lets the screen answer a change before the jobs compete with it for the thread. */
const JOB_DELAY_MS = 400;

export interface JobRunner {
  runJob(): Promise<void>;
  /** Resolves after the active run has ended. */
  stop(): Promise<void>;
}

export function startJobRunner(workspace: Workspace, job: WorkspaceJob): JobRunner {
  const { store, ports, closeSignal } = workspace;
  let isAwaitingFirstSync = true;

  const runJob = coalesceCalls(async () => {
    if (closeSignal.aborted) return;
    try {
      isAwaitingFirstSync &&= (await getSyncState(store.db)).last_synced_at === null;
      if (!isAwaitingFirstSync) await job.run(workspace);
    } catch (error) {
      // A failed request is expected offline; the next trigger repeats the job.
      if (!(error instanceof ApiError)) ports.reportError(error);
    }
  });

  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleJob(): void {
    // In the background, the system pauses timers until the app returns.
    if (!ports.appLifecycle.isForeground()) {
      void runJob();
      return;
    }
    timer ??= setTimeout(() => {
      timer = undefined;
      void runJob();
    }, JOB_DELAY_MS);
  }

  const subscriptions = [
    store.subscribe(({ tables }) => {
      if (isAwaitingFirstSync || job.tables.some((table) => tables.has(table))) scheduleJob();
    }),
    workspace.deviceSettings.values.subscribe((values, previousValues) => {
      if (job.settings?.some(({ key }) => values[key] !== previousValues[key])) void runJob();
    }),
    ports.appLifecycle.subscribeToForeground(scheduleJob),
  ];
  scheduleJob();

  return {
    runJob,
    stop() {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return runJob();
    },
  };
}
