import type { AxiosInstance } from 'axios';
import { once } from 'es-toolkit';

import type { User } from '@/lib/api/types';
import type { Ports } from '@/lib/ports';
import { loadDeviceSettings } from '@/lib/settings/device-settings';
import { createSyncEngine } from '@/lib/sync/engine';
import { startSyncScheduler } from '@/lib/sync/scheduler';
import { getDatabaseFileName, openStore } from '@/lib/sync/store';
import { createHttpTransport } from '@/lib/sync/transport';

import { startJobRunner } from './job-runner';
import { EXTERNAL_DISPLAY_JOBS, WORKSPACE_JOBS } from './jobs';
import type { Workspace, WorkspaceJob } from './types';

export interface WorkspaceHandle {
  workspace: Workspace;
  /** Syncs, then waits for every job, so that the system does not suspend them. */
  runBackgroundWork(): Promise<void>;
  /** Stops all work, and clears what is displayed outside the app. The database stays open. */
  suspend(): Promise<void>;
  /** Stops all work, and keeps the database with its queue. */
  close(): Promise<void>;
  /** Stops all work, and deletes the user's data from this device. */
  destroy(): Promise<void>;
}

export async function openWorkspace(
  ports: Ports,
  user: User,
  api: AxiosInstance,
): Promise<WorkspaceHandle> {
  const [store, deviceSettings] = await Promise.all([
    openStore({ user, databaseFiles: ports.databaseFiles, generateId: ports.generateId }),
    loadDeviceSettings(ports.settingsStorage, user.id),
  ]);
  const abortController = new AbortController();
  const closeSignal = abortController.signal;
  const syncEngine = createSyncEngine(store, createHttpTransport(api, closeSignal));
  const workspace: Workspace = { api, deviceSettings, ports, store, syncEngine, closeSignal };
  const stopScheduler = startSyncScheduler(store, syncEngine.runSync, ports);
  const jobRunners = WORKSPACE_JOBS.map((job) => startJobRunner(workspace, job));

  const stopWork = once(async () => {
    stopScheduler();
    abortController.abort();
    await Promise.all([syncEngine.waitUntilIdle(), ...jobRunners.map((runner) => runner.stop())]);
  });
  const closeStore = once(() => store.close());

  async function clearJobs(jobs: WorkspaceJob[]): Promise<void> {
    for (const job of jobs) await job.clear?.(workspace).catch(ports.reportError);
  }

  return {
    workspace,
    async runBackgroundWork() {
      try {
        await syncEngine.runSync();
      } finally {
        await Promise.all(jobRunners.map((runner) => runner.runJob()));
      }
    },
    async suspend() {
      await stopWork();
      await clearJobs(EXTERNAL_DISPLAY_JOBS);
    },
    async close() {
      await stopWork();
      await closeStore();
    },
    async destroy() {
      await stopWork();
      await clearJobs(WORKSPACE_JOBS);
      await deviceSettings.clear();
      await closeStore();
      await ports.databaseFiles.delete(getDatabaseFileName(user.id));
    },
  };
}
