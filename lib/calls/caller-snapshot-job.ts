import { APPOINTMENT_SUMMARY_TABLES } from '@/lib/appointments/queries';
import { profiles } from '@/lib/db/schema/profiles';
import { loadFormatter } from '@/lib/format/load-formatter';
import type { WorkspaceJob } from '@/lib/workspace/types';

import { CALLER_OVERLAY } from './call-features';
import { buildCallerSnapshot } from './caller-snapshot';

export const callerSnapshotJob: WorkspaceJob = {
  tables: [...APPOINTMENT_SUMMARY_TABLES, profiles],
  settings: [CALLER_OVERLAY.setting],
  async run(workspace) {
    const { store, deviceSettings, ports } = workspace;
    if (!ports.phoneCalls) return;
    if (!deviceSettings.getValue(CALLER_OVERLAY.setting)) {
      return ports.phoneCalls.deleteCallerSnapshot();
    }
    const now = new Date(store.getDeviceTime()).toISOString();
    const snapshot = await buildCallerSnapshot(store.db, await loadFormatter(workspace), now);
    await ports.phoneCalls.writeCallerSnapshot(snapshot);
  },
  clear: async ({ ports }) => ports.phoneCalls?.deleteCallerSnapshot(),
};
