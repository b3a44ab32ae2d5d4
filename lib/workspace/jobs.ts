import { integrationsJob } from '@/lib/settings/integrations';

import type { WorkspaceJob } from './types';

export const WORKSPACE_JOBS: WorkspaceJob[] = [integrationsJob];
