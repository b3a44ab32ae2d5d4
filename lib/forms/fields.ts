import { z } from 'zod';

import { t } from '@/lib/i18n';
import { parseAmount } from '@/lib/money/amount-text';
import { getMinorUnitDigits } from '@/lib/money/currency';
import { normalizeDigits } from '@/lib/money/decimal-text';

/** The server's limits for the same fields. */
export const MAX_NAME_LENGTH = 200;
export const MAX_SHORT_TEXT_LENGTH = 500;
export const MAX_NOTE_LENGTH = 10_000;

export function createTextField(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, t('validation.tooLong', { maxLength }));
}

export const nameField = createTextField(MAX_NAME_LENGTH).min(1, t('validation.nameRequired'));
export const noteField = createTextField(MAX_NOTE_LENGTH);

export function isEmailAddress(text: string): boolean {
  return z.regexes.unicodeEmail.test(text) && /@.+\..+/.test(text);
}

export const emailField = z.string().trim().refine(isEmailAddress, t('validation.email'));

/** Parses the text of a whole number from `min` to `max`. */
export function createIntegerField(min: number, max: number): z.ZodType<number, string> {
  const message = t('validation.integerRange', { min, max });
  return z
    .string()
    .transform((text) => normalizeDigits(text).trim())
    .pipe(z.string().regex(/^\d+$/, message))
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}

type AmountSign = 'positive' | 'nonNegative' | 'any';

/** Parses the text of an amount in `currency` into minor units. */
export function createAmountField(
  currency: string,
  locale: string,
  sign: AmountSign = 'nonNegative',
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => {
      const { amountMinor, error } = parseAmount(text, currency, locale);
      if (!error) return amountMinor;
      context.addIssue(
        t(`validation.amount.${error}`, { currency, count: getMinorUnitDigits(currency) }),
      );
      return z.NEVER;
    })
    .refine((amount) => sign !== 'positive' || amount > 0, t('validation.amount.notPositive'))
    .refine((amount) => sign !== 'nonNegative' || amount >= 0, t('validation.amount.negative'));
}
