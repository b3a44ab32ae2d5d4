import { invariant } from 'es-toolkit';

import { type AppointmentSummary, findAppointmentSummary } from '@/lib/appointments/queries';
import { saveAppointment } from '@/lib/appointments/save-appointment';
import { chargeAppointmentFee, checkOutAppointment } from '@/lib/balances/checkout';
import {
  buildAppointmentTerms,
  createCheckoutSchema,
  createFeeSchema,
} from '@/lib/balances/checkout-form';
import { loadPaymentContext } from '@/lib/balances/payment-context';
import { saveSettlement } from '@/lib/balances/save-settlement';
import {
  buildSettlementTerms,
  createSettlementSchema,
  type SettlementDirection,
} from '@/lib/balances/settlement-form';
import { appointments } from '@/lib/db/schema/appointments';
import type { Service } from '@/lib/db/schema/services';
import { createAmountField } from '@/lib/forms/fields';
import { listCheckoutMaterials } from '@/lib/stock/materials-form';
import type { Store } from '@/lib/sync/store';

import { buildAppointment, updateRow } from '../factories';
import { fillPayment, LOCALE, type PaymentEntry } from './test-business';

interface AppointmentEntry extends PaymentEntry {
  client_id: string;
  service: Service;
}

interface SettlementEntry extends PaymentEntry {
  client_id: string;
  direction?: SettlementDirection;
  /** Defaults to the account's. */
  currency?: string;
}

async function bookAppointment(
  store: Store,
  { client_id, service, date }: AppointmentEntry,
): Promise<AppointmentSummary> {
  const input = buildAppointment({
    client_id,
    start_at: `${date}T10:00:00.000Z`,
    end_at: `${date}T11:00:00.000Z`,
    service_ids: [service.id],
    price_minor: service.price_minor,
    currency: service.currency,
  });
  const { id } = await store.write((writer) => saveAppointment(writer, { ...input, note: '' }));
  const appointment = await findAppointmentSummary(store.db, id);
  invariant(appointment, `appointments has no row with id ${id}`);
  return appointment;
}

/** `materialQty` replaces the quantity of each of the service's materials. */
export async function enterCheckout(
  store: Store,
  entry: AppointmentEntry & { materialQty?: string },
): Promise<void> {
  const appointment = await bookAppointment(store, entry);
  const context = await loadPaymentContext(store.db);
  const terms = buildAppointmentTerms(appointment, appointment.price_minor, context);
  const materials = listCheckoutMaterials(appointment).map((material) => ({
    ...material,
    qty: entry.materialQty ?? material.qty,
  }));
  const values = { materials, payment: fillPayment(terms, entry) };
  const input = createCheckoutSchema(values, terms, LOCALE).parse(values);
  await store.write((writer) => checkOutAppointment(writer, appointment.id, input, entry.date));
}

export async function enterNoShowFee(
  store: Store,
  { fee, ...entry }: AppointmentEntry & { fee: string },
): Promise<void> {
  const { id } = await bookAppointment(store, entry);
  const appointment = await updateRow(store, appointments, id, { status: 'no_show' });
  const feeMinor = createAmountField(appointment.currency, LOCALE).parse(fee);
  const terms = buildAppointmentTerms(appointment, feeMinor, await loadPaymentContext(store.db));
  const values = { fee, payment: fillPayment(terms, entry) };
  const input = createFeeSchema(values, terms, LOCALE).parse(values);
  await store.write((writer) => chargeAppointmentFee(writer, id, input, entry.date));
}

export async function enterSettlement(store: Store, entry: SettlementEntry): Promise<void> {
  const { client_id, date, direction = 'payment', currency = entry.account.currency } = entry;
  const terms = buildSettlementTerms(currency);
  const payment = { ...fillPayment(terms, entry), excess: 'credit' as const };
  const values = { direction, client_id, currency, date, note: '', payment };
  const input = createSettlementSchema(values, LOCALE).parse(values);
  await store.write((writer) => saveSettlement(writer, input));
}
