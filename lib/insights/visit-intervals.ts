import { and, max, sql } from 'drizzle-orm';
import { median, zipWith } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { insertDerivedRows } from '@/lib/db/insert-derived-rows';
import { ledgerEntries } from '@/lib/db/schema/balances';
import { visitIntervals } from '@/lib/db/schema/clients';
import { isAnyOf } from '@/lib/db/sql';
import { countDaysBetween, type PlainDate } from '@/lib/time/plain-date';

import { IS_VISIT_ENTRY } from './visitors';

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

function getMedianIntervalDays(dates: PlainDate[]): number {
  const sortedDates = [...dates].sort();
  return median(zipWith(sortedDates.slice(0, -1), sortedDates.slice(1), countDaysBetween));
}

/** Several appointments on one date are one visit. */
export async function refreshVisitIntervals(db: Db, clientIds: string[]): Promise<void> {
  const { client_id, date } = ledgerEntries;
  const histories = await db
    .select({
      client_id,
      last_visit_date: sql<PlainDate>`${max(date)}`,
      dates: sql`json_group_array(distinct ${date})`.mapWith((json: string): PlainDate[] =>
        JSON.parse(json),
      ),
    })
    .from(ledgerEntries)
    .where(and(isAnyOf(client_id, clientIds), IS_VISIT_ENTRY))
    .groupBy(client_id);
  const rows = histories
    .filter(({ dates }) => dates.length >= MIN_VISIT_COUNT)
    .map(({ dates, ...row }) => {
      const median_interval_days = getMedianIntervalDays(dates);
      const due_epoch_day = getDueEpochDay(row.last_visit_date, median_interval_days);
      return { ...row, median_interval_days, due_epoch_day };
    });

  await db.delete(visitIntervals).where(isAnyOf(visitIntervals.client_id, clientIds));
  await insertDerivedRows(db, visitIntervals, rows);
}
