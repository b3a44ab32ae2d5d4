import { buildInterval, insertAppointment } from '@/dev/testing/calendar-workspace';
import { openTestStore } from '@/dev/testing/test-store';
import type { Appointment, SeriesFrequency } from '@/lib/db/schema/appointments';
import type { PlainDate } from '@/lib/time/plain-date';

import { editFollowing } from './edit-following';
import { listFollowingAppointments } from './queries';

type Values = Partial<Appointment>;

function buildVisit(date: PlainDate): Values {
  return { series_id: 'series', ...buildInterval(`${date}T09:00`) };
}

/** `movedDates` maps a date of the rule to the date to which that appointment was moved. */
function buildSeries(
  series_frequency: SeriesFrequency,
  dates: PlainDate[],
  movedDates: Record<PlainDate, PlainDate> = {},
): Values[] {
  return dates.map((series_date) => ({
    ...buildVisit(movedDates[series_date] ?? series_date),
    series_frequency,
    series_date,
  }));
}

/** Moves the first booked row of `series` to `date`, and returns the following rows' dates. */
async function moveSeries(series: Values[], date: PlainDate): Promise<PlainDate[]> {
  const store = await openTestStore({ profile: { time_zone: 'UTC' } });
  const rows = await Promise.all(series.map((values) => insertAppointment(store, values)));
  const edited = rows.find((row) => row.status === 'booked')!;
  const input = { ...edited, ...buildVisit(date) };
  await store.write((writer) => editFollowing(writer, edited.id, input));
  const following = await listFollowingAppointments(store.db, edited);
  return following.map((row) => row.start_at.slice(0, 10));
}

test.each([
  ['weekly', '2027-02-26'],
  ['monthly', '2027-02-28'],
] as const)(
  'on dates that fit both rules, a %s series moves by its own',
  async (frequency, expectedDate) => {
    const series = buildSeries(frequency, ['2027-02-01', '2027-03-01']);

    expect(await moveSeries(series, '2027-01-29')).toEqual([expectedDate]);
  },
);

test('a monthly series moves to the new day of each month', async () => {
  const series = buildSeries('monthly', ['2027-01-31', '2027-02-28', '2027-03-31']);

  expect(await moveSeries(series, '2027-01-15')).toEqual(['2027-02-15', '2027-03-15']);
});

test('a skipped month stays skipped', async () => {
  const series = buildSeries('monthly', ['2027-01-10', '2027-03-10']);

  expect(await moveSeries(series, '2027-01-15')).toEqual(['2027-03-15']);
});

test('a following appointment that was moved individually returns to its own month', async () => {
  const series = buildSeries('monthly', ['2027-01-20', '2027-02-20', '2027-03-20'], {
    '2027-02-20': '2027-03-12',
  });

  expect(await moveSeries(series, '2027-01-25')).toEqual(['2027-02-25', '2027-03-25']);
});

test('an edited appointment that was moved into the next month stays a month ahead', async () => {
  const series = buildSeries('monthly', ['2027-01-31', '2027-02-28', '2027-03-31'], {
    '2027-01-31': '2027-02-01',
  });

  expect(await moveSeries(series, '2027-02-03')).toEqual(['2027-03-03', '2027-04-03']);
});

test('an appointment that was postponed beyond the edited one stays after it', async () => {
  const series = buildSeries('monthly', ['2027-02-10', '2027-01-10'], {
    '2027-01-10': '2027-02-20',
  });

  expect(await moveSeries(series, '2027-02-11')).toEqual(['2027-02-21']);
});

describe('a series without a stored frequency', () => {
  test('is weekly when an earlier date shows that it repeats every four weeks', async () => {
    const series: Values[] = [
      { ...buildVisit('2027-01-04'), status: 'completed' },
      buildVisit('2027-02-01'),
      buildVisit('2027-03-01'),
    ];

    expect(await moveSeries(series, '2027-01-29')).toEqual(['2027-02-26']);
  });

  test('is monthly although one appointment was moved individually', async () => {
    const series = ['2027-01-31', '2027-03-01', '2027-03-31', '2027-04-30'].map(buildVisit);

    expect(await moveSeries(series, '2027-01-15')).toEqual([
      '2027-02-15',
      '2027-03-15',
      '2027-04-15',
    ]);
  });
});
