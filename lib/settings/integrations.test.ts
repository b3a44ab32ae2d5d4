import { openTestWorkspace } from '@/dev/testing/test-workspace';

import { INTEGRATIONS_SETTING, refreshIntegrations } from './integrations';

test('the last answer is kept while offline', async () => {
  const workspace = await openTestWorkspace();
  const integrations = { play_store: true };
  jest.spyOn(workspace.api, 'get').mockResolvedValueOnce({ data: { integrations } });
  await refreshIntegrations(workspace);

  await expect(refreshIntegrations(workspace)).rejects.toThrow('network');

  expect(workspace.deviceSettings.getValue(INTEGRATIONS_SETTING)).toEqual(integrations);
});
