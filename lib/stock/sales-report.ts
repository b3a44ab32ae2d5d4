import { and, between, eq, not, type SQL, sql } from 'drizzle-orm';
import { groupBy, orderBy, sortBy, sumBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type Product, products, stockMovements } from '@/lib/db/schema/stock';
import { isAnyOf } from '@/lib/db/sql';
import type { Period } from '@/lib/finance/period';
import { type Money, sumByCurrency } from '@/lib/money/money';
import { loadConverter } from '@/lib/rates/converter';
import type { PlainDate } from '@/lib/time/plain-date';

import { loadForeignProductCurrencies } from './products';

/** In the base currency. Revenue counts every sale, paid or not. */
export interface SalesAmounts {
  revenueMinor: number;
  costMinor: number;
  profitMinor: number;
}

export interface SalesReport<Row> {
  rows: Row[];
  totals: SalesAmounts;
  /** The revenue that `rows` and `totals` exclude, with its cost, because a rate is missing. */
  unconvertedAmounts: Money[];
}

export type DailySalesRow = SalesAmounts & { date: PlainDate };
export type ProductSalesRow = SalesAmounts & { product: Product; qtyMilli: number };

type SalesGroup = DailySalesRow & { productId: string; qtyMilli: number };

interface StoredGroup extends Omit<SalesGroup, 'profitMinor'> {
  /** The currency of `revenueMinor`. `costMinor` is in the product's currency. */
  currency: string;
}

const GROUP_KEYS = {
  date: sql`${stockMovements.date}`,
  // The unary plus keeps SQLite from scanning the whole product index to avoid a sort.
  product: sql`+${stockMovements.product_id}`,
  currency: sql`${stockMovements.currency}`,
};

function sumAmounts(groups: SalesAmounts[]): SalesAmounts {
  const revenueMinor = sumBy(groups, (group) => group.revenueMinor);
  const costMinor = sumBy(groups, (group) => group.costMinor);
  return { revenueMinor, costMinor, profitMinor: revenueMinor - costMinor };
}

function sumSaleLines(
  db: Db,
  period: Period,
  condition: SQL,
  groupKeys: SQL[],
): Promise<StoredGroup[]> {
  const { date, product_id, currency, kind } = stockMovements;
  return db
    .select({
      date,
      productId: product_id,
      currency,
      qtyMilli: sql<number>`-sum(${stockMovements.qty_change_milli})`,
      revenueMinor: sql<number>`sum(${stockMovements.total_minor})`,
      costMinor: sql<number>`-sum(${stockMovements.value_change_minor})`,
    })
    .from(stockMovements)
    .where(and(between(date, period.startDate, period.endDate), eq(kind, 'sale'), condition))
    .groupBy(...groupKeys);
}

/**
 * Lines that need conversion are grouped by date and product whatever `groupKey` is, so both
 * reports round the same amounts and have equal totals.
 */
async function listSalesGroups(
  db: Db,
  period: Period,
  baseCurrency: string,
  groupKey: SQL,
): Promise<SalesReport<SalesGroup>> {
  const convert = await loadConverter(db, baseCurrency, period);
  const foreignCurrencies = await loadForeignProductCurrencies(db, baseCurrency);
  const isForeignProduct = isAnyOf(stockMovements.product_id, Object.keys(foreignCurrencies));
  const needsConversion = sql`(${stockMovements.currency} <> ${baseCurrency} or ${isForeignProduct})`;
  const storedGroups = [
    ...(await sumSaleLines(db, period, not(needsConversion), [groupKey])),
    ...(await sumSaleLines(db, period, needsConversion, Object.values(GROUP_KEYS))),
  ];

  const rows: SalesGroup[] = [];
  const unconvertedGroups: StoredGroup[] = [];
  for (const group of storedGroups) {
    const { date, productId, qtyMilli } = group;
    const revenueMinor = convert(group.revenueMinor, group.currency, date);
    const costMinor = convert(group.costMinor, foreignCurrencies[productId] ?? baseCurrency, date);
    if (revenueMinor === null || costMinor === null) {
      unconvertedGroups.push(group);
    } else {
      const profitMinor = revenueMinor - costMinor;
      rows.push({ date, productId, qtyMilli, revenueMinor, costMinor, profitMinor });
    }
  }
  const unconvertedAmounts = sumByCurrency(
    unconvertedGroups.map(({ currency, revenueMinor }) => ({
      currency,
      amountMinor: revenueMinor,
    })),
  );
  return { rows, totals: sumAmounts(rows), unconvertedAmounts };
}

/** Returns one row for each date with sales, oldest first. */
export async function getSalesProfitReport(
  db: Db,
  period: Period,
  baseCurrency: string,
): Promise<SalesReport<DailySalesRow>> {
  const report = await listSalesGroups(db, period, baseCurrency, GROUP_KEYS.date);
  const rows = Object.entries(groupBy(report.rows, (group) => group.date)).map(
    ([date, groups]) => ({ date, ...sumAmounts(groups) }),
  );
  return { ...report, rows: sortBy(rows, ['date']) };
}

/** Returns one row for each product sold, highest revenue first. */
export async function getProductSalesReport(
  db: Db,
  period: Period,
  baseCurrency: string,
): Promise<SalesReport<ProductSalesRow>> {
  const report = await listSalesGroups(db, period, baseCurrency, GROUP_KEYS.product);
  const groupsByProductId = groupBy(report.rows, (group) => group.productId);
  const allProducts = await db.select().from(products).orderBy(products.id);
  const rows = allProducts.flatMap((product) => {
    const groups = groupsByProductId[product.id];
    if (!groups) return [];
    return { product, qtyMilli: sumBy(groups, (group) => group.qtyMilli), ...sumAmounts(groups) };
  });
  return { ...report, rows: orderBy(rows, ['revenueMinor'], ['desc']) };
}
