import { asyncNoop } from 'es-toolkit';

import type { WorkspaceJob } from '@/lib/workspace/types';

/** Exported files hold the user's records, so they leave the cache on sign-out. */
export const sharedFilesJob: WorkspaceJob = {
  tables: [],
  run: asyncNoop,
  clear: ({ ports }) => ports.fileSharing.deleteSharedFiles(),
};
