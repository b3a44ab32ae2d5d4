import type { ApiSchemas } from '@/lib/api/types';
import type { Workspace, WorkspaceJob } from '@/lib/workspace/types';

import type { DeviceSetting } from './device-settings';

type Account = ApiSchemas['AccountResponse'];

/** Whether the server has settings for each integration. A flag is undefined while unknown. */
export type Integrations = Partial<Account['integrations']>;

export const INTEGRATIONS_SETTING: DeviceSetting<Integrations> = {
  key: 'integrations',
  defaultValue: {},
};

export async function refreshIntegrations(workspace: Workspace): Promise<Integrations> {
  const { api, closeSignal, deviceSettings } = workspace;
  const { data: account } = await api.get<Account>('/account', { signal: closeSignal });
  await deviceSettings.setValue(INTEGRATIONS_SETTING, account.integrations);
  return account.integrations;
}

/** Stores the flags ahead of time, for a screen that is first opened offline. */
export const integrationsJob: WorkspaceJob = {
  tables: [],
  async run(workspace) {
    await refreshIntegrations(workspace);
  },
};
