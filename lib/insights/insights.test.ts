import { insertRow } from '@/dev/testing/factories';
import { getFebruaryInsights, insertVisit } from '@/dev/testing/insights-fixture';
import { insertRate, openStockFixture, type StockFixture } from '@/dev/testing/stock-fixture';
import { openTestStore } from '@/dev/testing/test-store';
import { clients } from '@/lib/db/schema/clients';
import { scheduleOverrides, workSchedules } from '@/lib/db/schema/schedules';
import { ALL_TIME } from '@/lib/finance/period';
import { createFormatter } from '@/lib/format/formatter';
import type { Store } from '@/lib/sync/store';

import { describeFigures } from './figure-text';
import { getInsights } from './insights';
import { listVisitors } from './visitors';

const formatter = createFormatter({
  locale: 'en-US',
  uses24HourClock: false,
  firstWeekday: 0,
  timeZone: 'UTC',
  region: 'US',
});

let fixture: StockFixture;
let store: Store;

beforeEach(async () => {
  fixture = await openStockFixture();
  store = fixture.store;
});

async function getFigures() {
  return describeFigures(await getFebruaryInsights(store), formatter);
}

test('a business without records has no insights', async () => {
  expect(await getInsights(store.db, ALL_TIME, '2027-03-01')).toBeNull();
});

describe('revenue', () => {
  test('sums completed appointments, fees and goods sold', async () => {
    await insertVisit(store, '2027-02-01');
    await insertVisit(store, '2027-02-02', { status: 'no_show', fee_minor: 1000 });
    await insertVisit(store, '2027-02-03', { status: 'booked' });
    await fixture.saveSale('1', 600);

    expect((await getFebruaryInsights(store)).current.revenue).toMatchObject({
      totalMinor: 4100,
      amountsBySource: { visits: 2500, fees: 1000, goods: 600 },
    });
  });

  test.each([
    [2000, 'Up from $20.00'],
    [2500, 'No change'],
    [3000, 'Down from $30.00'],
  ])('of 2500 after a month of %i reads "%s"', async (price_minor, expected) => {
    await insertVisit(store, '2027-01-31', { price_minor });
    await insertVisit(store, '2027-02-01');

    expect((await getFigures()).revenue.change?.text).toBe(expected);
  });

  test('converts at the rate of the visit date', async () => {
    await insertRate(store, { currency: 'EUR', date: '2027-02-01', per_usd: '0.5' });
    await insertRate(store, { currency: 'EUR', date: '2027-02-02', per_usd: '0.8' });
    await insertVisit(store, '2027-02-01', { currency: 'EUR' });

    expect((await getFigures()).revenue.valueText).toBe('$50.00');
  });

  test('reports the total that lacks a rate', async () => {
    await insertVisit(store, '2027-02-01', { currency: 'EUR' });
    await insertVisit(store, '2027-02-02', { currency: 'EUR' });

    const { unconvertedAmounts } = await getFebruaryInsights(store);

    expect(unconvertedAmounts).toEqual([{ currency: 'EUR', amountMinor: 5000 }]);
  });
});

test("a visit belongs to its date in the business's time zone", async () => {
  const newYorkStore = await openTestStore({ profile: { time_zone: 'America/New_York' } });
  await insertVisit(newYorkStore, '2027-03-01', { time: '02:00' });

  const { current } = await getFebruaryInsights(newYorkStore);

  expect(current).toMatchObject({ visitCount: 1, revenue: { totalMinor: 2500 } });
});

describe('hours booked, with Mondays from 09:00 to 14:00', () => {
  const schedule = {
    name: 'Studio',
    slot_step_min: 15,
    weekly_hours: [{ weekday: 1, start: '09:00', end: '14:00' }],
  };
  let schedule_id: string;

  beforeEach(async () => {
    schedule_id = (await insertRow(store, workSchedules, schedule)).id;
    await insertVisit(store, '2027-02-01');
  });

  test('is booked time divided by working time', async () => {
    expect((await getFigures()).bookedTime.valueText).toBe('5.0%');
  });

  test('excludes a cancelled appointment', async () => {
    await insertVisit(store, '2027-02-08', { status: 'cancelled' });

    expect((await getFigures()).bookedTime.detail).toBe('1 of 20 h');
  });

  test('excludes the part of an appointment outside working hours', async () => {
    await insertVisit(store, '2027-02-08', { time: '13:30' });

    expect((await getFigures()).bookedTime.detail).toBe('1.5 of 20 h');
  });

  test('counts overlapping appointments once', async () => {
    await insertVisit(store, '2027-02-01', { time: '10:30' });

    expect((await getFigures()).bookedTime.detail).toBe('1.5 of 20 h');
  });

  test('counts overlapping schedules once', async () => {
    await insertRow(store, workSchedules, schedule);

    expect((await getFigures()).bookedTime.detail).toBe('1 of 20 h');
  });

  test('excludes time off', async () => {
    const dates = { start_date: '2027-02-08', end_date: '2027-02-15' };
    await insertRow(store, scheduleOverrides, { schedule_id, ...dates, working_intervals: [] });

    expect((await getFigures()).bookedTime.detail).toBe('1 of 10 h');
  });
});

describe('no-show rate', () => {
  test('is no-shows divided by no-shows and completed appointments', async () => {
    for (const status of ['completed', 'no_show', 'cancelled', 'booked'] as const) {
      await insertVisit(store, '2027-02-01', { status });
    }

    expect((await getFigures()).noShows.valueText).toBe('50.0%');
  });

  test('has no value before any appointment has an outcome', async () => {
    await insertVisit(store, '2027-02-01', { status: 'booked' });

    expect((await getFigures()).noShows.valueText).toBe('—');
  });
});

describe('clients', () => {
  test.each([
    ['2027-01-20', 'completed', { newClients: 0, returningClients: 1 }],
    ['2027-01-20', 'no_show', { newClients: 1, returningClients: 0 }],
    ['2027-02-01', 'completed', { newClients: 1, returningClients: 0 }],
  ] as const)('an earlier appointment on %s, %s, gives %j', async (date, status, expected) => {
    const client_id = fixture.client.id;
    await insertVisit(store, date, { client_id, status });
    await insertVisit(store, '2027-02-20', { client_id });

    expect((await getFebruaryInsights(store)).current.visitorCounts).toEqual(expected);
  });

  test.each([
    ['newClients', 'Ben'],
    ['returningClients', 'Ana'],
  ] as const)('the records of %s list %s', async (figure, name) => {
    const ben = await insertRow(store, clients, { name: 'Ben' });
    await insertVisit(store, '2027-01-20', { client_id: fixture.client.id });
    await insertVisit(store, '2027-02-20', { client_id: fixture.client.id });
    await insertVisit(store, '2027-02-20', { client_id: ben.id });
    const period = { startDate: '2027-02-01', endDate: '2027-02-28' };

    expect(await listVisitors(store.db, figure, period, 50)).toMatchObject([{ name }]);
  });
});

test('upcoming bookings total the booked appointments from today on', async () => {
  await insertVisit(store, '2027-02-28', { status: 'booked' });
  await insertVisit(store, '2027-03-01', { status: 'booked' });
  await insertVisit(store, '2027-06-01', { status: 'booked' });
  await insertVisit(store, '2027-06-02', { status: 'pending_online' });

  expect((await getFigures()).upcoming).toMatchObject({
    valueText: '$50.00',
    detail: '2 appointments',
  });
});
