import { omit } from 'es-toolkit';

import { checkCurrencyChange, reassignAppointmentPayment } from '@/lib/balances/checkout';
import { findRow } from '@/lib/db/find-row';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import { checkDocumentLimit } from '@/lib/subscription/document-usage';
import type { Writer } from '@/lib/sync/writer';

import { findConflict, listOverlappedBookingIds, type Slot } from './conflicts';
import { isOpenStatus } from './status';

export type AppointmentInput = Slot &
  Pick<
    Appointment,
    'client_id' | 'service_ids' | 'service_prices_minor' | 'price_minor' | 'currency' | 'note'
  >;

interface SaveOptions {
  appointmentId?: string;
  allowsOverlap?: boolean;
}

export function isSameSlot(first: Slot, second: Slot): boolean {
  return (
    first.start_at === second.start_at &&
    first.end_at === second.end_at &&
    first.schedule_id === second.schedule_id
  );
}

function occupiesNewSlot(previous: Appointment | null, slot: Slot): boolean {
  return !previous || (isOpenStatus(previous.status) && !isSameSlot(previous, slot));
}

export async function saveAppointment(
  writer: Writer,
  input: AppointmentInput,
  { appointmentId, allowsOverlap = false }: SaveOptions = {},
): Promise<Appointment> {
  if (!appointmentId) await checkDocumentLimit(writer);
  const previous = appointmentId ? await findRow(writer.db, appointments, appointmentId) : null;
  if (!allowsOverlap && occupiesNewSlot(previous, input)) {
    const conflict = await findConflict(writer.db, input, appointmentId);
    if (conflict) {
      throw new UserFacingError(t('appointments.overlapError', { name: conflict.clientName }));
    }
  }
  if (previous && previous.currency !== input.currency) await checkCurrencyChange(writer, previous);
  if (previous && previous.client_id !== input.client_id) {
    await reassignAppointmentPayment(writer, previous.id, input.client_id);
  }
  const known_overlap_ids = await listOverlappedBookingIds(writer.db, input, appointmentId);
  const values = { ...input, known_overlap_ids };
  if (previous?.start_at === input.start_at && previous.end_at === input.end_at) {
    // An unwritten time is not pushed, so this edit cannot undo a client's reschedule.
    return writer.updateRow(appointments, previous.id, omit(values, ['start_at', 'end_at']));
  }
  return writer.saveRow(appointments, appointmentId, values);
}
