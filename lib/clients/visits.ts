import { and, count, eq, getTableColumns, gte, inArray, min } from 'drizzle-orm';
import { keyBy, sumBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import {
  type Appointment,
  appointments,
  type AppointmentStatus,
} from '@/lib/db/schema/appointments';
import { isAnyOf } from '@/lib/db/sql';
import type { Instant } from '@/lib/time/instant';

interface AppointmentCounts {
  totalCount: number;
  visitCount: number;
  noShowCount: number;
}

/** A visit is a completed appointment. */
export async function countClientAppointments(
  db: Db,
  clientId: string,
): Promise<AppointmentCounts> {
  const rows = await db
    .select({ status: appointments.status, count: count() })
    .from(appointments)
    .where(eq(appointments.client_id, clientId))
    .groupBy(appointments.status);
  const getCount = (status: AppointmentStatus): number =>
    rows.find((row) => row.status === status)?.count ?? 0;
  return {
    totalCount: sumBy(rows, (row) => row.count),
    visitCount: getCount('completed'),
    noShowCount: getCount('no_show'),
  };
}

/** Returns each client's earliest booked or pending appointment from `now`, by client id. */
export async function findNextAppointments(
  db: Db,
  clientIds: string[],
  now: Instant,
): Promise<Record<string, Appointment>> {
  // With min(), SQLite takes the other columns from the row that holds the minimum.
  const rows = await db
    .select({ ...getTableColumns(appointments), earliestStart: min(appointments.start_at) })
    .from(appointments)
    .where(
      and(
        isAnyOf(appointments.client_id, clientIds),
        gte(appointments.start_at, now),
        inArray(appointments.status, ['booked', 'pending_online']),
      ),
    )
    .groupBy(appointments.client_id);
  return keyBy(rows, (row) => row.client_id);
}
