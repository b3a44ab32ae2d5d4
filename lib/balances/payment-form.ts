import { z } from 'zod';

import type { Account } from '@/lib/db/schema/finance';
import { createAmountField } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import { formatAmountInput, parseAmount } from '@/lib/money/amount-text';

import type { Payment } from './payments';

export interface PaymentFormValues {
  timing: 'now' | 'later';
  amount: string;
  /** What the part above the amount due is. */
  excess: 'tip' | 'credit' | null;
  account_id: string;
  account_currency: string;
  /** Read only when `account_currency` differs from the payment's currency. */
  account_amount: string;
}

/** The part that every form with a payment has. */
export interface PaymentForm {
  payment: PaymentFormValues;
}

export interface PaymentTerms {
  currency: string;
  totalMinor: number;
  /** The client's balance without this charge and payment. Null without a client. */
  priorBalanceMinor: number | null;
  /** The credit that a saved payment with a tip used, so that a later balance cannot resize the tip. */
  savedCreditMinor?: number;
  hasSavedPayment?: boolean;
}

interface PaymentDefaults {
  terms: PaymentTerms;
  /** Undefined for a new charge, and null for a saved one that has no payment. */
  savedPayment?: Payment | null;
  account: Account | undefined;
  locale: string;
}

/** Returns the total, less any credit. */
export function getAmountDue({ totalMinor, priorBalanceMinor }: PaymentTerms): number {
  return Math.max(0, totalMinor + Math.min(0, priorBalanceMinor ?? 0));
}

/**
 * Returns the amount that the payment follows as the total changes. It is null for a saved payment
 * of a client in debt: the debt may be a refund of that payment, which would then count twice.
 */
export function getSuggestedAmount(terms: PaymentTerms): number | null {
  const hasPriorDebt = (terms.priorBalanceMinor ?? 0) > 0;
  return terms.hasSavedPayment && hasPriorDebt ? null : getAmountDue(terms);
}

/** Returns the part of `chargeMinor` that `payment` leaves on the client's balance. */
export function getUnpaidAmount(chargeMinor: number, payment: Payment | null): number {
  return payment ? chargeMinor - payment.amount_minor + payment.tip_minor : chargeMinor;
}

/** Returns the terms that follow from `balanceMinor`, which includes the saved charge and payment. */
export function buildBalanceTerms(
  balanceMinor: number,
  savedChargeMinor: number,
  savedPayment: Payment | null,
): Pick<PaymentTerms, 'priorBalanceMinor' | 'savedCreditMinor' | 'hasSavedPayment'> {
  const unpaidMinor = getUnpaidAmount(savedChargeMinor, savedPayment);
  return {
    priorBalanceMinor: balanceMinor - unpaidMinor,
    savedCreditMinor: savedPayment?.tip_minor ? unpaidMinor : undefined,
    hasSavedPayment: savedPayment !== null,
  };
}

/** Returns the part of `paidMinor` above the amount due. */
export function getExcessAmount(paidMinor: number, terms: PaymentTerms): number {
  const { savedCreditMinor } = terms;
  const priorBalanceMinor =
    savedCreditMinor === undefined ? terms.priorBalanceMinor : -savedCreditMinor;
  return Math.max(0, paidMinor - getAmountDue({ ...terms, priorBalanceMinor }));
}

/** Without a client nobody can owe, so the total is paid. Returns null for invalid text. */
export function getPaidAmount(
  values: PaymentFormValues,
  terms: PaymentTerms,
  locale: string,
): number | null {
  if (terms.priorBalanceMinor === null) return terms.totalMinor;
  if (values.timing === 'later') return 0;
  return parseAmount(values.amount, terms.currency, locale).amountMinor;
}

export function getTipAmount(values: PaymentFormValues, excessMinor: number): number {
  return values.excess === 'tip' ? excessMinor : 0;
}

function getSavedExcess(payment: Payment, terms: PaymentTerms): PaymentFormValues['excess'] {
  if (payment.tip_minor > 0) return 'tip';
  return getExcessAmount(payment.amount_minor, terms) > 0 ? 'credit' : null;
}

export function buildPaymentFormValues(defaults: PaymentDefaults): PaymentFormValues {
  const { terms, savedPayment, account, locale } = defaults;
  const account_currency = account?.currency ?? terms.currency;
  const amountMinor = savedPayment?.amount_minor ?? getAmountDue(terms);
  return {
    timing: savedPayment === null ? 'later' : 'now',
    amount: formatAmountInput(amountMinor, terms.currency, locale),
    excess: savedPayment ? getSavedExcess(savedPayment, terms) : null,
    account_id: account?.id ?? '',
    account_currency,
    account_amount:
      savedPayment && account_currency !== terms.currency
        ? formatAmountInput(savedPayment.account_amount_minor, account_currency, locale)
        : '',
  };
}

/** The output is null when nothing is paid. */
export function createPaymentSchema(
  values: PaymentFormValues,
  terms: PaymentTerms,
  locale: string,
): z.ZodType<Payment | null, PaymentFormValues> {
  const paidMinor = getPaidAmount(values, terms, locale);
  if (paidMinor === 0) return z.custom<PaymentFormValues>().transform(() => null);

  const excessMinor = getExcessAmount(paidMinor ?? 0, terms);
  const unusedField = z.string().transform(() => null);
  return z
    .object({
      timing: z.enum(['now', 'later']),
      amount:
        terms.priorBalanceMinor === null ? unusedField : createAmountField(terms.currency, locale),
      excess: z
        .enum(['tip', 'credit'])
        .nullable()
        .refine((excess) => excess || excessMinor === 0, t('balances.payment.excess.required')),
      account_id: z.string().min(1, t('balances.payment.accountRequired')),
      account_currency: z.string(),
      account_amount:
        values.account_currency === terms.currency
          ? unusedField
          : createAmountField(values.account_currency, locale, 'positive'),
    })
    .transform(({ amount, account_id, account_amount }) => ({
      amount_minor: amount ?? terms.totalMinor,
      tip_minor: getTipAmount(values, excessMinor),
      account_id,
      account_amount_minor: account_amount ?? amount ?? terms.totalMinor,
    }));
}
