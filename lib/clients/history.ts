import { and, eq, gt, lte } from 'drizzle-orm';

import { type AppointmentSummary, listAppointmentSummaries } from '@/lib/appointments/queries';
import type { Db } from '@/lib/db/database';
import { hasRow } from '@/lib/db/has-row';
import { appointments } from '@/lib/db/schema/appointments';
import { transactions } from '@/lib/db/schema/finance';
import { documents } from '@/lib/db/schema/stock';
import type { Instant } from '@/lib/time/instant';

export interface ClientAppointment extends AppointmentSummary {
  group: 'upcoming' | 'past';
}

/** Lists the appointments that have not ended, soonest first, then past ones, latest first. */
export async function listClientAppointments(
  db: Db,
  clientId: string,
  now: Instant,
  limit: number,
): Promise<ClientAppointment[]> {
  const isOfClient = eq(appointments.client_id, clientId);
  const upcoming = await listAppointmentSummaries(db, {
    filter: and(isOfClient, gt(appointments.end_at, now)),
    limit,
  });
  const past = await listAppointmentSummaries(db, {
    filter: and(isOfClient, lte(appointments.end_at, now)),
    order: 'desc',
    limit: limit - upcoming.length,
  });
  return [
    ...upcoming.map((summary) => ({ ...summary, group: 'upcoming' as const })),
    ...past.map((summary) => ({ ...summary, group: 'past' as const })),
  ];
}

/** The server refuses to delete a client with a row in the same tables. */
export async function hasClientHistory(db: Db, clientId: string): Promise<boolean> {
  for (const table of [appointments, documents, transactions]) {
    if (await hasRow(db, table, eq(table.client_id, clientId))) return true;
  }
  return false;
}
