import { between, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import {
  loadRollForwardConverter,
  type RollForward,
  sumRollForwards,
} from '@/lib/balances/roll-forward';
import type { Db } from '@/lib/db/database';
import { type Product, stockMovements } from '@/lib/db/schema/stock';
import type { Period } from '@/lib/finance/period';

import { listProducts } from './products';

/** The RollForward fields are the stock's value. Without a rate they keep the product's currency. */
export interface TurnoverRow extends RollForward {
  product: Product;
  openingQtyMilli: number;
  incomingQtyMilli: number;
  outgoingQtyMilli: number;
  closingQtyMilli: number;
}

export interface TurnoverReport {
  /** By name: the products that had stock or movements in the period. */
  rows: TurnoverRow[];
  /** Excludes the rows that are not in the base currency. */
  totals: RollForward;
}

const NO_FLOW = { incomingQtyMilli: 0, outgoingQtyMilli: 0, increaseMinor: 0, decreaseMinor: 0 };

async function sumFlowsByProduct(db: Db, period: Period): Promise<Record<string, typeof NO_FLOW>> {
  const { product_id, date, qty_change_milli, value_change_minor } = stockMovements;
  const flows = await db
    .select({
      product_id,
      incomingQtyMilli: sql<number>`sum(max(${qty_change_milli}, 0))`,
      outgoingQtyMilli: sql<number>`-sum(min(${qty_change_milli}, 0))`,
      increaseMinor: sql<number>`sum(max(${value_change_minor}, 0))`,
      decreaseMinor: sql<number>`-sum(min(${value_change_minor}, 0))`,
    })
    .from(stockMovements)
    .where(between(date, period.startDate, period.endDate))
    .groupBy(product_id);
  return keyBy(flows, (flow) => flow.product_id);
}

export async function getTurnoverReport(
  db: Db,
  period: Period,
  baseCurrency: string,
): Promise<TurnoverReport> {
  const closingProducts = await listProducts(db, period.endDate);
  const flowsByProductId = await sumFlowsByProduct(db, period);
  const convertAmounts = await loadRollForwardConverter(db, baseCurrency, period.endDate);

  const rows = closingProducts
    .filter((product) => product.stock_qty_milli !== 0 || product.id in flowsByProductId)
    .map((product): TurnoverRow => {
      const { incomingQtyMilli, outgoingQtyMilli, increaseMinor, decreaseMinor } =
        flowsByProductId[product.id] ?? NO_FLOW;
      return {
        product,
        openingQtyMilli: product.stock_qty_milli - incomingQtyMilli + outgoingQtyMilli,
        incomingQtyMilli,
        outgoingQtyMilli,
        closingQtyMilli: product.stock_qty_milli,
        ...convertAmounts({
          currency: product.currency,
          openingMinor: product.stock_value_minor - increaseMinor + decreaseMinor,
          increaseMinor,
          decreaseMinor,
          closingMinor: product.stock_value_minor,
        }),
      };
    });
  return { rows, totals: sumRollForwards(rows, baseCurrency) };
}
