import type { AxiosInstance } from 'axios';
import type { Table } from 'drizzle-orm';

import type { Ports } from '@/lib/ports';
import type { DeviceSetting, DeviceSettings } from '@/lib/settings/device-settings';
import type { SyncEngine } from '@/lib/sync/engine';
import type { Store } from '@/lib/sync/store';

/** Everything that exists while a user is signed in. */
export interface Workspace {
  /** Calls the server as this user. Requests reject with ApiError. */
  api: AxiosInstance;
  deviceSettings: DeviceSettings;
  ports: Ports;
  store: Store;
  syncEngine: SyncEngine;
  /** Aborts when the workspace closes. */
  closeSignal: AbortSignal;
}

/** Work that follows the data without a screen, in the foreground and in the background task. */
export interface WorkspaceJob {
  /**
   * `run` starts after a change to one of these tables, and after the workspace opens or returns
   * to the foreground. `syncState` changes on every successful sync.
   */
  tables: Table[];
  /** `run` also starts after a change to one of these. */
  settings?: DeviceSetting<unknown>[];
  /** Must be idempotent. Runs do not overlap, and none starts before the first sync completes. */
  run(workspace: Workspace): Promise<void>;
  /** Removes what the job stored outside the database. Runs on sign-out, before the database closes. */
  clear?(workspace: Workspace): Promise<void>;
}
