import { z } from 'zod';

import type { Appointment } from '@/lib/db/schema/appointments';
import { createAmountField } from '@/lib/forms/fields';
import { createMaterialsSchema, type MaterialsForm } from '@/lib/stock/materials-form';

import { getAppointmentCharge } from './appointment-postings';
import { findBalance } from './balances';
import type { CheckoutInput, FeeInput } from './checkout';
import type { PaymentContext } from './payment-context';
import {
  buildBalanceTerms,
  createPaymentSchema,
  type PaymentForm,
  type PaymentTerms,
} from './payment-form';

export type CheckoutFormValues = PaymentForm & MaterialsForm;
export type FeeFormValues = PaymentForm & { fee: string };

/** Returns the terms for a charge of `totalMinor`, which replaces the appointment's current one. */
export function buildAppointmentTerms(
  appointment: Appointment,
  totalMinor: number,
  { balancesByClient, linkedPayment }: PaymentContext,
): PaymentTerms {
  const { client_id, currency } = appointment;
  const balanceMinor = findBalance(balancesByClient, client_id, currency);
  const chargeMinor = getAppointmentCharge(appointment);
  return { currency, totalMinor, ...buildBalanceTerms(balanceMinor, chargeMinor, linkedPayment) };
}

export function createCheckoutSchema(
  values: CheckoutFormValues,
  terms: PaymentTerms,
  locale: string,
): z.ZodType<CheckoutInput, CheckoutFormValues> {
  return z.object({
    materials: createMaterialsSchema(locale),
    payment: createPaymentSchema(values.payment, terms, locale),
  });
}

export function createFeeSchema(
  values: FeeFormValues,
  terms: PaymentTerms,
  locale: string,
): z.ZodType<FeeInput, FeeFormValues> {
  return z
    .object({
      fee: createAmountField(terms.currency, locale, 'positive'),
      payment: createPaymentSchema(values.payment, terms, locale),
    })
    .transform(({ fee, payment }) => ({ fee_minor: fee, payment }));
}
