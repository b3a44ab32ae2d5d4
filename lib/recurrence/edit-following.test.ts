import { buildInterval, insertAppointment } from '@/dev/testing/calendar-workspace';
import { openTestStore } from '@/dev/testing/test-store';
import type { Appointment } from '@/lib/db/schema/appointments';

import { planFollowingUpdates, saveFollowingUpdates } from './edit-following';
import { listFollowingAppointments } from './queries';

type Values = Partial<Appointment>;

/** Stores a series in Berlin, applies `changes` from its first row on, and returns the others. */
async function editSeries([firstValues, ...otherValues]: Values[], changes: Values) {
  const store = await openTestStore();
  const shared = { series_id: 'series', client_id: 'ana' };
  const previous = await insertAppointment(store, { ...shared, ...firstValues });
  for (const values of otherValues) await insertAppointment(store, { ...shared, ...values });
  const updates = planFollowingUpdates({
    previous,
    input: { ...previous, ...changes },
    following: await listFollowingAppointments(store.db, previous),
    timeZone: 'Europe/Berlin',
  });
  await store.write((writer) => saveFollowingUpdates(writer, updates));
  return { updates, rows: await listFollowingAppointments(store.db, previous) };
}

const FIRST = buildInterval('2027-03-22T09:00');
const SECOND = buildInterval('2027-03-29T08:00');

test('a new weekday and wall time apply on both sides of a DST change', async () => {
  const { rows } = await editSeries([FIRST, SECOND], buildInterval('2027-03-23T13:00'));

  expect(rows).toMatchObject([buildInterval('2027-03-30T12:00')]);
});

test('a new duration keeps a start that was moved individually', async () => {
  const moved = buildInterval('2027-03-30T15:00');

  const { rows } = await editSeries([FIRST, moved], buildInterval('2027-03-22T09:00', 90));

  expect(rows).toMatchObject([buildInterval('2027-03-30T15:00', 90)]);
});

test('a new price keeps the note of each appointment', async () => {
  const { rows } = await editSeries([FIRST, { ...SECOND, note: 'Late' }], { price_minor: 3000 });

  expect(rows).toMatchObject([{ price_minor: 3000, note: 'Late' }]);
});

test('a new price is copied with its currency', async () => {
  const { rows } = await editSeries([FIRST, { ...SECOND, currency: 'JPY' }], { price_minor: 3000 });

  expect(rows).toMatchObject([{ price_minor: 3000, currency: 'USD' }]);
});

test('a monthly series moves to the new day of each month', async () => {
  const starts = ['2027-01-31T09:00', '2027-02-28T09:00', '2027-03-31T08:00'];

  const { rows } = await editSeries(
    starts.map((start) => buildInterval(start)),
    buildInterval('2027-01-15T09:00'),
  );

  expect(rows).toMatchObject([
    buildInterval('2027-02-15T09:00'),
    buildInterval('2027-03-15T09:00'),
  ]);
});

test('an edit without changes updates nothing', async () => {
  const { updates } = await editSeries([FIRST, SECOND], {});

  expect(updates).toEqual([]);
});
