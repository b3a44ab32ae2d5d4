import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { transactions } from '@/lib/db/schema/finance';
import type { UsedMaterial } from '@/lib/db/schema/stock';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { Writer } from '@/lib/sync/writer';
import type { PlainDate } from '@/lib/time/plain-date';

import { getAppointmentCharge } from './appointment-postings';
import { listLinkedTransactions, type Payment, removePayment, savePayment } from './payments';

export interface CheckoutInput {
  /** Without it, the booked price stays. */
  price_minor?: number;
  materials: UsedMaterial[];
  payment: Payment | null;
}

export interface FeeInput {
  fee_minor: number;
  payment: Payment | null;
}

async function saveAppointmentPayment(
  writer: Writer,
  appointment: Appointment,
  payment: Payment | null,
  date: PlainDate,
): Promise<void> {
  const { id, client_id, currency } = appointment;
  const charge = { link: { appointment_id: id }, chargeMinor: getAppointmentCharge(appointment) };
  await savePayment(
    writer,
    { ...charge, type: 'settlement', defaultCategory: 'services', client_id, currency, date },
    payment,
  );
}

/** Completes the appointment, or corrects the checkout of a completed one. */
export async function checkOutAppointment(
  writer: Writer,
  appointmentId: string,
  { price_minor, materials, payment }: CheckoutInput,
  paymentDate: PlainDate,
): Promise<void> {
  const changes = { status: 'completed', price_minor, materials } as const;
  const appointment = await writer.updateRow(appointments, appointmentId, changes);
  await saveAppointmentPayment(writer, appointment, payment, paymentDate);
}

/** Restores what `appointment` had before checkout, and deletes its payment. */
export async function undoCheckout(writer: Writer, appointment: Appointment): Promise<void> {
  const { id, status, price_minor, materials } = appointment;
  await writer.updateRow(appointments, id, { status, price_minor, materials });
  await removePayment(writer, { appointment_id: id }, false);
}

/** Sets the fee of a no-show or a cancelled appointment. */
export async function chargeAppointmentFee(
  writer: Writer,
  appointmentId: string,
  { fee_minor, payment }: FeeInput,
  paymentDate: PlainDate,
): Promise<void> {
  const appointment = await writer.updateRow(appointments, appointmentId, { fee_minor });
  await saveAppointmentPayment(writer, appointment, payment, paymentDate);
}

export async function waiveAppointmentFee(
  writer: Writer,
  appointmentId: string,
  keepsPaymentAsCredit: boolean,
): Promise<void> {
  await writer.updateRow(appointments, appointmentId, { fee_minor: 0 });
  await removePayment(writer, { appointment_id: appointmentId }, keepsPaymentAsCredit);
}

/** Moves the appointment's payment to its client, after an edit that changed the client. */
export async function reassignAppointmentPayment(
  writer: Writer,
  appointmentId: string,
  clientId: string,
): Promise<void> {
  for (const { id } of await listLinkedTransactions(writer.db, { appointment_id: appointmentId })) {
    await writer.updateRow(transactions, id, { client_id: clientId });
  }
}

/** Throws if the appointment has a payment, which would become credit beside a new debt. */
export async function checkCurrencyChange(
  writer: Writer,
  { id, currency }: Appointment,
): Promise<void> {
  const linkedRows = await listLinkedTransactions(writer.db, { appointment_id: id });
  if (linkedRows.length > 0)
    throw new UserFacingError(t('balances.checkout.currencyFixed', { currency }));
}
