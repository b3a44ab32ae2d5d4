import { findRow } from '@/lib/db/find-row';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { services } from '@/lib/db/schema/services';
import { isAnyOf } from '@/lib/db/sql';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import { checkDocumentLimit } from '@/lib/subscription/document-usage';
import type { Writer } from '@/lib/sync/writer';

import { findOverlappingAppointments } from './queries';

export type AppointmentInput = Pick<
  Appointment,
  | 'client_id'
  | 'schedule_id'
  | 'start_at'
  | 'end_at'
  | 'service_ids'
  | 'price_minor'
  | 'currency'
  | 'note'
>;

interface SaveOptions {
  appointmentId?: string;
  allowsOverlap?: boolean;
}

export class OverlapError extends UserFacingError {}

async function checkOverlap(writer: Writer, input: AppointmentInput, id?: string): Promise<void> {
  const overlapping = await findOverlappingAppointments(writer.db, input, id);
  const conflict = overlapping.find((other) => other.schedule_id === input.schedule_id);
  if (conflict)
    throw new OverlapError(t('appointments.overlapError', { name: conflict.clientName }));
}

/** A service that is already on the appointment keeps the price at which it was booked. */
async function getServicePrices(
  writer: Writer,
  serviceIds: string[],
  bookedPrices: Record<string, number> = {},
): Promise<Record<string, number>> {
  const rows = await writer.db.select().from(services).where(isAnyOf(services.id, serviceIds));
  return Object.fromEntries(rows.map((row) => [row.id, bookedPrices[row.id] ?? row.price_minor]));
}

export async function saveAppointment(
  writer: Writer,
  input: AppointmentInput,
  { appointmentId, allowsOverlap = false }: SaveOptions = {},
): Promise<Appointment> {
  const previous = appointmentId ? await findRow(writer.db, appointments, appointmentId) : null;
  const keepsSlot =
    previous?.start_at === input.start_at &&
    previous.end_at === input.end_at &&
    previous.schedule_id === input.schedule_id;
  if (!appointmentId) await checkDocumentLimit(writer);
  if (!allowsOverlap && !keepsSlot) await checkOverlap(writer, input, appointmentId);

  const prices = await getServicePrices(writer, input.service_ids, previous?.service_prices_minor);
  const values = { ...input, service_prices_minor: prices };
  return appointmentId
    ? writer.updateRow(appointments, appointmentId, values)
    : writer.insertRow(appointments, values);
}
