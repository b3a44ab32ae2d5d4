import { eq } from 'drizzle-orm';
import { invariant } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type Appointment, appointments, type SeriesFrequency } from '@/lib/db/schema/appointments';
import { addMonths, countMonthsBetween, getWeekday, type PlainDate } from '@/lib/time/plain-date';
import { toWallClock } from '@/lib/time/zoned-time';

type RuleMatcher = (anchor: PlainDate, date: PlainDate) => boolean;

const matchesWeeklyRule: RuleMatcher = (anchor, date) => getWeekday(date) === getWeekday(anchor);
const matchesMonthlyRule: RuleMatcher = (anchor, date) =>
  date === addMonths(anchor, countMonthsBetween(anchor, date));

/** Counts the `dates` that a rule generates, taking the best of them as its anchor. */
function countMatchingDates(dates: PlainDate[], matchesRule: RuleMatcher): number {
  const counts = dates.map((anchor) => dates.filter((date) => matchesRule(anchor, date)).length);
  return Math.max(...counts);
}

/**
 * Version 1.0 stored no frequency. A series that it booked has the frequency that matches more of
 * its dates, including the past and the cancelled ones.
 */
export async function getSeriesFrequency(
  db: Db,
  { id, series_id, series_frequency }: Appointment,
  timeZone: string,
): Promise<SeriesFrequency> {
  invariant(series_id, `Appointment ${id} has no series_id`);
  if (series_frequency) return series_frequency;
  const rows = await db
    .select({ start_at: appointments.start_at })
    .from(appointments)
    .where(eq(appointments.series_id, series_id));
  const dates = rows.map((row) => toWallClock(row.start_at, timeZone).date);
  const monthlyCount = countMatchingDates(dates, matchesMonthlyRule);
  return monthlyCount > countMatchingDates(dates, matchesWeeklyRule) ? 'monthly' : 'weekly';
}
