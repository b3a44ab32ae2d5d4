import { and, between, count, eq, inArray, lt, not, type SQL, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { ledgerEntries } from '@/lib/db/schema/balances';
import { type Client, clients } from '@/lib/db/schema/clients';
import type { Period } from '@/lib/finance/period';

export type VisitorFigure = 'newClients' | 'returningClients';

const { client_id, date, kind } = ledgerEntries;

/** Every completed appointment has one ledger entry, dated in the business's time zone. */
export const IS_VISIT_ENTRY = eq(kind, 'appointment');

function matchVisitors(db: Db, { startDate, endDate }: Period): SQL {
  const visitorIds = db
    .select({ client_id })
    .from(ledgerEntries)
    .where(and(between(date, startDate, endDate), IS_VISIT_ENTRY));
  return inArray(clients.id, visitorIds);
}

function matchEarlierVisitors({ startDate }: Period): SQL {
  const earlierVisit = and(eq(client_id, clients.id), lt(date, startDate), IS_VISIT_ENTRY);
  return sql`exists (select 1 from ${ledgerEntries} where ${earlierVisit})`;
}

export async function countVisitors(
  db: Db,
  period: Period,
): Promise<Record<VisitorFigure, number>> {
  const row = await db
    .select({
      totalCount: count(),
      returningCount: sql<number>`count(*) filter (where ${matchEarlierVisitors(period)})`,
    })
    .from(clients)
    .where(matchVisitors(db, period))
    .get();
  const { totalCount = 0, returningCount = 0 } = row ?? {};
  return { newClients: totalCount - returningCount, returningClients: returningCount };
}

export function listVisitors(
  db: Db,
  figure: VisitorFigure,
  period: Period,
  limit: number,
): Promise<Client[]> {
  const isReturning = matchEarlierVisitors(period);
  return db
    .select()
    .from(clients)
    .where(and(matchVisitors(db, period), figure === 'newClients' ? not(isReturning) : isReturning))
    .orderBy(clients.normalized_name, clients.id)
    .limit(limit);
}
