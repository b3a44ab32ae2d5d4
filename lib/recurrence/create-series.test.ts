import { buildInterval, insertAppointment } from '@/dev/testing/calendar-workspace';
import { buildAppointment } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { appointments } from '@/lib/db/schema/appointments';
import { DocumentLimitError } from '@/lib/subscription/document-usage';
import type { Store } from '@/lib/sync/store';
import { listDates } from '@/lib/time/plain-date';

import { copyToDates, createSeries } from './create-series';

const INPUT = buildAppointment(buildInterval('2027-03-22T09:00'));
const DATES = ['2027-03-22', '2027-03-29'];

function bookSeries(store: Store, dates = DATES, options = {}) {
  return store.write((writer) =>
    createSeries(writer, INPUT, { frequency: 'weekly', dates }, options),
  );
}

test('weekly at 10:00 in Berlin is 09:00Z, then 08:00Z, in one series', async () => {
  const store = await openTestStore({ profile: { time_zone: 'Europe/Berlin' } });

  const { series_id } = await bookSeries(store);

  expect(series_id).not.toBeNull();
  expect(await store.db.select().from(appointments).orderBy(appointments.start_at)).toMatchObject([
    { series_id, ...buildInterval('2027-03-22T09:00') },
    { series_id, ...buildInterval('2027-03-29T08:00') },
  ]);
});

test('each appointment stores the frequency and its date in the series', async () => {
  const store = await openTestStore();

  await bookSeries(store);

  expect(await store.db.select().from(appointments).orderBy(appointments.start_at)).toMatchObject([
    { series_frequency: 'weekly', series_date: '2027-03-22' },
    { series_frequency: 'weekly', series_date: '2027-03-29' },
  ]);
});

test('a start in a DST gap moves forward on that date only', () => {
  const slot = buildAppointment(buildInterval('2027-03-21T01:30'));

  const slots = copyToDates(slot, ['2027-03-28', '2027-04-04'], 'Europe/Berlin');

  expect(slots).toMatchObject([
    buildInterval('2027-03-28T01:30'),
    buildInterval('2027-04-04T00:30'),
  ]);
});

test('an overlap on one date books none', async () => {
  const store = await openTestStore();
  await insertAppointment(store, buildInterval('2027-03-29T09:30'));

  await expect(bookSeries(store)).rejects.toThrow('1 date is already taken.');
  expect(await store.db.$count(appointments)).toBe(1);
});

test('books an overlap that the owner allows', async () => {
  const store = await openTestStore();
  await insertAppointment(store, buildInterval('2027-03-29T09:30'));

  await bookSeries(store, DATES, { allowsOverlap: true });

  expect(await store.db.$count(appointments)).toBe(3);
});

test('records the online bookings that an allowed overlap covers', async () => {
  const store = await openTestStore();
  const booking = await insertAppointment(store, { ...INPUT, source: 'online' });

  const appointment = await bookSeries(store, DATES, { allowsOverlap: true });

  expect(appointment.known_overlap_ids).toEqual([booking.id]);
});

test('books 104 dates', async () => {
  const store = await openTestStore();

  await bookSeries(store, listDates('2027-03-22', 104));

  expect(await store.db.$count(appointments)).toBe(104);
});

test('a series that exceeds the free limit books none', async () => {
  const store = await openTestStore({ user: { plan: 'free' } });

  await expect(bookSeries(store, listDates('2027-03-22', 21))).rejects.toThrow(DocumentLimitError);
  expect(await store.db.$count(appointments)).toBe(0);
});
