import { and, count, gte, isNotNull, max, sql } from 'drizzle-orm';
import { median } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { insertDerivedRows } from '@/lib/db/insert-derived-rows';
import { visitDates, visitIntervals } from '@/lib/db/schema/clients';
import { isAnyOf } from '@/lib/db/sql';
import { countDaysBetween, type PlainDate } from '@/lib/time/plain-date';

const EPOCH_DATE = '1970-01-01';
// Both values are part of the stored rows, so changing one needs a migration.
const MIN_VISIT_COUNT = 3;
const DUE_INTERVAL_FACTOR = 1.25;

export function toEpochDay(date: PlainDate): number {
  return countDaysBetween(EPOCH_DATE, date);
}

export function getDueEpochDay(visitDate: PlainDate, medianIntervalDays: number): number {
  return toEpochDay(visitDate) + DUE_INTERVAL_FACTOR * medianIntervalDays;
}

/** Reads `visit_dates`, so those rows must be refreshed first. */
export async function refreshVisitIntervals(db: Db, clientIds: string[]): Promise<void> {
  const { client_id, date, previous_date } = visitDates;
  const histories = await db
    .select({
      client_id,
      last_visit_date: sql<PlainDate>`${max(date)}`,
      intervalsDays:
        sql`json_group_array(julianday(${date}) - julianday(${previous_date}))`.mapWith(
          (json: string): number[] => JSON.parse(json),
        ),
    })
    .from(visitDates)
    .where(and(isAnyOf(client_id, clientIds), isNotNull(previous_date)))
    .groupBy(client_id)
    .having(gte(count(), MIN_VISIT_COUNT - 1));
  const rows = histories.map(({ intervalsDays, ...row }) => {
    const median_interval_days = median(intervalsDays);
    const due_epoch_day = getDueEpochDay(row.last_visit_date, median_interval_days);
    return { ...row, median_interval_days, due_epoch_day };
  });

  await db.delete(visitIntervals).where(isAnyOf(visitIntervals.client_id, clientIds));
  await insertDerivedRows(db, visitIntervals, rows);
}
