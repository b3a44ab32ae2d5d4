import Big from 'big.js';
import { z } from 'zod';

import { t } from '@/lib/i18n';
import { toMajorUnits } from '@/lib/money/currency';
import { formatDecimalInput, parseDecimal } from '@/lib/money/decimal-text';
import type { Money } from '@/lib/money/money';

const MAX_RATE_DIGIT_COUNT = 20;
const DISPLAYED_DIGIT_COUNT = 6;

/** Parses the text of a rate into the API's decimal string. */
export function createRateField(locale: string): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => parseDecimal(text, locale)?.toFixed() ?? '0')
    .refine((rate) => rate !== '0', t('rates.errors.notPositive'))
    .refine(
      (rate) => rate.replace('.', '').length <= MAX_RATE_DIGIT_COUNT,
      t('rates.errors.tooLong', { count: MAX_RATE_DIGIT_COUNT }),
    );
}

export function formatRate(rate: string | Big, locale: string): string {
  return formatDecimalInput(new Big(rate).prec(DISPLAYED_DIGIT_COUNT).toFixed(), locale);
}

/** Writes the rate at which `source`, which must not be zero, became `target`. */
export function formatImpliedRate(source: Money, target: Money, locale: string): string {
  const rate = toMajorUnits(target.amountMinor, target.currency).div(
    toMajorUnits(source.amountMinor, source.currency),
  );
  return `1 ${source.currency} = ${formatRate(rate, locale)} ${target.currency}`;
}
