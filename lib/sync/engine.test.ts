import { range } from 'es-toolkit';

import { buildAppointment, deleteRow, insertRow, updateRow } from '@/dev/testing/factories';
import { openTestDevice } from '@/dev/testing/test-device';
import { startTestServer } from '@/dev/testing/test-server';
import { findRow } from '@/lib/db/find-row';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { profiles } from '@/lib/db/schema/profiles';

import { countOps } from './op-queue';
import { listRejectedOps } from './rejected-ops';

let server, account, phone, tablet;

async function syncDevices(...devices) {
  for (const device of devices) await device.syncEngine.runSync();
}

async function discardFirstRejectedOp({ store, syncEngine }) {
  await syncEngine.runSync();
  await syncEngine.discardRejectedOp((await listRejectedOps(store.db))[0].id);
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  account = await server.createAccount();
  phone = await openTestDevice(server, account);
  tablet = await openTestDevice(server, account);
});

test('more rows than one push and one page hold reach another device', async () => {
  const rows = range(5_200).map((index) => ({ name: `Client ${index}` }));
  await phone.store.write((writer) => writer.insertRows(clients, rows));

  await syncDevices(phone, tablet);

  expect(await tablet.store.db.$count(clients)).toBe(5_200);
});

test('a queue larger than the request limit is pushed in several requests', async () => {
  const rows = range(200).map(() => ({ name: 'Ana', note: '語'.repeat(10_000) }));
  await phone.store.write((writer) => writer.insertRows(clients, rows));

  await syncDevices(phone);

  expect(await countOps(phone.store.db)).toEqual({ pendingOpCount: 0, rejectedOpCount: 0 });
});

test('a device whose clock is a day ahead syncs after restamping', async () => {
  const getDeviceTime = () => Date.now() + 86_400_000;
  const skewedDevice = await openTestDevice(server, account, { getDeviceTime });
  const { id } = await insertRow(skewedDevice.store, clients, { name: 'Ana' });

  await syncDevices(skewedDevice, tablet);

  expect(await findRow(tablet.store.db, clients, id)).toEqual(
    await findRow(skewedDevice.store.db, clients, id),
  );
});

test('editing a note does not revert a cancellation from another device', async () => {
  const { id } = await insertRow(phone.store, appointments, buildAppointment());
  await syncDevices(phone, tablet);
  await updateRow(tablet.store, appointments, id, { status: 'cancelled' });
  await syncDevices(tablet);

  await updateRow(phone.store, appointments, id, { note: 'Edited' });
  await syncDevices(phone);

  expect((await findRow(phone.store.db, appointments, id)).status).toBe('cancelled');
});

test('a deleted client returns archived when another device has booked them', async () => {
  const { id } = await insertRow(phone.store, clients, { name: 'Ana' });
  await insertRow(tablet.store, appointments, buildAppointment({ client_id: id }));
  await syncDevices(phone, tablet);

  await deleteRow(phone.store, clients, id);
  await syncDevices(phone);

  expect((await findRow(phone.store.db, clients, id)).archived).toBe(true);
});

test('an op over the document limit stays, with its error, outside the queue', async () => {
  const rows = range(21).map(() => buildAppointment());
  await phone.store.write((writer) => writer.insertRows(appointments, rows));

  await syncDevices(phone);

  expect(await listRejectedOps(phone.store.db)).toMatchObject([{ error: 'over_limit' }]);
});

test('discarding a rejected edit restores the row from the server', async () => {
  const { id } = await insertRow(phone.store, clients, { name: 'Ana' });
  await syncDevices(phone);
  await updateRow(phone.store, clients, id, { name: '' });

  await discardFirstRejectedOp(phone);
  await syncDevices(phone);

  expect((await findRow(phone.store.db, clients, id)).name).toBe('Ana');
});

test('discarding a rejected profile edit keeps a profile until the next pull', async () => {
  await syncDevices(phone);
  await updateRow(phone.store, profiles, account.id, { region: 'invalid' });

  await discardFirstRejectedOp(phone);

  expect(await phone.store.db.$count(profiles)).toBe(1);
});
