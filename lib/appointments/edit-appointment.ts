import { removePayment } from '@/lib/balances/payments';
import {
  type Appointment,
  appointments,
  type AppointmentStatus,
} from '@/lib/db/schema/appointments';
import type { Writer } from '@/lib/sync/writer';
import type { Interval } from '@/lib/time/instant';

import { listOverlappedBookingIds } from './conflicts';

/** The caller has confirmed any overlap. */
export async function moveAppointment(
  writer: Writer,
  id: string,
  { start_at, end_at }: Interval,
): Promise<void> {
  const known_overlap_ids = await listOverlappedBookingIds(writer.db, { start_at, end_at }, id);
  await writer.updateRow(appointments, id, { start_at, end_at, known_overlap_ids });
}

/** Also removes the fee and the payment, which belong to the previous status. */
export async function changeAppointmentStatus(
  writer: Writer,
  appointment: Appointment,
  status: AppointmentStatus,
  keepsPaymentAsCredit: boolean,
): Promise<void> {
  const { id } = appointment;
  const known_overlap_ids = await listOverlappedBookingIds(writer.db, appointment, id);
  await writer.updateRow(appointments, id, { status, fee_minor: 0, known_overlap_ids });
  await removePayment(writer, { appointment_id: id }, keepsPaymentAsCredit);
}

export async function deleteAppointment(
  writer: Writer,
  id: string,
  keepsPaymentAsCredit: boolean,
): Promise<void> {
  await removePayment(writer, { appointment_id: id }, keepsPaymentAsCredit);
  await writer.deleteRows(appointments, [id]);
}
