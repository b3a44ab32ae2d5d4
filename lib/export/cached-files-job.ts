import { asyncNoop } from 'es-toolkit';

import type { WorkspaceJob } from '@/lib/workspace/types';

/** Exported and imported files hold the user's records, so they leave the cache on sign-out. */
export const cachedFilesJob: WorkspaceJob = {
  tables: [],
  run: asyncNoop,
  clear: ({ ports }) => ports.fileSharing.deleteCachedFiles(),
};
