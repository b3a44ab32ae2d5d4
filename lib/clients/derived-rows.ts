import { and, eq, max, sql, type Table } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { ledgerEntries, type LedgerEntry } from '@/lib/db/schema/balances';
import { clients, staleClients, visitDates } from '@/lib/db/schema/clients';
import { isAnyOf } from '@/lib/db/sql';
import { refreshVisitIntervals } from '@/lib/insights/visit-intervals';

/** Every completed appointment has one ledger entry, dated in the business's time zone. */
const IS_VISIT_ENTRY = eq(ledgerEntries.kind, 'appointment');

export async function refreshLastVisits(db: Db, clientIds: string[]): Promise<void> {
  const lastVisitStart = db
    .select({ start: max(ledgerEntries.occurred_at) })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.client_id, clients.id), IS_VISIT_ENTRY));
  await db
    .update(clients)
    .set({ last_visit_at: sql`${lastVisitStart}` })
    .where(isAnyOf(clients.id, clientIds));
}

/** Several appointments on one date are one visit. */
async function refreshVisitDates(db: Db, clientIds: string[]): Promise<void> {
  await db.delete(visitDates).where(isAnyOf(visitDates.client_id, clientIds));
  await db.run(sql`
    insert into ${visitDates} (client_id, date, previous_date)
    select client_id, date, lag(date) over (partition by client_id order by date)
    from ${ledgerEntries} where ${and(isAnyOf(ledgerEntries.client_id, clientIds), IS_VISIT_ENTRY)}
    group by client_id, date
  `);
}

/** Marks the clients of the stored visits of `sourceIds`, and of the visits that replace them. */
export async function markVisitorsStale(
  db: Db,
  sourceIds: string[],
  newEntries: LedgerEntry[],
): Promise<void> {
  const newVisits = newEntries.filter((entry) => entry.kind === 'appointment');
  await db.run(sql`
    insert or ignore into ${staleClients} (client_id)
    select client_id from ${ledgerEntries}
    where ${and(isAnyOf(ledgerEntries.source_id, sourceIds), IS_VISIT_ENTRY)}
    union all
    select value from json_each(${JSON.stringify(newVisits.map((visit) => visit.client_id))})
  `);
}

/** Reports a change to `appointments`, which every query of visits names among its tables. */
export async function refreshStaleClients(db: Db): Promise<Table[]> {
  const rows = await db.delete(staleClients).returning();
  if (rows.length === 0) return [];
  const clientIds = rows.map((row) => row.client_id);
  await refreshLastVisits(db, clientIds);
  await refreshVisitDates(db, clientIds);
  await refreshVisitIntervals(db, clientIds);
  return [appointments];
}
