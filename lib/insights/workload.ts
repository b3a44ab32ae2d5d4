import { eq, type SQL, sql } from 'drizzle-orm';

import { appointments, type AppointmentStatus } from '@/lib/db/schema/appointments';
import { listOverrides, listSchedules } from '@/lib/schedules/queries';
import { getWorkingIntervals } from '@/lib/schedules/working-hours';
import type { Interval } from '@/lib/time/instant';
import { countDaysBetween, listDates, type PlainDate } from '@/lib/time/plain-date';

import { matchFigure } from './appointment-filters';
import type { PeriodContext } from './context';
import { type EpochRange, getCoveredMin, getOverlapMin, toEpochRange } from './epoch-ranges';

export interface Workload {
  workingMin: number;
  /** The part of `workingMin` that appointments cover. */
  bookedMin: number;
  visitCount: number;
  noShowCount: number;
}

interface Bookings extends Pick<Workload, 'visitCount' | 'noShowCount'> {
  ranges: EpochRange[];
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

function countStatus(status: AppointmentStatus): SQL<number> {
  return sql`count(*) filter (where ${eq(appointments.status, status)})`;
}

/** Reads the ranges as one JSON value, which is much faster to decode than a year of rows. */
async function loadBookings({ db, interval }: PeriodContext): Promise<Bookings> {
  const { start_at, end_at } = appointments;
  const rangeJson = sql`json_array(unixepoch(${start_at}), unixepoch(${end_at}))`;
  const row = await db
    .select({
      ranges: sql`json_group_array(${rangeJson})`.mapWith((json: string): EpochRange[] =>
        JSON.parse(json),
      ),
      visitCount: countStatus('completed'),
      noShowCount: countStatus('no_show'),
    })
    .from(appointments)
    .where(matchFigure('bookedTime', interval))
    .get();
  return row ?? { ranges: [], visitCount: 0, noShowCount: 0 };
}

/** Working hours before `firstRecordDate` are excluded, because the app was not in use yet. */
export async function getWorkload(
  context: PeriodContext,
  firstRecordDate: PlainDate,
): Promise<Workload> {
  const { ranges, visitCount, noShowCount } = await loadBookings(context);
  const workingRanges = (await listWorkingIntervals(context, firstRecordDate)).map(toEpochRange);
  return {
    workingMin: getCoveredMin(workingRanges),
    bookedMin: getOverlapMin(workingRanges, ranges),
    visitCount,
    noShowCount,
  };
}
