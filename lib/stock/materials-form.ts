import { z } from 'zod';

import type { AppointmentSummary } from '@/lib/appointments/queries';
import type { Material, UsedMaterial } from '@/lib/db/schema/stock';
import { t } from '@/lib/i18n';
import { formatDecimalInput } from '@/lib/money/decimal-text';

import { createQuantityField } from './quantity';

/** The server's limit for a document's lines and for a list of materials. */
export const MAX_LINE_COUNT = 500;

/** The part that every form with materials has. Each `qty` is typed text. */
export interface MaterialsForm {
  materials: UsedMaterial[];
}

export function buildMaterialFormValues(materials: Material[], locale: string): UsedMaterial[] {
  return materials.map((material) => ({
    service_id: null,
    ...material,
    qty: formatDecimalInput(material.qty, locale),
  }));
}

/** Returns what a completed appointment used, or else what its services normally use. */
export function listCheckoutMaterials(appointment: AppointmentSummary): UsedMaterial[] {
  if (appointment.status === 'completed') return appointment.materials;
  return appointment.services.flatMap((service) =>
    service.materials.map((material) => ({ ...material, service_id: service.id })),
  );
}

/** A quantity of 0 removes the material. */
export function createMaterialsSchema(locale: string): z.ZodType<UsedMaterial[], UsedMaterial[]> {
  const materialSchema = z.object({
    product_id: z.string(),
    service_id: z.string().nullable(),
    qty: createQuantityField(locale, 'nonNegative'),
  });
  return z
    .array(materialSchema)
    .max(MAX_LINE_COUNT, t('stock.documents.tooManyLines', { max: MAX_LINE_COUNT }))
    .transform((materials) => materials.filter((material) => material.qty !== '0'));
}
