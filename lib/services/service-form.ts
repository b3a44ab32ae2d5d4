import { z } from 'zod';

import type { Service } from '@/lib/db/schema/services';
import { createAmountField, createIntegerField, nameField } from '@/lib/forms/fields';
import { formatAmountInput } from '@/lib/money/amount-text';
import {
  buildMaterialFormValues,
  createMaterialsSchema,
  type MaterialsForm,
} from '@/lib/stock/materials-form';

export const MIN_DURATION_MIN = 5;
const MAX_SERVICE_DURATION_MIN = 720;

export interface ServiceFormValues extends MaterialsForm {
  name: string;
  price: string;
  currency: string;
  duration_min: string;
  color: string;
}

export type ServiceInput = Pick<
  Service,
  'name' | 'price_minor' | 'currency' | 'duration_min' | 'color' | 'materials'
>;

export function buildServiceFormValues(service: Service, locale: string): ServiceFormValues {
  return {
    name: service.name,
    price: formatAmountInput(service.price_minor, service.currency, locale),
    currency: service.currency,
    duration_min: String(service.duration_min),
    color: service.color,
    materials: buildMaterialFormValues(service.materials, locale),
  };
}

export function createServiceSchema(
  currency: string,
  locale: string,
): z.ZodType<ServiceInput, ServiceFormValues> {
  return z
    .object({
      name: nameField,
      price: createAmountField(currency, locale),
      currency: z.string(),
      duration_min: createIntegerField(MIN_DURATION_MIN, MAX_SERVICE_DURATION_MIN),
      color: z.string(),
      materials: createMaterialsSchema(locale),
    })
    .transform(({ price, materials, ...values }) => ({
      ...values,
      price_minor: price,
      materials: materials.map(({ product_id, qty }) => ({ product_id, qty })),
    }));
}
