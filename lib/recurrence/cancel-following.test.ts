import { buildInterval, insertAppointment } from '@/dev/testing/calendar-workspace';
import { deleteRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import type { Store } from '@/lib/sync/store';

import { cancelWithFollowing, undoCancellation } from './cancel-following';

let store: Store;
let selected: Appointment;

function insertOnDate(date: string, values: Partial<Appointment> = {}) {
  return insertAppointment(store, {
    series_id: 'series',
    ...buildInterval(`${date}T09:00`),
    ...values,
  });
}

function cancelSelected() {
  return store.write((writer) => cancelWithFollowing(writer, selected));
}

async function listStatuses() {
  const rows = await store.db.select().from(appointments).orderBy(appointments.start_at);
  return rows.map((row) => row.status);
}

beforeEach(async () => {
  store = await openTestStore();
  selected = await insertOnDate('2027-03-08');
});

test('cancels the selected and later appointments, and no earlier one', async () => {
  await insertOnDate('2027-03-01');
  await insertOnDate('2027-03-15');

  await cancelSelected();

  expect(await listStatuses()).toEqual(['booked', 'cancelled', 'cancelled']);
});

test.each<[string, Partial<Appointment>]>([
  ['completed', { status: 'completed' }],
  ['booked', { series_id: 'other' }],
  ['booked', { series_id: null }],
])('a later appointment stays %s with %j', async (expected, values) => {
  await insertOnDate('2027-03-15', values);

  await cancelSelected();

  expect(await listStatuses()).toEqual(['cancelled', expected]);
});

test('undo restores each previous status', async () => {
  await insertOnDate('2027-03-15', { status: 'cancelled' });
  await insertOnDate('2027-03-22', { status: 'pending_online' });
  const previousRows = await cancelSelected();

  await store.write((writer) => undoCancellation(writer, previousRows));

  expect(await listStatuses()).toEqual(['booked', 'cancelled', 'pending_online']);
});

test('undo skips an appointment that was deleted meanwhile', async () => {
  const { id } = await insertOnDate('2027-03-15');
  const previousRows = await cancelSelected();
  await deleteRow(store, appointments, id);

  await store.write((writer) => undoCancellation(writer, previousRows));

  expect(await listStatuses()).toEqual(['booked']);
});
