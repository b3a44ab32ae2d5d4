import { and, countDistinct, eq, gte, notInArray, sql } from 'drizzle-orm';
import { median, sortBy, zip } from 'es-toolkit';

import { IS_OPEN } from '@/lib/appointments/queries';
import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { ledgerEntries } from '@/lib/db/schema/balances';
import { type Client, clients } from '@/lib/db/schema/clients';
import { countDaysBetween, type PlainDate } from '@/lib/time/plain-date';
import { toInstant } from '@/lib/time/zoned-time';

import { IS_VISIT_ENTRY } from './visitors';

const MIN_VISIT_COUNT = 3;
const DUE_INTERVAL_FACTOR = 1.25;

export interface DueClient extends Pick<Client, 'id' | 'name'> {
  daysSinceVisit: number;
  medianIntervalDays: number;
}

function getOverdueDays({ daysSinceVisit, medianIntervalDays }: DueClient): number {
  return daysSinceVisit - DUE_INTERVAL_FACTOR * medianIntervalDays;
}

function getMedianIntervalDays(sortedDates: PlainDate[]): number {
  const datePairs = zip(sortedDates.slice(0, -1), sortedDates.slice(1));
  return median(datePairs.map(([date, nextDate]) => countDaysBetween(date, nextDate)));
}

/** Lists the most recently due first. Several appointments on one date are one visit. */
export async function listDueClients(
  db: Db,
  today: PlainDate,
  timeZone: string,
): Promise<DueClient[]> {
  const bookedClientIds = db
    .select({ id: appointments.client_id })
    .from(appointments)
    .where(and(IS_OPEN, gte(appointments.start_at, toInstant(today, '00:00', timeZone))));
  const candidates = await db
    .select({
      id: clients.id,
      name: clients.name,
      visitDates: sql<string>`group_concat(distinct ${ledgerEntries.date})`,
    })
    .from(clients)
    .innerJoin(ledgerEntries, and(eq(ledgerEntries.client_id, clients.id), IS_VISIT_ENTRY))
    .where(and(eq(clients.archived, false), notInArray(clients.id, bookedClientIds)))
    .groupBy(clients.id)
    .having(gte(countDistinct(ledgerEntries.date), MIN_VISIT_COUNT));

  const dueClients = candidates
    .map(({ visitDates, ...client }) => {
      const sortedDates = visitDates.split(',').sort();
      return {
        ...client,
        daysSinceVisit: countDaysBetween(sortedDates.at(-1) ?? today, today),
        medianIntervalDays: getMedianIntervalDays(sortedDates),
      };
    })
    .filter((client) => getOverdueDays(client) >= 0);
  return sortBy(dueClients, [getOverdueDays, 'name']);
}
