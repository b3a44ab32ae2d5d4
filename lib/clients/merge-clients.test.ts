import { buildAppointment, insertRow, updateRow } from '@/dev/testing/factories';
import { openTestDevice, type TestDevice } from '@/dev/testing/test-device';
import { startTestServer, type TestServer } from '@/dev/testing/test-server';
import { openTestStore } from '@/dev/testing/test-store';
import { appointments } from '@/lib/db/schema/appointments';
import { attachments } from '@/lib/db/schema/attachments';
import { clients } from '@/lib/db/schema/clients';
import { transactions } from '@/lib/db/schema/finance';
import { messages } from '@/lib/db/schema/messaging';
import { documents } from '@/lib/db/schema/stock';
import { MAX_NOTE_LENGTH } from '@/lib/forms/fields';
import type { Store } from '@/lib/sync/store';

import { type ClientMerge, mergeClients } from './merge-clients';

const MERGE = { targetId: 'target', sourceId: 'source' };
let store: Store;

beforeEach(async () => {
  store = await openTestStore();
  await insertRow(store, clients, {
    id: 'target',
    name: 'Ana Torres',
    phones: ['+12025550101'],
    email: 'ana@example.com',
  });
  await insertRow(store, clients, {
    id: 'source',
    name: 'Ana',
    phones: ['+12025550102'],
    birthday: '--02-01',
  });
});

const listClients = () => store.db.select().from(clients);

test('all history moves to the remaining client', async () => {
  const values = { client_id: 'source', date: '2027-02-01', currency: 'USD' };
  await insertRow(store, appointments, buildAppointment({ client_id: 'source' }));
  await insertRow(store, documents, { ...values, kind: 'sale', lines: [] });
  await insertRow(store, transactions, {
    ...values,
    type: 'settlement',
    account_id: 'cash',
    amount_minor: 1,
    account_amount_minor: 1,
    splits: [],
  });
  await insertRow(store, messages, { client_id: 'source', channel: 'sms', body: 'Hi' });
  await insertRow(store, attachments, { owner_type: 'client', owner_id: 'source' });

  await mergeClients(store, MERGE);

  for (const table of [appointments, documents, transactions, messages]) {
    expect(await store.db.select().from(table)).toMatchObject([{ client_id: 'target' }]);
  }
  expect(await store.db.select().from(attachments)).toMatchObject([{ owner_id: 'target' }]);
});

test('one client remains, with the details of both', async () => {
  await mergeClients(store, MERGE);

  expect(await listClients()).toMatchObject([
    { name: 'Ana Torres', phones: ['+12025550101', '+12025550102'], birthday: '--02-01' },
  ]);
});

test('a second email goes into the note', async () => {
  await updateRow(store, clients, 'source', { email: 'work@example.com' });

  await mergeClients(store, MERGE);

  expect(await listClients()).toMatchObject([
    { email: 'ana@example.com', note: 'Other email: work@example.com' },
  ]);
});

test('an opt-out from reminders survives', async () => {
  await updateRow(store, clients, 'source', { reminders_enabled: false });

  await mergeClients(store, MERGE);

  expect(await listClients()).toMatchObject([{ reminders_enabled: false }]);
});

test('notes that are too long together keep both clients', async () => {
  await updateRow(store, clients, 'source', { note: 'a'.repeat(MAX_NOTE_LENGTH) });
  await updateRow(store, clients, 'target', { note: 'b' });

  await expect(mergeClients(store, MERGE)).rejects.toThrow('too long');
  expect(await listClients()).toHaveLength(2);
});

describe('with a server', () => {
  let server: TestServer;
  let phone: TestDevice;
  let tablet: TestDevice;
  let merge: ClientMerge;

  beforeAll(async () => {
    server = await startTestServer();
  });

  afterAll(() => server.stop());

  async function syncDevices() {
    await phone.syncEngine.runSync();
    await tablet.syncEngine.runSync();
  }

  beforeEach(async () => {
    const account = await server.createAccount();
    phone = await openTestDevice(server, account);
    tablet = await openTestDevice(server, account);
    const target = await insertRow(phone.store, clients, { name: 'Ana Torres' });
    const source = await insertRow(phone.store, clients, { name: 'Ana' });
    merge = { targetId: target.id, sourceId: source.id };
    await syncDevices();
  });

  test('a second device receives one client with all appointments and messages', async () => {
    const { sourceId, targetId } = merge;
    await insertRow(phone.store, appointments, buildAppointment({ client_id: sourceId }));
    await insertRow(phone.store, messages, { client_id: sourceId, channel: 'sms', body: 'Hi' });
    await phone.syncEngine.runSync();

    await mergeClients(phone.store, merge);
    await syncDevices();

    const { db } = tablet.store;
    expect(await db.select().from(clients)).toMatchObject([{ id: targetId }]);
    expect(await db.select().from(appointments)).toMatchObject([{ client_id: targetId }]);
    expect(await db.select().from(messages)).toMatchObject([{ client_id: targetId }]);
  });

  test('a photo that an offline device added to the deleted client moves too', async () => {
    await insertRow(tablet.store, attachments, { owner_type: 'client', owner_id: merge.sourceId });

    await mergeClients(phone.store, merge);
    await syncDevices();

    expect(await tablet.store.db.select().from(attachments)).toMatchObject([
      { owner_id: merge.targetId },
    ]);
  });

  test('an opt-out that the merging device has not pulled survives', async () => {
    await updateRow(tablet.store, clients, merge.targetId, { reminders_enabled: false });
    await tablet.syncEngine.runSync();

    await mergeClients(phone.store, merge);
    await syncDevices();

    expect(await phone.store.db.select().from(clients)).toMatchObject([
      { reminders_enabled: false },
    ]);
  });
});
