import { readdirSync } from 'node:fs';

import { insertRow } from '@/dev/testing/factories';
import { createDiskDatabaseFiles } from '@/dev/testing/node-sqlite';
import { createTestPorts, openTestDevice } from '@/dev/testing/test-device';
import { startTestServer } from '@/dev/testing/test-server';
import { clients } from '@/lib/db/schema/clients';
import { deleteAccount, requestDeletionCode } from '@/lib/settings/account';
import { buildMessageRows } from '@/lib/widget/rows';

import { createSession } from './session';
import { requestSignInCode } from './sign-in';

let server, account, ports, session;
const getWorkspace = () => session.state.getState().handle.workspace;

async function endSessionWithUnsyncedClient() {
  const { api, store } = getWorkspace();
  await session.runBackgroundWork();
  jest.spyOn(api, 'post').mockRejectedValue(new Error('push disabled'));
  await insertRow(store, clients, { name: 'Ana' });
  await api.request({ method: 'post', url: '/auth/logout' });
  await expect(api.get('/account')).rejects.toThrow('unauthorized');
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  account = await server.createAccount();
  ports = { ...createTestPorts(server.url, createDiskDatabaseFiles()), reportError: jest.fn() };
  session = createSession(ports);
  await signIn(account);
});
afterEach(() => session.signOut());

async function signIn({ email, code }) {
  await requestSignInCode(ports, email);
  await session.signIn(email, code);
}

test('a device whose time zone is not an IANA name signs in', async () => {
  await session.signOut();
  const deviceLocale = { ...ports.getDeviceLocale(), timeZone: 'GMT+03:00' };
  ports.getDeviceLocale = () => deviceLocale;

  await signIn(account);

  expect(session.state.getState().status).toBe('signedIn');
});

test('the background task pushes queued changes', async () => {
  await insertRow(getWorkspace().store, clients, { name: 'Ana' });

  await session.runBackgroundWork();

  const tablet = await openTestDevice(server, account);
  await tablet.syncEngine.runSync();
  expect(await tablet.store.db.$count(clients)).toBe(1);
});

test('a refused refresh keeps the database for the next sign-in', async () => {
  await endSessionWithUnsyncedClient();

  await signIn(account);

  expect(await getWorkspace().store.db.$count(clients)).toBe(1);
});

test('a refused refresh clears the widget', async () => {
  await endSessionWithUnsyncedClient();
  // restore waits for the transition in progress.
  await session.restore();

  expect(ports.homeWidget.timeline).toMatchObject([{ rows: buildMessageRows('signedOut') }]);
});

test('another user on the same device gets a separate database', async () => {
  await endSessionWithUnsyncedClient();

  await signIn(await server.createAccount());

  expect(await getWorkspace().store.db.$count(clients)).toBe(0);
});

test('sign-out leaves no database or token on the device', async () => {
  await session.signOut();

  expect(readdirSync(ports.databaseFiles.directory)).toEqual([]);
  expect(ports.secureStorage.values.size).toBe(0);
});

test('a deletion of the account on another device removes the database', async () => {
  const tablet = await openTestDevice(server, account);
  await requestDeletionCode(tablet.api);
  await session.runBackgroundWork();
  const { api } = getWorkspace();
  await deleteAccount(tablet.api, account.code);

  await expect(api.get('/account')).rejects.toThrow('account_deleted');
  // restore waits for the transition in progress.
  await session.restore();

  expect(readdirSync(ports.databaseFiles.directory)).toEqual([]);
});
