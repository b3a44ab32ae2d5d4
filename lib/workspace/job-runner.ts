import { ApiError } from '@/lib/api/api-error';
import { coalesceCalls } from '@/lib/async/coalesce-calls';
import { getSyncState } from '@/lib/sync/sync-state';

import type { Workspace, WorkspaceJob } from './types';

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

  const subscriptions = [
    store.subscribe(({ tables }) => {
      if (isAwaitingFirstSync || job.tables.some((table) => tables.has(table))) void runJob();
    }),
    workspace.deviceSettings.values.subscribe((values, previousValues) => {
      if (job.settings?.some(({ key }) => values[key] !== previousValues[key])) void runJob();
    }),
    ports.appLifecycle.subscribeToForeground(runJob),
  ];
  void runJob();

  return {
    runJob,
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return runJob();
    },
  };
}
