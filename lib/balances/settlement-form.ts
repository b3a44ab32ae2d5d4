import { z } from 'zod';

import { dateField } from '@/lib/finance/date-field';
import { noteField } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';

import { createPaymentSchema, type PaymentForm, type PaymentTerms } from './payment-form';
import type { SettlementInput } from './save-settlement';

export type SettlementDirection = 'payment' | 'refund';

export interface SettlementFormValues extends PaymentForm {
  direction: SettlementDirection;
  client_id: string;
  currency: string;
  date: string;
  note: string;
}

export const DIRECTION_SIGNS = { payment: 1, refund: -1 };

/** A settlement pays no particular charge, so its total is 0. */
export function buildSettlementTerms(currency: string): PaymentTerms {
  return { currency, totalMinor: 0, priorBalanceMinor: 0 };
}

export function createSettlementSchema(
  values: SettlementFormValues,
  locale: string,
): z.ZodType<SettlementInput, SettlementFormValues> {
  return z
    .object({
      direction: z.enum(['payment', 'refund']),
      client_id: z.string(),
      currency: z.string(),
      date: dateField,
      note: noteField,
      payment: createPaymentSchema(values.payment, buildSettlementTerms(values.currency), locale),
    })
    .transform(({ direction, payment, ...settlement }, context) => {
      if (!payment) {
        const message = t('validation.amount.notPositive');
        context.addIssue({ code: 'custom', path: ['payment', 'amount'], message });
        return z.NEVER;
      }
      return {
        ...settlement,
        account_id: payment.account_id,
        amount_minor: DIRECTION_SIGNS[direction] * payment.amount_minor,
        account_amount_minor: DIRECTION_SIGNS[direction] * payment.account_amount_minor,
      };
    });
}
