import { and, asc, desc, eq, getTableColumns, gt, lt, ne, or, type SQL } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { type Service, services } from '@/lib/db/schema/services';
import { t } from '@/lib/i18n';
import { addMinutes, type Interval } from '@/lib/time/instant';
import { getBoundingInterval } from '@/lib/time/intervals';

import { isOpenStatus } from './status';

/** The bound lets a range query use the index on start_at alone. */
export const MAX_APPOINTMENT_DURATION_MIN = 24 * 60;

export interface AppointmentSummary extends Appointment {
  clientName: string;
  services: Service[];
}

export const APPOINTMENT_SUMMARY_TABLES = [appointments, clients, services];

/** Has the form of the condition of the partial index appointments_open, which serves it. */
export const IS_OPEN = or(
  eq(appointments.status, 'booked'),
  eq(appointments.status, 'pending_online'),
);

interface SummaryQuery {
  filter: SQL | undefined;
  /** By start_at. */
  order?: 'asc' | 'desc';
  limit?: number;
}

export function matchInterval(interval: Interval): SQL | undefined {
  return and(
    gt(appointments.start_at, addMinutes(interval.start_at, -MAX_APPOINTMENT_DURATION_MIN)),
    lt(appointments.start_at, interval.end_at),
    gt(appointments.end_at, interval.start_at),
  );
}

export async function listAppointmentSummaries(
  db: Db,
  { filter, order = 'asc', limit }: SummaryQuery,
): Promise<AppointmentSummary[]> {
  const statement = db
    .select({ ...getTableColumns(appointments), clientName: clients.name })
    .from(appointments)
    .leftJoin(clients, eq(clients.id, appointments.client_id))
    .where(filter)
    .orderBy(order === 'asc' ? asc(appointments.start_at) : desc(appointments.start_at));
  const [rows, serviceRows] = await Promise.all([
    limit === undefined ? statement : statement.limit(limit),
    db.select().from(services),
  ]);
  const servicesById = keyBy(serviceRows, (service) => service.id);
  return rows.map((row) => ({
    ...row,
    clientName: row.clientName ?? t('clients.deletedClient'),
    services: row.service_ids.flatMap((id) => servicesById[id] ?? []),
  }));
}

export async function findAppointmentSummary(
  db: Db,
  id: string,
): Promise<AppointmentSummary | null> {
  const [summary] = await listAppointmentSummaries(db, { filter: eq(appointments.id, id) });
  return summary ?? null;
}

/** Finds the client's latest appointment that is not cancelled. */
export async function findLatestAppointment(
  db: Db,
  clientId: string,
): Promise<AppointmentSummary | null> {
  const filter = and(eq(appointments.client_id, clientId), ne(appointments.status, 'cancelled'));
  const [summary] = await listAppointmentSummaries(db, { filter, order: 'desc', limit: 1 });
  return summary ?? null;
}

/** Lists the appointments of any status that intersect `interval`. */
export function listAppointments(db: Db, interval: Interval): Promise<AppointmentSummary[]> {
  return listAppointmentSummaries(db, { filter: matchInterval(interval) });
}

/** Finds the open appointments of every schedule that intersect any of `intervals`. */
export async function findOverlappingAppointments(
  db: Db,
  intervals: Interval[],
  excludedIds: (string | undefined)[] = [],
): Promise<AppointmentSummary[]> {
  const bounds = getBoundingInterval(intervals);
  if (!bounds) return [];
  // Without the bounds, SQLite scans the whole table for more than a few intervals.
  const filter = and(matchInterval(bounds), or(...intervals.map(matchInterval)));
  const summaries = await listAppointmentSummaries(db, { filter });
  return summaries.filter(({ id, status }) => isOpenStatus(status) && !excludedIds.includes(id));
}
