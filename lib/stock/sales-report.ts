import { and, between, eq, exists, inArray, ne, or, sql } from 'drizzle-orm';
import { groupBy, orderBy, sortBy, sumBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type Product, products, stockMovements } from '@/lib/db/schema/stock';
import type { Period } from '@/lib/finance/period';
import { type Money, sumByCurrency } from '@/lib/money/money';
import { loadConverter } from '@/lib/rates/converter';
import type { PlainDate } from '@/lib/time/plain-date';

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
type GroupColumn = typeof stockMovements.date | typeof stockMovements.product_id;

interface StoredGroup extends Omit<SalesGroup, 'profitMinor'> {
  /** The currency of `revenueMinor`. `costMinor` is in `productCurrency`. */
  currency: string;
  productCurrency: string;
}

function sumAmounts(groups: SalesAmounts[]): SalesAmounts {
  const revenueMinor = sumBy(groups, (group) => group.revenueMinor);
  const costMinor = sumBy(groups, (group) => group.costMinor);
  return { revenueMinor, costMinor, profitMinor: revenueMinor - costMinor };
}

/**
 * Lines that need conversion are grouped by date and product whatever `groupColumn` is, so both
 * reports round the same amounts and have equal totals.
 */
function listStoredGroups(
  db: Db,
  period: Period,
  baseCurrency: string,
  groupColumn: GroupColumn,
): Promise<StoredGroup[]> {
  const { date, product_id, currency, kind } = stockMovements;
  const foreignProductIds = db
    .select({ id: products.id })
    .from(products)
    .where(ne(products.currency, baseCurrency));
  const needsConversion = or(ne(currency, baseCurrency), inArray(product_id, foreignProductIds));
  const productCurrency = db
    .select({ currency: products.currency })
    .from(products)
    .where(eq(products.id, product_id));
  return db
    .select({
      date,
      productId: product_id,
      currency,
      productCurrency: sql<string>`${productCurrency}`,
      qtyMilli: sql<number>`-sum(${stockMovements.qty_change_milli})`,
      revenueMinor: sql<number>`sum(${stockMovements.total_minor})`,
      costMinor: sql<number>`-sum(${stockMovements.value_change_minor})`,
    })
    .from(stockMovements)
    .where(and(between(date, period.startDate, period.endDate), eq(kind, 'sale')))
    .groupBy(groupColumn, sql`iif(${needsConversion}, ${date} || ${product_id} || ${currency}, '')`)
    .having(exists(productCurrency));
}

async function listSalesGroups(
  db: Db,
  period: Period,
  baseCurrency: string,
  groupColumn: GroupColumn,
): Promise<SalesReport<SalesGroup>> {
  const convert = await loadConverter(db, baseCurrency, period);
  const rows: SalesGroup[] = [];
  const unconvertedGroups: StoredGroup[] = [];
  for (const group of await listStoredGroups(db, period, baseCurrency, groupColumn)) {
    const { date, productId, qtyMilli } = group;
    const revenueMinor = convert(group.revenueMinor, group.currency, date);
    const costMinor = convert(group.costMinor, group.productCurrency, date);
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
  const report = await listSalesGroups(db, period, baseCurrency, stockMovements.date);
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
  const report = await listSalesGroups(db, period, baseCurrency, stockMovements.product_id);
  const groupsByProductId = groupBy(report.rows, (group) => group.productId);
  const allProducts = await db.select().from(products).orderBy(products.id);
  const rows = allProducts.flatMap((product) => {
    const groups = groupsByProductId[product.id];
    if (!groups) return [];
    return { product, qtyMilli: sumBy(groups, (group) => group.qtyMilli), ...sumAmounts(groups) };
  });
  return { ...report, rows: orderBy(rows, ['revenueMinor'], ['desc']) };
}
