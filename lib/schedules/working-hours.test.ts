import workingHoursCases from '@/cases/working-hours.json';

import { getWorkingIntervals } from './working-hours';

test.each(workingHoursCases.cases)(
  '$name',
  ({ weekly_hours, overrides, date, time_zone, expected }) => {
    const schedule = { id: 'studio', weekly_hours };
    const rows = overrides.map((override) => ({ ...override, schedule_id: 'studio' }));

    const intervals = getWorkingIntervals(schedule, rows, date, time_zone);

    expect(intervals.map(({ start_at, end_at }) => [start_at, end_at])).toEqual(expected);
  },
);

test('ignores the time off of another schedule', () => {
  const schedule = { id: 'studio', weekly_hours: [{ weekday: 1, start: '09:00', end: '12:00' }] };
  const timeOff = {
    schedule_id: 'home',
    start_date: '2027-02-01',
    end_date: '2027-02-01',
    working_intervals: [],
  };

  expect(getWorkingIntervals(schedule, [timeOff], '2027-02-01', 'UTC')).toHaveLength(1);
});
