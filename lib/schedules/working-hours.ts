import { sortBy } from 'es-toolkit';

import type { ScheduleOverride, WorkSchedule } from '@/lib/db/schema/schedules';
import type { Interval } from '@/lib/time/instant';
import { mergeIntervals } from '@/lib/time/intervals';
import { getWeekday, type PlainDate } from '@/lib/time/plain-date';
import { toInstant } from '@/lib/time/zoned-time';

/** Finds the schedule's newest override that covers `date`. */
export function findOverride(
  scheduleId: string,
  overrides: ScheduleOverride[],
  date: PlainDate,
): ScheduleOverride | undefined {
  const covering = overrides.filter(
    ({ schedule_id, start_date, end_date }) =>
      schedule_id === scheduleId && start_date <= date && date <= end_date,
  );
  return sortBy(covering, ['created_at', 'id']).at(-1);
}

export function getWorkingIntervals(
  schedule: WorkSchedule,
  overrides: ScheduleOverride[],
  date: PlainDate,
  timeZone: string,
): Interval[] {
  const weekday = getWeekday(date);
  const hours =
    findOverride(schedule.id, overrides, date)?.working_intervals ??
    schedule.weekly_hours.filter((interval) => interval.weekday === weekday);
  const intervals = hours.map(({ start, end }) => ({
    start_at: toInstant(date, start, timeZone),
    end_at: toInstant(date, end, timeZone),
  }));
  // A start in a DST gap moves forward, and can reach or pass its end.
  return mergeIntervals(intervals.filter(({ start_at, end_at }) => start_at < end_at));
}
