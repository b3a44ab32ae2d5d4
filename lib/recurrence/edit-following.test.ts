import { buildInterval, insertAppointment } from '@/dev/testing/calendar-workspace';
import { updateRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';

import { editFollowing, planFollowingUpdates } from './edit-following';
import { listFollowingAppointments } from './queries';

type Values = Partial<Appointment>;

/** Stores a series in Berlin, and returns its first row as `previous`. */
async function insertSeries([firstValues, ...otherValues]: Values[]) {
  const store = await openTestStore({ profile: { time_zone: 'Europe/Berlin' } });
  const shared = { series_id: 'series', client_id: 'ana' };
  const previous = await insertAppointment(store, { ...shared, ...firstValues });
  for (const values of otherValues) await insertAppointment(store, { ...shared, ...values });
  return { store, previous };
}

/** Applies `changes` from the first row of a series on, and returns the other rows. */
async function editSeries(series: Values[], changes: Values): Promise<Appointment[]> {
  const { store, previous } = await insertSeries(series);
  await store.write((writer) => editFollowing(writer, previous.id, { ...previous, ...changes }));
  return listFollowingAppointments(store.db, previous);
}

const FIRST = buildInterval('2027-03-22T09:00');
const SECOND = buildInterval('2027-03-29T08:00');

test('a new weekday and wall time apply on both sides of a DST change', async () => {
  const rows = await editSeries([FIRST, SECOND], buildInterval('2027-03-23T13:00'));

  expect(rows).toMatchObject([buildInterval('2027-03-30T12:00')]);
});

test('a new duration keeps a start that was moved individually', async () => {
  const moved = buildInterval('2027-03-30T15:00');

  const rows = await editSeries([FIRST, moved], buildInterval('2027-03-22T09:00', 90));

  expect(rows).toMatchObject([buildInterval('2027-03-30T15:00', 90)]);
});

test('a new price keeps the note of each appointment', async () => {
  const rows = await editSeries([FIRST, { ...SECOND, note: 'Late' }], { price_minor: 3000 });

  expect(rows).toMatchObject([{ price_minor: 3000, note: 'Late' }]);
});

test('a new price is copied with its currency', async () => {
  const rows = await editSeries([FIRST, { ...SECOND, currency: 'JPY' }], { price_minor: 3000 });

  expect(rows).toMatchObject([{ price_minor: 3000, currency: 'USD' }]);
});

test('an edit without changes updates nothing', async () => {
  const { store, previous } = await insertSeries([FIRST, SECOND]);

  expect(await planFollowingUpdates(store.db, previous, previous)).toEqual([]);
});

test('an edit of a completed appointment leaves the following ones unchanged', async () => {
  const rows = await editSeries([{ ...FIRST, status: 'completed' }, SECOND], { note: 'Late' });

  expect(rows).toMatchObject([{ note: '' }]);
});

test('a reschedule that is written just before the edit is kept', async () => {
  const { store, previous } = await insertSeries([FIRST, { ...SECOND, id: 'second' }]);
  const rescheduled = buildInterval('2027-03-30T15:00');

  await Promise.all([
    updateRow(store, appointments, 'second', rescheduled),
    store.write((writer) => editFollowing(writer, previous.id, { ...previous, note: 'Late' })),
  ]);

  expect(await listFollowingAppointments(store.db, previous)).toMatchObject([
    { ...rescheduled, note: 'Late' },
  ]);
});
