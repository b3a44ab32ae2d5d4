import { and, eq, getTableColumns, gt, inArray, lt, ne, type SQL } from 'drizzle-orm';
import { keyBy, uniq } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { type Service, services } from '@/lib/db/schema/services';
import { isAnyOf } from '@/lib/db/sql';
import { t } from '@/lib/i18n';
import { addMinutes, type Interval } from '@/lib/time/instant';

/** The bound lets a range query use the index on start_at alone. */
export const MAX_APPOINTMENT_DURATION_MIN = 24 * 60;

export interface AppointmentSummary extends Appointment {
  clientName: string;
  services: Service[];
}

export const APPOINTMENT_SUMMARY_TABLES = [appointments, clients, services];

function matchInterval(interval: Interval): SQL | undefined {
  return and(
    gt(appointments.start_at, addMinutes(interval.start_at, -MAX_APPOINTMENT_DURATION_MIN)),
    lt(appointments.start_at, interval.end_at),
    gt(appointments.end_at, interval.start_at),
  );
}

async function listSummaries(db: Db, filter: SQL | undefined): Promise<AppointmentSummary[]> {
  const rows = await db
    .select({ ...getTableColumns(appointments), clientName: clients.name })
    .from(appointments)
    .leftJoin(clients, eq(clients.id, appointments.client_id))
    .where(filter)
    .orderBy(appointments.start_at);
  const serviceIds = uniq(rows.flatMap((row) => row.service_ids));
  const serviceRows = await db.select().from(services).where(isAnyOf(services.id, serviceIds));
  const servicesById = keyBy(serviceRows, (service) => service.id);
  return rows.map((row) => ({
    ...row,
    clientName: row.clientName ?? t('clients.deletedClient'),
    services: row.service_ids.flatMap((id) => servicesById[id] ?? []),
  }));
}

export function listAppointments(db: Db, interval: Interval): Promise<AppointmentSummary[]> {
  return listSummaries(db, matchInterval(interval));
}

/** Finds the booked and pending appointments of every schedule that intersect `interval`. */
export function findOverlappingAppointments(
  db: Db,
  interval: Interval,
  excludedId?: string,
): Promise<AppointmentSummary[]> {
  return listSummaries(
    db,
    and(
      matchInterval(interval),
      inArray(appointments.status, ['booked', 'pending_online']),
      excludedId ? ne(appointments.id, excludedId) : undefined,
    ),
  );
}
