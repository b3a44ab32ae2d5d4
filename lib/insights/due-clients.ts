import { and, desc, eq, gte, lt, lte, max, not, notInArray, sql } from 'drizzle-orm';

import { IS_OPEN } from '@/lib/appointments/queries';
import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { type Client, clients, visitIntervals } from '@/lib/db/schema/clients';
import { isAnyOf } from '@/lib/db/sql';
import type { Instant } from '@/lib/time/instant';
import { countDaysBetween, type PlainDate } from '@/lib/time/plain-date';
import { toInstant, toWallClock } from '@/lib/time/zoned-time';

import { getDueEpochDay, toEpochDay } from './visit-intervals';

export interface DueClient extends Pick<Client, 'id' | 'name'> {
  daysSinceVisit: number;
  medianIntervalDays: number;
}

const { client_id, last_visit_date, median_interval_days, due_epoch_day } = visitIntervals;

/** A past appointment that is still booked probably took place, so it delays as a visit would. */
async function listDelayedClientIds(db: Db, today: PlainDate, timeZone: string): Promise<string[]> {
  const { start_at, status } = appointments;
  const rows = await db
    .select({ client_id, median_interval_days, lastStart: sql<Instant>`${max(start_at)}` })
    .from(appointments)
    .innerJoin(visitIntervals, eq(client_id, appointments.client_id))
    .where(and(eq(status, 'booked'), lt(start_at, toInstant(today, '00:00', timeZone))))
    .groupBy(client_id);
  const delayedRows = rows.filter((row) => {
    const { date } = toWallClock(row.lastStart, timeZone);
    return getDueEpochDay(date, row.median_interval_days) > toEpochDay(today);
  });
  return delayedRows.map((row) => row.client_id);
}

/** Lists the first `limit` due clients, the most recently due first. */
export async function listDueClients(
  db: Db,
  today: PlainDate,
  timeZone: string,
  limit: number,
): Promise<DueClient[]> {
  const delayedClientIds = await listDelayedClientIds(db, today, timeZone);
  const bookedClientIds = db
    .select({ id: appointments.client_id })
    .from(appointments)
    .where(and(IS_OPEN, gte(appointments.start_at, toInstant(today, '00:00', timeZone))));
  const rows = await db
    .select({ id: clients.id, name: clients.name, last_visit_date, median_interval_days })
    .from(visitIntervals)
    // A cross join makes `visitIntervals` the outer loop, so SQLite stops after `limit` rows.
    .crossJoin(clients)
    .where(
      and(
        eq(clients.id, client_id),
        lte(due_epoch_day, toEpochDay(today)),
        eq(clients.archived, false),
        notInArray(client_id, bookedClientIds),
        not(isAnyOf(client_id, delayedClientIds)),
      ),
    )
    .orderBy(desc(due_epoch_day), clients.name)
    .limit(limit);
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    daysSinceVisit: countDaysBetween(row.last_visit_date, today),
    medianIntervalDays: row.median_interval_days,
  }));
}
