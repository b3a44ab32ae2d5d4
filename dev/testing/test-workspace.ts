import type { FakePorts } from '@/dev/fakes';
import { ApiError } from '@/lib/api/api-error';
import { createPublicClient } from '@/lib/api/client';
import { loadDeviceSettings } from '@/lib/settings/device-settings';
import { createSyncEngine } from '@/lib/sync/engine';
import { createHttpTransport } from '@/lib/sync/transport';
import type { Workspace } from '@/lib/workspace/types';

import { createTestPorts } from './test-device';
import { openTestStore, type TestStoreOptions } from './test-store';

export type TestWorkspace = Workspace & { ports: FakePorts };

/**
 * Opens an offline workspace on real SQLite with fake ports. No scheduler or job runs.
 * Spread a TestDevice over it to connect it to a server.
 */
export async function openTestWorkspace(options?: TestStoreOptions): Promise<TestWorkspace> {
  const ports = createTestPorts('https://api.tallyday.example');
  const store = await openTestStore(options);
  const api = createPublicClient(ports.apiUrl);
  api.defaults.adapter = () => Promise.reject(new ApiError('network'));
  return {
    api,
    ports,
    store,
    closeSignal: new AbortController().signal,
    deviceSettings: await loadDeviceSettings(ports.settingsStorage, store.userId),
    syncEngine: createSyncEngine(store, createHttpTransport(api)),
  };
}
