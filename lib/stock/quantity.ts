import Big from 'big.js';
import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { t } from '@/lib/i18n';
import { divideRounded } from '@/lib/money/arithmetic';
import { formatDecimalInput, parseDecimal } from '@/lib/money/decimal-text';

/** Quantities are decimal strings in synced rows, and integer thousandths in calculations. */
export const MILLI_PER_UNIT = 1000;
/** The server accepts nine integer digits and three decimals. */
const MAX_QTY = '999999999.999';

/** Units with a translated plural. A product may have any other unit, which shows as typed. */
export const STANDARD_UNITS = ['piece', 'bottle', 'jar', 'tin', 'tube', 'pack', 'ml', 'g'] as const;

export function toMilli(qty: string): number {
  return new Big(qty).times(MILLI_PER_UNIT).toNumber();
}

export function fromMilli(qtyMilli: number): string {
  return new Big(qtyMilli).div(MILLI_PER_UNIT).toFixed();
}

/** Returns `amountMinor × part ÷ whole`, rounded once, or 0 when `whole` is 0. */
export function prorateAmount(amountMinor: number, part: number, whole: number): number {
  if (whole === 0) return 0;
  return divideRounded(BigInt(amountMinor) * BigInt(part), BigInt(whole));
}

/** Parses the text of a quantity into the API's decimal string. */
export function createQuantityField(
  locale: string,
  sign: 'positive' | 'nonNegative' = 'positive',
): z.ZodType<string, string> {
  return z
    .string()
    .transform((text, context) => {
      const qty = parseDecimal(text, locale);
      if (qty) return qty;
      context.addIssue(t('stock.quantityErrors.invalid'));
      return z.NEVER;
    })
    .refine((qty) => qty.round(3).eq(qty), t('stock.quantityErrors.tooManyDecimals'))
    .refine((qty) => qty.lte(MAX_QTY), t('stock.quantityErrors.tooLarge'))
    .refine((qty) => sign !== 'positive' || qty.gt(0), t('stock.quantityErrors.notPositive'))
    .transform((qty) => qty.toFixed());
}

/** Returns the decimal string of a valid positive quantity, or else null. */
export function parseQuantity(text: string, locale: string): string | null {
  return createQuantityField(locale).safeParse(text).data ?? null;
}

export function formatQuantityInput(qtyMilli: number, locale: string): string {
  return formatDecimalInput(fromMilli(qtyMilli), locale);
}

/** Without `count`, returns the plural. */
export function formatUnit(unit: string, count = 0): string {
  const standardUnit = STANDARD_UNITS.find((candidate) => candidate === unit.toLowerCase());
  return standardUnit ? t(`stock.units.${standardUnit}`, { count }) : unit;
}

const getQuantityFormat = memoize((locale: string) => new Intl.NumberFormat(locale));

export function formatQuantity(qtyMilli: number, unit: string, locale: string): string {
  // A double holds 15 significant digits, so this conversion displays every digit unchanged.
  const count = Math.abs(qtyMilli) / MILLI_PER_UNIT;
  const numberText = `${qtyMilli < 0 ? '−' : ''}${getQuantityFormat(locale).format(count)}`;
  return `${numberText} ${formatUnit(unit, count)}`.trim();
}
