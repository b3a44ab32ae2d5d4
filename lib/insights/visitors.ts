import { and, between, inArray, isNull, lt, type SQL } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { type Client, clients, visitDates } from '@/lib/db/schema/clients';
import type { Period } from '@/lib/finance/period';

export type VisitorFigure = 'newClients' | 'returningClients';

const { client_id, date, previous_date } = visitDates;

/** Matches one row for each client that `figure` counts: their first visit in the period. */
function matchVisitors(figure: VisitorFigure, { startDate, endDate }: Period): SQL | undefined {
  return and(
    between(date, startDate, endDate),
    figure === 'newClients' ? isNull(previous_date) : lt(previous_date, startDate),
  );
}

export async function countVisitors(
  db: Db,
  period: Period,
): Promise<Record<VisitorFigure, number>> {
  return {
    newClients: await db.$count(visitDates, matchVisitors('newClients', period)),
    returningClients: await db.$count(visitDates, matchVisitors('returningClients', period)),
  };
}

export function listVisitors(
  db: Db,
  figure: VisitorFigure,
  period: Period,
  limit: number,
): Promise<Client[]> {
  const visitorIds = db.select({ client_id }).from(visitDates).where(matchVisitors(figure, period));
  return db
    .select()
    .from(clients)
    .where(inArray(clients.id, visitorIds))
    .orderBy(clients.normalized_name, clients.id)
    .limit(limit);
}
