import { z } from 'zod';

import {
  type AdjustmentReason,
  documents,
  type Product,
  type StockDocument,
} from '@/lib/db/schema/stock';
import { dateField } from '@/lib/finance/date-field';
import { t } from '@/lib/i18n';
import { MAX_AMOUNT_MINOR, toMinorUnits } from '@/lib/money/currency';
import type { Writer } from '@/lib/sync/writer';
import type { PlainDate } from '@/lib/time/plain-date';

import { createQuantityField, formatQuantityInput, toMilli } from './quantity';
import { createUnitPriceField, formatUnitPriceInput } from './unit-price';

export const ADJUSTMENT_REASONS = ['count', 'write_off', 'opening'] as const;

export interface AdjustmentFormValues {
  reason: AdjustmentReason;
  date: PlainDate;
  qty: string;
  unit_cost: string;
}

export interface AdjustmentInput extends Omit<AdjustmentFormValues, 'unit_cost'> {
  /** Only opening stock states a value. Null takes the average cost. */
  value_minor: number | null;
}

export function buildAdjustmentFormValues(
  { adjustment_reason, date, currency, lines: [line] }: StockDocument,
  locale: string,
): AdjustmentFormValues {
  const qtyMilli = toMilli(line?.qty ?? '0');
  const totalMinor = line?.value_minor ?? null;
  return {
    reason: adjustment_reason ?? 'opening',
    date,
    qty: formatQuantityInput(qtyMilli, locale),
    unit_cost:
      totalMinor === null ? '' : formatUnitPriceInput({ totalMinor, qtyMilli, currency }, locale),
  };
}

export function createAdjustmentSchema(
  reason: AdjustmentReason,
  currency: string,
  locale: string,
): z.ZodType<AdjustmentInput, AdjustmentFormValues> {
  return z
    .object({
      reason: z.enum(ADJUSTMENT_REASONS),
      date: dateField,
      qty: createQuantityField(locale, reason === 'count' ? 'nonNegative' : 'positive'),
      unit_cost:
        reason === 'opening'
          ? createUnitPriceField(currency, locale)
          : z.string().transform(() => null),
    })
    .transform(({ unit_cost, ...values }, context) => {
      const value_minor = unit_cost && toMinorUnits(unit_cost.times(values.qty), currency);
      if (value_minor !== null && value_minor > MAX_AMOUNT_MINOR) {
        const message = t('validation.amount.tooLarge');
        context.addIssue({ code: 'custom', path: ['unit_cost'], message });
      }
      return { ...values, value_minor };
    });
}

/** An adjustment posts no transaction and is outside the document limit. */
export function saveAdjustment(
  writer: Writer,
  product: Product,
  { reason, date, qty, value_minor }: AdjustmentInput,
  documentId?: string,
): Promise<StockDocument> {
  return writer.saveRow(documents, documentId, {
    kind: 'adjustment',
    adjustment_reason: reason,
    date,
    currency: product.currency,
    lines: [{ product_id: product.id, qty, price_minor: 0, total_minor: 0, value_minor }],
  });
}
