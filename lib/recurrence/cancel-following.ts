import { findRow } from '@/lib/db/find-row';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import type { Writer } from '@/lib/sync/writer';

import { listFollowingAppointments } from './queries';

/** Cancels `appointment` and the open ones that follow it, and returns their previous rows. */
export async function cancelWithFollowing(
  writer: Writer,
  appointment: Appointment,
): Promise<Appointment[]> {
  const rows = [appointment, ...(await listFollowingAppointments(writer.db, appointment))];
  for (const { id } of rows) await writer.updateRow(appointments, id, { status: 'cancelled' });
  return rows;
}

/** Skips an appointment that has since been deleted, given another status or charged a fee. */
export async function undoCancellation(writer: Writer, previousRows: Appointment[]): Promise<void> {
  for (const { id, status } of previousRows) {
    const row = await findRow(writer.db, appointments, id);
    if (row?.status === 'cancelled' && row.fee_minor === 0) {
      await writer.updateRow(appointments, id, { status });
    }
  }
}
