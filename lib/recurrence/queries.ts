import { and, eq, gt } from 'drizzle-orm';

import { isOpenStatus } from '@/lib/appointments/status';
import type { Db } from '@/lib/db/database';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';

/** Lists the open appointments of the same series that start after `appointment`, in order. */
export async function listFollowingAppointments(
  db: Db,
  { series_id, start_at }: Appointment,
): Promise<Appointment[]> {
  if (!series_id) return [];
  const rows = await db
    .select()
    .from(appointments)
    .where(and(eq(appointments.series_id, series_id), gt(appointments.start_at, start_at)))
    .orderBy(appointments.start_at);
  return rows.filter((row) => isOpenStatus(row.status));
}
