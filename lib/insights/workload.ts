import { sumBy } from 'es-toolkit';

import { appointments } from '@/lib/db/schema/appointments';
import { listOverrides, listSchedules } from '@/lib/schedules/queries';
import { getWorkingIntervals } from '@/lib/schedules/working-hours';
import { getDurationMin, type Interval } from '@/lib/time/instant';
import { mergeIntervals } from '@/lib/time/intervals';
import { countDaysBetween, listDates, type PlainDate } from '@/lib/time/plain-date';

import { matchFigure } from './appointment-filters';
import type { PeriodContext } from './context';

export interface Workload {
  workingMin: number;
  /** The part of `workingMin` that appointments cover. */
  bookedMin: number;
  visitCount: number;
  noShowCount: number;
}

async function listWorkingIntervals(
  { db, period, timeZone }: PeriodContext,
  firstRecordDate: PlainDate,
): Promise<Interval[]> {
  const startDate = period.startDate < firstRecordDate ? firstRecordDate : period.startDate;
  const dates = listDates(startDate, countDaysBetween(startDate, period.endDate) + 1);
  const schedules = (await listSchedules(db)).filter((schedule) => !schedule.archived);
  const overrides = await listOverrides(db, startDate, period.endDate);
  return schedules.flatMap((schedule) =>
    dates.flatMap((date) => getWorkingIntervals(schedule, overrides, date, timeZone)),
  );
}

function getUnionDurationMin(intervals: Interval[]): number {
  return sumBy(mergeIntervals(intervals), getDurationMin);
}

/** Working hours before `firstRecordDate` are excluded, because the app was not in use yet. */
export async function getWorkload(
  context: PeriodContext,
  firstRecordDate: PlainDate,
): Promise<Workload> {
  const { start_at, end_at, status } = appointments;
  const bookings = await context.db
    .select({ start_at, end_at, status })
    .from(appointments)
    .where(matchFigure('bookedTime', context.interval));
  const workingIntervals = await listWorkingIntervals(context, firstRecordDate);
  const workingMin = getUnionDurationMin(workingIntervals);
  const workingOrBookedMin = getUnionDurationMin([...workingIntervals, ...bookings]);
  return {
    workingMin,
    // Inclusion-exclusion gives the length of the intersection.
    bookedMin: workingMin + getUnionDurationMin(bookings) - workingOrBookedMin,
    visitCount: bookings.filter((booking) => booking.status === 'completed').length,
    noShowCount: bookings.filter((booking) => booking.status === 'no_show').length,
  };
}
