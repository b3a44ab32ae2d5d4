import { z } from 'zod';

import type { Appointment } from '@/lib/db/schema/appointments';
import { dateField } from '@/lib/finance/date-field';
import { createAmountField } from '@/lib/forms/fields';
import { parseAmount } from '@/lib/money/amount-text';
import { createMaterialsSchema, type MaterialsForm } from '@/lib/stock/materials-form';
import type { PlainDate } from '@/lib/time/plain-date';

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

export interface PaymentDateForm {
  paymentDate: PlainDate;
}

export type CheckoutFormValues = PaymentForm & PaymentDateForm & MaterialsForm & { price: string };
export type FeeFormValues = PaymentForm & PaymentDateForm & { fee: string };

/** Returns the terms for the typed price or fee, which replaces the appointment's current charge. */
export function buildAppointmentTerms(
  appointment: Appointment,
  chargeText: string,
  { balancesByClient, linkedPayment }: PaymentContext,
  locale: string,
): PaymentTerms {
  const { client_id, currency } = appointment;
  const totalMinor = Math.max(parseAmount(chargeText, currency, locale).amountMinor ?? 0, 0);
  const balanceMinor = findBalance(balancesByClient, client_id, currency);
  const chargeMinor = getAppointmentCharge(appointment);
  return { currency, totalMinor, ...buildBalanceTerms(balanceMinor, chargeMinor, linkedPayment) };
}

export function createCheckoutSchema(
  values: CheckoutFormValues,
  terms: PaymentTerms,
  locale: string,
): z.ZodType<CheckoutInput & PaymentDateForm, CheckoutFormValues> {
  return z
    .object({
      price: createAmountField(terms.currency, locale),
      materials: createMaterialsSchema(locale),
      payment: createPaymentSchema(values.payment, terms, locale),
      paymentDate: dateField,
    })
    .transform(({ price, ...input }) => ({ ...input, price_minor: price }));
}

export function createFeeSchema(
  values: FeeFormValues,
  terms: PaymentTerms,
  locale: string,
): z.ZodType<FeeInput & PaymentDateForm, FeeFormValues> {
  return z
    .object({
      fee: createAmountField(terms.currency, locale, 'positive'),
      payment: createPaymentSchema(values.payment, terms, locale),
      paymentDate: dateField,
    })
    .transform(({ fee, ...input }) => ({ ...input, fee_minor: fee }));
}
