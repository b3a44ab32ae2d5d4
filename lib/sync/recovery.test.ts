import { range } from 'es-toolkit';

import { buildAppointment, deleteRow, insertRow, updateRow } from '@/dev/testing/factories';
import { createDiskDatabaseFiles } from '@/dev/testing/node-sqlite';
import { backUpServer } from '@/dev/testing/server-backup';
import { createTestPorts, openTestDevice } from '@/dev/testing/test-device';
import { startTestServer } from '@/dev/testing/test-server';
import { openTestStore } from '@/dev/testing/test-store';
import { mergeClients } from '@/lib/clients/merge-clients';
import { findRow } from '@/lib/db/find-row';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { accounts } from '@/lib/db/schema/finance';
import { syncOps } from '@/lib/db/schema/sync';
import { createSession } from '@/lib/session/session';
import { requestSignInCode } from '@/lib/session/sign-in';

import { startRecovery } from './recovery';
import { listRejectedOps } from './rejected-ops';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function syncDevices(...devices) {
  for (const device of devices) await device.syncEngine.runSync();
}

/** Returns the database of a new device, which holds only what the server has. */
async function pullServerRows(account) {
  const device = await openTestDevice(server, account);
  await syncDevices(device);
  return device.store.db;
}

describe('after a restore from a backup that lacks synced changes', () => {
  const rows = {};
  let phone, tablet, serverDb;
  const addClient = (name) => insertRow(phone.store, clients, { name });
  const addAppointment = (values) => insertRow(phone.store, appointments, buildAppointment(values));

  async function writeBeforeBackup() {
    rows.contested = await addClient('Ana');
    rows.mergeSource = await addClient('Bo');
    rows.mergeTarget = await addClient('Bo Lee');
    rows.completed = await addAppointment();
    rows.deleted = await addAppointment();
    rows.cancelled = await addAppointment();
    await syncDevices(phone, tablet);
    await updateRow(phone.store, appointments, rows.cancelled.id, { status: 'cancelled' });
    await syncDevices(phone);
  }

  async function writeAfterBackup(account) {
    const lostDevice = await openTestDevice(server, account);
    await syncDevices(lostDevice);
    await deleteRow(lostDevice.store, appointments, rows.deleted.id);
    rows.created = await addClient('Cy');
    rows.lost = await addAppointment();
    await updateRow(phone.store, clients, rows.contested.id, { name: 'Earlier edit' });
    await updateRow(phone.store, appointments, rows.completed.id, { status: 'completed' });
    await mergeClients(phone.store, {
      sourceId: rows.mergeSource.id,
      targetId: rows.mergeTarget.id,
    });
    await syncDevices(lostDevice, phone);
  }

  async function writeOffline() {
    await updateRow(tablet.store, appointments, rows.cancelled.id, { note: 'Offline' });
    await updateRow(phone.store, appointments, rows.lost.id, { note: 'Offline' });
    await updateRow(phone.store, appointments, rows.completed.id, { note: 'Offline' });
    await updateRow(tablet.store, clients, rows.contested.id, { name: 'Later edit' });
    const values = buildAppointment({ client_id: rows.mergeSource.id });
    rows.ofMergeSource = await insertRow(tablet.store, appointments, values);
  }

  beforeAll(async () => {
    const account = await server.createAccount();
    phone = await openTestDevice(server, account);
    tablet = await openTestDevice(server, account);
    await writeBeforeBackup();
    const backup = await backUpServer(server);
    await writeAfterBackup(account);
    await backup.restore();
    await writeOffline();
    await syncDevices(tablet, phone, tablet);
    serverDb = await pullServerRows(account);
  });

  test('a created row returns to the server', async () => {
    expect(await findRow(serverDb, clients, rows.created.id)).toMatchObject({ name: 'Cy' });
  });

  test('a lost status returns together with a pending edit that omits it', async () => {
    expect(await findRow(serverDb, appointments, rows.completed.id)).toMatchObject({
      status: 'completed',
      note: 'Offline',
    });
  });

  test('a lost row returns together with a pending edit', async () => {
    expect((await findRow(serverDb, appointments, rows.lost.id)).note).toBe('Offline');
  });

  test('a pending edit does not revert a status that its device had not pulled', async () => {
    expect(await findRow(serverDb, appointments, rows.cancelled.id)).toMatchObject({
      status: 'cancelled',
      note: 'Offline',
    });
  });

  test('a delete returns from a device that only pulled it', async () => {
    expect(await findRow(serverDb, appointments, rows.deleted.id)).toBeNull();
  });

  test('a recovered edit does not replace a later one', async () => {
    expect((await findRow(serverDb, clients, rows.contested.id)).name).toBe('Later edit');
  });

  test('a merge moves the rows of a device that had not pulled it', async () => {
    const appointment = await findRow(serverDb, appointments, rows.ofMergeSource.id);

    expect(appointment.client_id).toBe(rows.mergeTarget.id);
  });

  test('both devices hold the rows of the server', async () => {
    const readRows = (db) =>
      Promise.all(
        [clients, appointments].map((table) => db.select().from(table).orderBy(table.id)),
      );
    const expectedRows = await readRows(serverDb);

    expect(await readRows(phone.store.db)).toEqual(expectedRows);
    expect(await readRows(tablet.store.db)).toEqual(expectedRows);
  });
});

test('a merge is queued after its target', async () => {
  const store = await openTestStore();
  const source = await insertRow(store, clients, { name: 'Bo' });
  const target = await insertRow(store, clients, { name: 'Bo Lee' });
  await mergeClients(store, { sourceId: source.id, targetId: target.id });

  await startRecovery(store, 1);

  const ops = await store.db.select().from(syncOps).orderBy(syncOps.id).limit(2);
  expect(ops.map((op) => op.row_id)).toEqual([target.id, source.id]);
});

test('a document that was over the limit stays rejected after a restore', async () => {
  const phone = await openTestDevice(server, await server.createAccount());
  const backup = await backUpServer(server);
  const values = range(21).map(() => buildAppointment());
  await phone.store.write((writer) => writer.insertRows(appointments, values));
  await syncDevices(phone);

  await backup.restore();
  await syncDevices(phone);

  expect(await listRejectedOps(phone.store.db)).toMatchObject([{ error: 'over_limit' }]);
});

test('an account that is newer than the backup returns at the next sign-in', async () => {
  const backup = await backUpServer(server);
  const account = await server.createAccount();
  const ports = createTestPorts(server.url, createDiskDatabaseFiles());
  const launchApp = () => createSession({ ...ports, reportError: jest.fn() });
  let session = launchApp();
  async function signInAndSync() {
    await requestSignInCode(ports, account.email);
    await session.signIn(account.email, account.code);
    await session.runBackgroundWork();
  }
  await signInAndSync();
  const { store } = session.state.getState().handle.workspace;
  const [cash] = await store.db.select().from(accounts);
  await updateRow(store, accounts, cash.id, { name: 'Till' });
  await session.runBackgroundWork();
  await session.state.getState().handle.close();

  await backup.restore();
  session = launchApp();
  await Promise.allSettled([session.runBackgroundWork()]);
  await signInAndSync();
  await session.signOut();

  const serverDb = await pullServerRows(account);
  expect(await serverDb.select().from(accounts)).toMatchObject([{ id: cash.id, name: 'Till' }]);
});
