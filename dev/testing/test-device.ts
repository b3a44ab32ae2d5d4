import type { AxiosInstance } from 'axios';
import { asyncNoop, noop } from 'es-toolkit';

import { createFakePorts, type FakePorts } from '@/dev/fakes';
import { createAuthenticatedClient } from '@/lib/api/client';
import type { Ports } from '@/lib/ports';
import type { DatabaseFiles } from '@/lib/ports/sqlite';
import { requestSignInCode, verifySignInCode } from '@/lib/session/sign-in';
import { createSyncEngine, type SyncEngine } from '@/lib/sync/engine';
import { openStore, type Store } from '@/lib/sync/store';
import { createHttpTransport, type SyncTransport } from '@/lib/sync/transport';

import { memoryDatabaseFiles } from './node-sqlite';
import type { TestAccount, TestServer } from './test-server';

export interface TestDevice {
  api: AxiosInstance;
  store: Store;
  syncEngine: SyncEngine;
}

interface TestDeviceOptions {
  databaseFiles?: DatabaseFiles;
  getDeviceTime?: () => number;
  wrapTransport?: (transport: SyncTransport) => SyncTransport;
}

export function createTestPorts(
  apiUrl: string,
  databaseFiles: DatabaseFiles = memoryDatabaseFiles,
): FakePorts & Ports {
  return { ...createFakePorts(), googleDriveUrl: `${apiUrl}/dev/google`, apiUrl, databaseFiles };
}

/** Signs in to `account` with an empty database. The device syncs only when a test tells it to. */
export async function openTestDevice(
  server: TestServer,
  account: TestAccount,
  {
    databaseFiles,
    getDeviceTime,
    wrapTransport = (transport) => transport,
  }: TestDeviceOptions = {},
): Promise<TestDevice> {
  const ports = createTestPorts(server.url, databaseFiles);
  await requestSignInCode(ports, account.email);
  const { user, tokens } = await verifySignInCode(ports, account.email, account.code);
  const api = createAuthenticatedClient({
    baseUrl: server.url,
    tokens,
    onTokensChange: asyncNoop,
    onSessionEnd: noop,
  });
  const store = await openStore({ ...ports, user, getDeviceTime });
  return {
    api,
    store,
    syncEngine: createSyncEngine(store, wrapTransport(createHttpTransport(api))),
  };
}
