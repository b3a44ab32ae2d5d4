import Big from 'big.js';
import { z } from 'zod';

import { t } from '@/lib/i18n';
import { parseAmount } from '@/lib/money/amount-text';
import { getMinorUnitDigits, toMajorUnits } from '@/lib/money/currency';
import { formatDecimalInput, parseDecimal } from '@/lib/money/decimal-text';

import { fromMilli } from './quantity';

/** A unit can cost less than one minor unit, as 1,000 ml for 4.50 does. */
const EXTRA_PRICE_DIGITS = 3;

/** The price of one unit, as the total of a positive quantity. */
export interface UnitPrice {
  totalMinor: number;
  qtyMilli: number;
  currency: string;
}

/** Parses a price in major units, with any number of decimals. Returns null for other text. */
export function parseUnitPrice(text: string, currency: string, locale: string): Big | null {
  const { amountMinor, error } = parseAmount(text, currency, locale);
  if (error === 'tooManyDecimals') return parseDecimal(text, locale);
  return error || amountMinor < 0 ? null : toMajorUnits(amountMinor, currency);
}

/** The output is null for empty text. */
export function createUnitPriceField(
  currency: string,
  locale: string,
): z.ZodType<Big | null, string> {
  return z.string().transform((text, context) => {
    const price = parseUnitPrice(text, currency, locale);
    if (!price && text.trim() !== '') context.addIssue(t('validation.amount.invalid'));
    return price;
  });
}

/** Keeps enough decimals for price × quantity to round back to the total. */
function toMajorPrice({ totalMinor, qtyMilli, currency }: UnitPrice): Big {
  const qty = new Big(fromMilli(qtyMilli));
  const extraDigits = Math.max(EXTRA_PRICE_DIGITS, qty.toFixed(0).length);
  return toMajorUnits(totalMinor, currency)
    .div(qty)
    .round(getMinorUnitDigits(currency) + extraDigits);
}

export function formatUnitPriceInput(unitPrice: UnitPrice, locale: string): string {
  if (unitPrice.qtyMilli === 0) return '';
  const price = toMajorPrice(unitPrice);
  const digits = getMinorUnitDigits(unitPrice.currency);
  const decimal = price.round(digits).eq(price) ? price.toFixed(digits) : price.toFixed();
  return formatDecimalInput(decimal, locale);
}

/** Shows the extra decimals only for a price below one major unit. */
export function formatUnitPrice(unitPrice: UnitPrice, locale: string): string {
  if (unitPrice.qtyMilli === 0) return '—';
  const price = toMajorPrice(unitPrice);
  const digits = getMinorUnitDigits(unitPrice.currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: unitPrice.currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: price.lt(1) ? digits + EXTRA_PRICE_DIGITS : digits,
  }).format(price.toNumber());
}
