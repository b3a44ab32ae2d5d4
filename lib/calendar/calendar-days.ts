import { and, eq, gte, lt, ne, sql } from 'drizzle-orm';

import {
  type AppointmentSummary,
  listAppointmentSummaries,
  matchInterval,
} from '@/lib/appointments/queries';
import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import type { WorkSchedule } from '@/lib/db/schema/schedules';
import { getProfile } from '@/lib/profile/profile';
import { listOverrides, listSchedules } from '@/lib/schedules/queries';
import { findOverride, getWorkingIntervals } from '@/lib/schedules/working-hours';
import { addMinutes, type Interval } from '@/lib/time/instant';
import { hasOverlap, mergeIntervals } from '@/lib/time/intervals';
import { addDays, listDates, type PlainDate } from '@/lib/time/plain-date';
import { getDateInterval, toInstant } from '@/lib/time/zoned-time';

const MAX_UTC_OFFSET_MIN = 14 * 60;

export interface CalendarRange {
  startDate: PlainDate;
  dayCount: number;
  /** Undefined for all schedules. */
  scheduleId?: string;
}

export interface ScheduleHours {
  schedule: WorkSchedule;
  intervals: Interval[];
}

export interface CalendarDay extends Interval {
  date: PlainDate;
  /** Includes cancelled ones, and those that began on the previous day. */
  appointments: AppointmentSummary[];
  /** One entry per schedule that is shown and not archived. */
  scheduleHours: ScheduleHours[];
  workingIntervals: Interval[];
  isTimeOff: boolean;
}

export async function listCalendarDays(db: Db, range: CalendarRange): Promise<CalendarDay[]> {
  const { startDate, dayCount, scheduleId } = range;
  const endDate = addDays(startDate, dayCount - 1);
  // Covers the dates in every time zone, so that this query need not wait for the profile.
  const widestInterval = {
    start_at: addMinutes(toInstant(startDate, '00:00', 'UTC'), -MAX_UTC_OFFSET_MIN),
    end_at: addMinutes(toInstant(endDate, '24:00', 'UTC'), MAX_UTC_OFFSET_MIN),
  };
  const filter = and(
    matchInterval(widestInterval),
    scheduleId ? eq(appointments.schedule_id, scheduleId) : undefined,
  );
  const [{ time_zone }, overrides, allSchedules, summaries] = await Promise.all([
    getProfile(db),
    listOverrides(db, startDate, endDate),
    listSchedules(db),
    listAppointmentSummaries(db, { filter }),
  ]);
  const schedules = allSchedules.filter(
    ({ id, archived }) => !archived && (!scheduleId || id === scheduleId),
  );

  return listDates(startDate, dayCount).map((date) => {
    const interval = getDateInterval(date, date, time_zone);
    const scheduleHours = schedules.map((schedule) => ({
      schedule,
      intervals: getWorkingIntervals(schedule, overrides, date, time_zone),
    }));
    const workingIntervals = mergeIntervals(scheduleHours.flatMap((hours) => hours.intervals));
    const hasOverride = schedules.some(({ id }) => findOverride(id, overrides, date));
    return {
      ...interval,
      date,
      appointments: summaries.filter((summary) => hasOverlap(summary, interval)),
      scheduleHours,
      workingIntervals,
      isTimeOff: hasOverride && workingIntervals.length === 0,
    };
  });
}

/** Counts the appointments that start on each date of `range` and are not cancelled. */
export async function countAppointmentsByDate(
  db: Db,
  { startDate, dayCount, scheduleId }: CalendarRange,
): Promise<Record<PlainDate, number>> {
  const { time_zone } = await getProfile(db);
  const dates = listDates(startDate, dayCount + 1);
  const midnights = dates.map((date) => toInstant(date, '00:00', time_zone));
  const days = dates
    .slice(0, dayCount)
    .map((date, index) => ({ date, start: midnights[index], end: midnights[index + 1] }));
  const filter = and(
    gte(appointments.start_at, sql`day.value ->> 'start'`),
    lt(appointments.start_at, sql`day.value ->> 'end'`),
    ne(appointments.status, 'cancelled'),
    scheduleId ? eq(appointments.schedule_id, scheduleId) : undefined,
  );
  const rows = await db.values<[PlainDate, number]>(sql`
    select day.value ->> 'date', (select count(*) from ${appointments} where ${filter})
    from json_each(${JSON.stringify(days)}) day
  `);
  return Object.fromEntries(rows);
}
