import { and, desc, eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '@/lib/db/database';
import { type TypedRate, typedRates } from '@/lib/db/schema/rates';
import { dateField } from '@/lib/finance/date-field';
import type { Writer } from '@/lib/sync/writer';

import { createRateField } from './rate-text';

type TypedRateInput = Pick<TypedRate, 'currency' | 'date' | 'usd_rate'>;

export function createTypedRateSchema(locale: string): z.ZodType<TypedRateInput, TypedRateInput> {
  return z.object({ currency: z.string(), date: dateField, usd_rate: createRateField(locale) });
}

export function listTypedRates(db: Db): Promise<TypedRate[]> {
  return db
    .select()
    .from(typedRates)
    .orderBy(desc(typedRates.date), typedRates.currency, desc(typedRates.updated_at));
}

/** Replaces any other typed rate of the same currency and date. */
export async function saveTypedRate(
  writer: Writer,
  input: TypedRateInput,
  rateId?: string,
): Promise<TypedRate> {
  const sameDateRates = await writer.db
    .select({ id: typedRates.id })
    .from(typedRates)
    .where(and(eq(typedRates.currency, input.currency), eq(typedRates.date, input.date)));
  const replacedIds = sameDateRates.map(({ id }) => id).filter((id) => id !== rateId);
  await writer.deleteRows(typedRates, replacedIds);
  return writer.saveRow(typedRates, rateId, input);
}
