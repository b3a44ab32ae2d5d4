import { range } from 'es-toolkit';

import { buildAppointment, deleteRow, insertRow } from '@/dev/testing/factories';
import { openTestStore, TEST_USER } from '@/dev/testing/test-store';
import { appointments } from '@/lib/db/schema/appointments';
import { syncOps, syncState } from '@/lib/db/schema/sync';
import type { Store } from '@/lib/sync/store';

import { listOverLimitRows, retryOverLimitRows } from './over-limit';

/** Opens a free account in January with 20 accepted appointments and two refused ones. */
async function openFullStore() {
  const clock = { now: '2027-01-20T12:00:00.000Z' };
  const store = await openTestStore({
    user: { plan: 'free' },
    profile: { time_zone: 'America/New_York' },
    getDeviceTime: () => Date.parse(clock.now),
  });
  const acceptedRows = await store.write((writer) =>
    writer.insertRows(
      appointments,
      range(20).map(() => buildAppointment()),
    ),
  );
  await store.db.delete(syncOps);
  const olderRow = await insertRow(store, appointments, buildAppointment());
  clock.now = '2027-01-21T12:00:00.000Z';
  const newerRow = await insertRow(store, appointments, buildAppointment());
  await store.db.update(syncOps).set({ error: 'over_limit' });
  return { store, clock, acceptedRows, olderRow, newerRow };
}

async function listRefusedIds(store: Store) {
  return (await listOverLimitRows(store.db)).map((row) => row.id);
}

test('nothing is retried before the midnight that ends the month', async () => {
  const { store, clock, olderRow, newerRow } = await openFullStore();
  clock.now = '2027-02-01T04:59:59.999Z';

  await retryOverLimitRows(store);

  expect(await listRefusedIds(store)).toEqual([olderRow.id, newerRow.id]);
});

test('a new month queues the rows with a new created_at', async () => {
  const { store, clock } = await openFullStore();
  clock.now = '2027-02-01T05:00:00.000Z';

  await retryOverLimitRows(store);

  const expectedOp = { error: null, payload: { created_at: clock.now, status: 'booked' } };
  expect(await store.db.select().from(syncOps)).toMatchObject([expectedOp, expectedOp]);
});

test('a deletion frees room for the oldest refused row only', async () => {
  const { store, acceptedRows, newerRow } = await openFullStore();
  await deleteRow(store, appointments, acceptedRows[0]!.id);

  await retryOverLimitRows(store);
  await retryOverLimitRows(store);

  expect(await listRefusedIds(store)).toEqual([newerRow.id]);
});

test('an upgrade queues every refused row', async () => {
  const { store } = await openFullStore();
  await store.db.update(syncState).set({ user: { ...TEST_USER, plan: 'paid' } });

  await retryOverLimitRows(store);

  expect(await listRefusedIds(store)).toEqual([]);
});
