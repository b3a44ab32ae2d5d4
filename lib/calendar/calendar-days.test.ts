import {
  buildInterval,
  insertAppointment,
  openCalendarWorkspace,
  SCHEDULE_ID,
} from '@/dev/testing/calendar-workspace';

import { countAppointmentsByDate, listCalendarDays } from './calendar-days';
import { calculateDayTotals } from './day-totals';

const RANGE = { startDate: '2027-02-01', dayCount: 2 };

test.each([
  ['America/Los_Angeles', { '2027-02-01': 2, '2027-02-02': 0 }],
  ['Asia/Kolkata', { '2027-02-01': 1, '2027-02-02': 1 }],
  ['Pacific/Auckland', { '2027-02-01': 0, '2027-02-02': 2 }],
])('counts appointments by their date in %s', async (time_zone, expected) => {
  const { store } = await openCalendarWorkspace({ profile: { time_zone } });
  await insertAppointment(store, buildInterval('2027-02-01T18:15'));
  await insertAppointment(store, buildInterval('2027-02-01T18:30'));

  expect(await countAppointmentsByDate(store.db, RANGE)).toEqual(expected);
});

test.each([{ status: 'cancelled' }, { schedule_id: 'home' }])(
  "a schedule's counts omit an appointment with %j",
  async (overrides) => {
    const { store } = await openCalendarWorkspace();
    await insertAppointment(store, overrides);

    const counts = await countAppointmentsByDate(store.db, { ...RANGE, scheduleId: SCHEDULE_ID });

    expect(counts['2027-02-01']).toBe(0);
  },
);

test("a schedule's days omit the appointments of other schedules", async () => {
  const { store } = await openCalendarWorkspace();
  const { id } = await insertAppointment(store);
  await insertAppointment(store, { schedule_id: 'home' });

  const [day] = await listCalendarDays(store.db, { ...RANGE, scheduleId: SCHEDULE_ID });

  expect(day.appointments).toMatchObject([{ id }]);
});

test("a day's totals are per currency, without no-shows and cancellations", async () => {
  const { store } = await openCalendarWorkspace();
  for (const overrides of [
    {},
    { currency: 'EUR' },
    { status: 'no_show' },
    { status: 'cancelled' },
  ]) {
    await insertAppointment(store, { price_minor: 2500, ...overrides });
  }

  const [day] = await listCalendarDays(store.db, RANGE);

  expect(calculateDayTotals(day).amounts).toEqual([
    { currency: 'USD', amountMinor: 2500 },
    { currency: 'EUR', amountMinor: 2500 },
  ]);
});

test.each(['no_show', 'cancelled'])(
  "a day's total includes the fee of a %s appointment",
  async (status) => {
    const { store } = await openCalendarWorkspace();
    await insertAppointment(store, { status, price_minor: 2500, fee_minor: 1000 });

    const [day] = await listCalendarDays(store.db, RANGE);

    expect(calculateDayTotals(day).amounts).toEqual([{ currency: 'USD', amountMinor: 1000 }]);
  },
);
