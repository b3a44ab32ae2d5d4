import { and, eq, gte, lt, notInArray, sql } from 'drizzle-orm';
import { median, sortBy, zipWith } from 'es-toolkit';

import { IS_OPEN } from '@/lib/appointments/queries';
import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { ledgerEntries } from '@/lib/db/schema/balances';
import { type Client, clients } from '@/lib/db/schema/clients';
import type { Instant } from '@/lib/time/instant';
import { countDaysBetween, type PlainDate } from '@/lib/time/plain-date';
import { toInstant, toWallClock } from '@/lib/time/zoned-time';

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

function summarizeVisits(visitAgesDays: number[]): Omit<DueClient, 'id' | 'name'> {
  const ages = [...visitAgesDays].sort((first, second) => first - second);
  const intervals = zipWith(ages.slice(1), ages.slice(0, -1), (older, newer) => older - newer);
  return { daysSinceVisit: ages[0] ?? 0, medianIntervalDays: median(intervals) };
}

/** Maps client ids to the latest start before `end` of their appointments that are still booked. */
async function loadLastBookedStarts(db: Db, end: Instant): Promise<Map<string, Instant>> {
  const { client_id, start_at, status } = appointments;
  const rows = await db
    .select({ client_id, start_at })
    .from(appointments)
    .where(and(eq(status, 'booked'), lt(start_at, end)))
    .orderBy(start_at);
  return new Map(rows.map((row) => [row.client_id, row.start_at]));
}

/**
 * Lists the most recently due first. Several appointments on one date are one visit. A past
 * appointment that is still booked delays a client as a visit would, since it probably took place.
 */
export async function listDueClients(
  db: Db,
  today: PlainDate,
  timeZone: string,
): Promise<DueClient[]> {
  const todayStart = toInstant(today, '00:00', timeZone);
  const bookedClientIds = db
    .select({ id: appointments.client_id })
    .from(appointments)
    .where(and(IS_OPEN, gte(appointments.start_at, todayStart)));
  const { client_id, date } = ledgerEntries;
  const ageDays = sql`cast(julianday(${today}) - julianday(${date}) as integer)`;
  const visits = db
    .select({
      client_id,
      agesDays: sql`json_group_array(distinct ${ageDays})`
        .mapWith((json: string): number[] => JSON.parse(json))
        .as('ages_days'),
    })
    .from(ledgerEntries)
    .where(IS_VISIT_ENTRY)
    .groupBy(client_id)
    .as('visits');
  const candidates = await db
    .select({ id: clients.id, name: clients.name, visitAgesDays: visits.agesDays })
    .from(visits)
    // A cross join makes `visits` the outer loop, so SQLite reads its index once, in order.
    .crossJoin(clients)
    .where(
      and(
        eq(clients.id, visits.client_id),
        eq(clients.archived, false),
        notInArray(clients.id, bookedClientIds),
      ),
    );
  const lastBookedStarts = await loadLastBookedStarts(db, todayStart);

  function hasRecentBooking(client: DueClient): boolean {
    const start = lastBookedStarts.get(client.id);
    if (!start) return false;
    const daysSinceVisit = countDaysBetween(toWallClock(start, timeZone).date, today);
    return getOverdueDays({ ...client, daysSinceVisit }) < 0;
  }

  const dueClients = candidates
    .filter(({ visitAgesDays }) => visitAgesDays.length >= MIN_VISIT_COUNT)
    .map(({ id, name, visitAgesDays }) => ({ id, name, ...summarizeVisits(visitAgesDays) }))
    .filter((client) => getOverdueDays(client) >= 0 && !hasRecentBooking(client));
  return sortBy(dueClients, [getOverdueDays, 'name']);
}
