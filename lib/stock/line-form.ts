import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { DocumentLine, Product } from '@/lib/db/schema/stock';
import { createAmountField } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import { formatAmountInput, parseAmount } from '@/lib/money/amount-text';
import { MAX_AMOUNT_MINOR, toMinorUnits } from '@/lib/money/currency';

import {
  createQuantityField,
  formatQuantityInput,
  MILLI_PER_UNIT,
  parseQuantity,
  prorateAmount,
  toMilli,
} from './quantity';
import type { LineInput, TradeKind } from './save-document';
import { createUnitPriceField, formatUnitPriceInput, parseUnitPrice } from './unit-price';

export interface LineFormValues {
  product_id: string;
  qty: string;
  price: string;
  total: string;
  /** The one that the owner typed last. The other follows from it. */
  typedField: 'price' | 'total';
}

type ProductPrice = Pick<Product, 'currency' | 'sale_price_minor'>;

interface Trade {
  kind: TradeKind;
  currency: string;
}

export function buildLineFormValues(
  line: DocumentLine,
  currency: string,
  locale: string,
): LineFormValues {
  const qtyMilli = toMilli(line.qty);
  return {
    product_id: line.product_id,
    qty: formatQuantityInput(qtyMilli, locale),
    price: formatUnitPriceInput({ totalMinor: line.total_minor, qtyMilli, currency }, locale),
    total: formatAmountInput(line.total_minor, currency, locale),
    typedField: 'price',
  };
}

/** A sale in the product's currency starts at its sale price. */
function formatDefaultPrice(
  product: ProductPrice,
  { kind, currency }: Trade,
  locale: string,
): string {
  const hasPrice = kind === 'sale' && product.currency === currency && product.sale_price_minor > 0;
  return hasPrice ? formatAmountInput(product.sale_price_minor, currency, locale) : '';
}

export function buildNewLine(product: Product, trade: Trade, locale: string): LineFormValues {
  const price = formatDefaultPrice(product, trade, locale);
  return { product_id: product.id, qty: '1', price, total: price, typedField: 'price' };
}

/** Returns the text of the field that is not `typedField`, or '' while the input is invalid. */
export function calculateDependentText(
  line: LineFormValues,
  currency: string,
  locale: string,
): string {
  const qty = parseQuantity(line.qty, locale);
  if (!qty) return '';
  if (line.typedField === 'price') {
    const price = parseUnitPrice(line.price, currency, locale);
    if (!price) return '';
    return formatAmountInput(toMinorUnits(price.times(qty), currency), currency, locale);
  }
  const totalMinor = parseAmount(line.total, currency, locale).amountMinor;
  if (totalMinor === null || totalMinor < 0) return '';
  return formatUnitPriceInput({ totalMinor, qtyMilli: toMilli(qty), currency }, locale);
}

/** Replaces the default price in `previousCurrency` with the one in `currency`. A typed price stays. */
export function changeLineCurrency(
  line: LineFormValues,
  product: ProductPrice,
  { kind, currency, previousCurrency }: Trade & { previousCurrency: string },
  locale: string,
): LineFormValues {
  const previousPrice = formatDefaultPrice(product, { kind, currency: previousCurrency }, locale);
  if (line.typedField === 'total' || line.price !== previousPrice) return line;
  const price = formatDefaultPrice(product, { kind, currency }, locale);
  return { ...line, price, total: calculateDependentText({ ...line, price }, currency, locale) };
}

export function sumTypedTotals(lines: LineFormValues[], currency: string, locale: string): number {
  return sumBy(lines, (line) => parseAmount(line.total, currency, locale).amountMinor ?? 0);
}

export function createLineSchema(
  currency: string,
  locale: string,
): z.ZodType<LineInput, LineFormValues> {
  return z
    .object({
      product_id: z.string(),
      qty: createQuantityField(locale),
      price: createUnitPriceField(currency, locale),
      total: createAmountField(currency, locale),
      typedField: z.enum(['price', 'total']),
    })
    .transform(({ product_id, qty, total }, context) => {
      const price_minor = prorateAmount(total, MILLI_PER_UNIT, toMilli(qty));
      if (price_minor > MAX_AMOUNT_MINOR) {
        const message = t('validation.amount.tooLarge');
        context.addIssue({ code: 'custom', path: ['price'], message });
      }
      return { product_id, qty, price_minor, total_minor: total };
    });
}
