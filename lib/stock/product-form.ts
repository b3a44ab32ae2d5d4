import { z } from 'zod';

import type { Product, ProductIcon } from '@/lib/db/schema/stock';
import { createAmountField, createTextField, nameField } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import { formatAmountInput } from '@/lib/money/amount-text';
import { formatDecimalInput } from '@/lib/money/decimal-text';

import { type AdjustmentFormValues, createAdjustmentSchema } from './adjustments';
import { createQuantityField } from './quantity';
import type { ProductInput } from './save-product';

const MAX_UNIT_LENGTH = 20;

export interface ProductFields extends Pick<Product, 'name' | 'unit' | 'icon' | 'currency'> {
  sale_price: string;
  low_stock_qty: string;
}

export interface ProductFormValues extends ProductFields {
  openingStock: AdjustmentFormValues;
}

export function buildProductFields(product: Product, locale: string): ProductFields {
  const { name, unit, icon, currency, sale_price_minor } = product;
  return {
    name,
    unit,
    icon,
    currency,
    sale_price: sale_price_minor > 0 ? formatAmountInput(sale_price_minor, currency, locale) : '',
    low_stock_qty: formatDecimalInput(product.low_stock_qty ?? '', locale),
  };
}

function allowEmptyText<Output>(
  field: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}

export function createProductSchema(
  { currency, openingStock }: ProductFormValues,
  locale: string,
): z.ZodType<ProductInput, ProductFormValues> {
  const hasOpeningStock =
    !['', '0'].includes(openingStock.qty.trim()) || openingStock.unit_cost.trim() !== '';
  return z
    .object({
      name: nameField,
      unit: createTextField(MAX_UNIT_LENGTH).min(1, t('stock.products.unitRequired')),
      icon: z.custom<ProductIcon>(),
      currency: z.string(),
      sale_price: allowEmptyText(createAmountField(currency, locale)),
      low_stock_qty: allowEmptyText(createQuantityField(locale, 'nonNegative')),
      openingStock: hasOpeningStock
        ? createAdjustmentSchema('opening', currency, locale)
        : z.custom<AdjustmentFormValues>().transform(() => null),
    })
    .transform(({ sale_price, ...values }) => ({ ...values, sale_price_minor: sale_price ?? 0 }));
}
