import { eq, getTableColumns } from 'drizzle-orm';
import { isNotNil, sum } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type Product, products, type StockMovement, stockMovements } from '@/lib/db/schema/stock';
import { isAnyOf } from '@/lib/db/sql';
import { createConverter } from '@/lib/rates/converter';
import { loadRateLookup, type RateLookup } from '@/lib/rates/rate-lookup';

export interface ProductMovement extends StockMovement {
  product: Product;
}

/** The movements of one document or appointment. */
export interface SourceMovements {
  movements: ProductMovement[];
  /** The value that left stock, in the source's currency. Null when a rate is missing. */
  costMinor: number | null;
}

export function listSourceMovements(db: Db, sourceIds: string[]): Promise<ProductMovement[]> {
  return db
    .select({ ...getTableColumns(stockMovements), product: products })
    .from(stockMovements)
    .innerJoin(products, eq(products.id, stockMovements.product_id))
    .where(isAnyOf(stockMovements.source_id, sourceIds))
    .orderBy(stockMovements.line_index);
}

/** Reads the rates that `sumMovementCosts` needs for any of `movements`. */
export async function loadMovementRates(db: Db, movements: ProductMovement[]): Promise<RateLookup> {
  const conversionDates = movements
    .filter((movement) => movement.currency !== movement.product.currency)
    .map((movement) => movement.date)
    .sort();
  const [startDate, endDate] = [conversionDates[0], conversionDates.at(-1)];
  return startDate && endDate ? loadRateLookup(db, { startDate, endDate }) : () => null;
}

export function sumMovementCosts(
  movements: ProductMovement[],
  findRate: RateLookup,
): number | null {
  const costs = movements.map(({ currency, value_change_minor, product, date }) =>
    createConverter(findRate, currency)(-value_change_minor, product.currency, date),
  );
  return costs.every(isNotNil) ? sum(costs) : null;
}

export async function getMaterialUsage(db: Db, appointmentId: string): Promise<SourceMovements> {
  const movements = await listSourceMovements(db, [appointmentId]);
  const findRate = await loadMovementRates(db, movements);
  return { movements, costMinor: sumMovementCosts(movements, findRate) };
}
