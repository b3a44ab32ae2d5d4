import { buildAppointment, deleteRow, insertRow, updateRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { syncOps, syncState } from '@/lib/db/schema/sync';

let store;
const listOps = () => store.db.select().from(syncOps);

beforeEach(async () => {
  store = await openTestStore({ getDeviceTime: () => Date.parse('2027-01-13T10:00:00.000Z') });
});

test('a write queues the row without its local-only columns', async () => {
  const { normalized_name, last_visit_at, ...expectedPayload } = await insertRow(store, clients, {
    name: 'Ana',
  });

  expect((await listOps()).map((op) => op.payload)).toEqual([expectedPayload]);
});

test('a failed write stores neither the row nor its op', async () => {
  const write = store.write(async (writer) => {
    await writer.insertRow(clients, { name: 'Ana' });
    throw new Error('interrupted');
  });

  await expect(write).rejects.toThrow('interrupted');
  expect([await store.db.$count(clients), await store.db.$count(syncOps)]).toEqual([0, 0]);
});

test('a new op replaces the pending op of its row under a new id', async () => {
  const client = await insertRow(store, clients, { name: 'Ana' });
  const [firstOp] = await listOps();

  await deleteRow(store, clients, client.id);

  expect(await listOps()).toMatchObject([{ id: firstOp.id + 1, op: 'delete', payload: null }]);
});

test('a new op replaces the rejected op of its row', async () => {
  const client = await insertRow(store, clients, { name: 'Ana' });
  await store.db.update(syncOps).set({ error: 'invalid' });

  await updateRow(store, clients, client.id, { name: 'Anna' });

  expect(await listOps()).toMatchObject([{ error: null }]);
});

test('updated_at includes the clock offset', async () => {
  await store.db.update(syncState).set({ clock_offset_ms: 60_000 });

  const client = await insertRow(store, clients, { name: 'Ana' });

  expect(client.updated_at).toBe('2027-01-13T10:01:00.000Z');
});

test('a clock that is set back dates a row at the last sync', async () => {
  await store.db.update(syncState).set({ last_synced_at: '2027-02-01T08:00:00.000Z' });

  const client = await insertRow(store, clients, { name: 'Ana' });

  expect(client.created_at).toBe('2027-02-01T08:00:00.000Z');
});

test('updated_at increases when the clock does not', async () => {
  const client = await insertRow(store, clients, { name: 'Ana' });

  const editedClient = await updateRow(store, clients, client.id, { name: 'Anna' });

  expect(editedClient.updated_at).toBe('2027-01-13T10:00:00.001Z');
});

test('an edit that does not set status omits it from the payload', async () => {
  const appointment = await insertRow(store, appointments, buildAppointment());
  await store.db.delete(syncOps);

  await updateRow(store, appointments, appointment.id, { note: 'Edited' });

  expect((await listOps())[0].payload).not.toHaveProperty('status');
});

test('an edit cannot clear a series frequency that this device has not pulled yet', async () => {
  const appointment = await insertRow(store, appointments, buildAppointment());
  await store.db.delete(syncOps);

  await updateRow(store, appointments, appointment.id, { note: 'Edited' });

  expect((await listOps())[0].payload).not.toHaveProperty('series_frequency');
});

test('an edit keeps the status that the replaced op set', async () => {
  const appointment = await insertRow(store, appointments, buildAppointment());
  await store.db.delete(syncOps);
  await updateRow(store, appointments, appointment.id, { status: 'no_show' });

  await updateRow(store, appointments, appointment.id, { note: 'Edited' });

  expect((await listOps())[0].payload.status).toBe('no_show');
});

test('editing a deleted row is refused', async () => {
  await expect(updateRow(store, clients, 'missing', { name: 'Ana' })).rejects.toThrow('deleted');
});
