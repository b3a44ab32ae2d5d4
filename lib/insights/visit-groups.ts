import { count, eq, sql } from 'drizzle-orm';

import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { products, stockMovements } from '@/lib/db/schema/stock';
import type { Money } from '@/lib/money/money';

import { matchFigure } from './appointment-filters';
import type { PeriodContext } from './context';

/** A material's cost in its product's currency. */
export interface MaterialCost extends Money {
  /** Null for a material that was added at checkout. */
  serviceId: string | null;
}

type VisitColumn =
  'start_at' | 'end_at' | 'service_ids' | 'service_prices_minor' | 'price_minor' | 'currency';

/** One completed appointment that represents `visitCount` equivalent ones. */
export interface VisitGroup extends Pick<Appointment, VisitColumn> {
  materialCosts: MaterialCost[];
  visitCount: number;
}

const MATERIAL_COSTS_JSON = sql`(
  select json_group_array(json_object(
    'serviceId', ${appointments.materials} -> ${stockMovements.line_index} ->> 'service_id',
    'amountMinor', -${stockMovements.value_change_minor},
    'currency', ${products.currency}
  ))
  from ${stockMovements} join ${products} on ${eq(products.id, stockMovements.product_id)}
  where ${eq(stockMovements.source_id, appointments.id)}
)`;

/**
 * Groups visits with equal services, prices, duration and material costs, so that a year returns
 * few rows. A visit with an amount in another currency keeps its own start, which selects the rate.
 */
export function listVisitGroups(context: PeriodContext): Promise<VisitGroup[]> {
  const { db, interval, baseCurrency } = context;
  const { start_at, end_at, service_ids, service_prices_minor, price_minor, currency } =
    appointments;
  const hasForeignMaterial = sql`exists (
    select 1 from json_each(${appointments.materials}) as material
    join ${products} on ${products.id} = material.value ->> 'product_id'
    where ${products.currency} <> ${baseCurrency}
  )`;
  return db
    .select({
      start_at,
      end_at,
      service_ids,
      service_prices_minor,
      price_minor,
      currency,
      materialCosts: sql`iif(${appointments.materials} = '[]', '[]', ${MATERIAL_COSTS_JSON})`
        .mapWith((json: string): MaterialCost[] => JSON.parse(json))
        .as('material_costs'),
      visitCount: count(),
    })
    .from(appointments)
    .where(matchFigure('visits', interval))
    .groupBy(({ materialCosts }) => [
      price_minor,
      service_ids,
      service_prices_minor,
      currency,
      materialCosts,
      sql`unixepoch(${end_at}) - unixepoch(${start_at})`,
      sql`iif(${currency} <> ${baseCurrency} or ${hasForeignMaterial}, ${start_at}, '')`,
    ]);
}
