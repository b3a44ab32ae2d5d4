import type { WorkspaceJob } from './types';

export const WORKSPACE_JOBS: WorkspaceJob[] = [];
