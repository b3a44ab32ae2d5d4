import { count, eq, type SQL, sql } from 'drizzle-orm';

import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { stockMovements } from '@/lib/db/schema/stock';
import { isAnyOf } from '@/lib/db/sql';
import type { Money } from '@/lib/money/money';
import { loadForeignProductCurrencies } from '@/lib/stock/products';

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

type StoredCost = [lineIndex: number, serviceId: string | null, amountMinor: number];

const { start_at, end_at, service_ids, service_prices_minor, price_minor, currency, materials } =
  appointments;
const { source_id, line_index, value_change_minor } = stockMovements;

const STORED_COSTS_JSON = sql`iif(${materials} = '[]', '[]', (
  select json_group_array(
    json_array(${line_index}, ${materials} -> ${line_index} ->> 'service_id', -${value_change_minor})
  )
  from ${stockMovements} where ${eq(source_id, appointments.id)}
))`;

function matchMaterials(productIds: string[]): SQL {
  if (productIds.length === 0) return sql`false`;
  return sql`exists (
    select 1 from json_each(${materials}) as material
    where ${isAnyOf(sql`material.value ->> 'product_id'`, productIds)}
  )`;
}

/**
 * Groups visits with equal services, prices, duration and material costs, so that a year returns
 * few rows. A visit with an amount in another currency stays alone, as its start selects the rate.
 */
export async function listVisitGroups(context: PeriodContext): Promise<VisitGroup[]> {
  const { db, interval, baseCurrency } = context;
  const foreignCurrencies = await loadForeignProductCurrencies(db, baseCurrency);
  const hasForeignMaterial = matchMaterials(Object.keys(foreignCurrencies));
  // SQLite sorts one text key and a rowid about twice as fast as whole rows by several columns.
  const groupKey = sql`concat_ws(' ',
    ${price_minor}, ${service_ids}, ${service_prices_minor}, ${STORED_COSTS_JSON},
    unixepoch(${end_at}) - unixepoch(${start_at}),
    iif(${currency} <> ${baseCurrency} or ${hasForeignMaterial}, ${appointments.id}, null)
  )`;
  const groups = db
    .select({ rowId: sql`rowid`.as('row_id'), visitCount: count().as('visit_count') })
    .from(appointments)
    .where(matchFigure('visits', interval))
    .groupBy(groupKey)
    .as('visit_groups');
  const rows = await db
    .select({
      visit: { start_at, end_at, service_ids, service_prices_minor, price_minor, currency },
      usedMaterials: materials,
      storedCosts: sql`${STORED_COSTS_JSON}`.mapWith((json: string): StoredCost[] =>
        JSON.parse(json),
      ),
      visitCount: groups.visitCount,
    })
    .from(groups)
    .innerJoin(appointments, sql`${appointments}.rowid = ${groups.rowId}`);

  return rows.map(({ visit, usedMaterials, storedCosts, visitCount }) => {
    const currencies = usedMaterials.map((material) => foreignCurrencies[material.product_id]);
    const materialCosts = storedCosts.map(([lineIndex, serviceId, amountMinor]) => ({
      serviceId,
      amountMinor,
      currency: currencies[lineIndex] ?? baseCurrency,
    }));
    return { ...visit, materialCosts, visitCount };
  });
}
