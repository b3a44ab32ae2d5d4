import { and, between, eq, ne, or, sql } from 'drizzle-orm';
import { groupBy, keyBy, orderBy, sortBy, sumBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type Product, products, stockMovements } from '@/lib/db/schema/stock';
import { isAnyOf } from '@/lib/db/sql';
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

type SalesGroup = DailySalesRow & ProductSalesRow;
type GroupColumn = typeof stockMovements.date | typeof stockMovements.product_id;

interface StoredGroup extends Omit<SalesGroup, 'profitMinor'> {
  /** The currency of `revenueMinor`. `costMinor` is in the product's currency. */
  currency: string;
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
async function listStoredGroups(
  db: Db,
  period: Period,
  baseCurrency: string,
  groupColumn: GroupColumn,
): Promise<StoredGroup[]> {
  const { date, product_id, currency, kind } = stockMovements;
  const allProducts = await db.select().from(products);
  const foreignProductIds = allProducts
    .filter((product) => product.currency !== baseCurrency)
    .map((product) => product.id);
  const needsConversion = or(ne(currency, baseCurrency), isAnyOf(product_id, foreignProductIds));
  const rows = await db
    .select({
      date,
      product_id,
      currency,
      qtyMilli: sql<number>`-sum(${stockMovements.qty_change_milli})`,
      revenueMinor: sql<number>`sum(${stockMovements.total_minor})`,
      costMinor: sql<number>`-sum(${stockMovements.value_change_minor})`,
    })
    .from(stockMovements)
    .where(and(between(date, period.startDate, period.endDate), eq(kind, 'sale')))
    .groupBy(
      groupColumn,
      sql`iif(${needsConversion}, ${date} || ${product_id} || ${currency}, '')`,
    );
  const productsById = keyBy(allProducts, (product) => product.id);
  return rows.flatMap((row) => {
    const product = productsById[row.product_id];
    return product ? [{ ...row, product }] : [];
  });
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
    const revenueMinor = convert(group.revenueMinor, group.currency, group.date);
    const costMinor = convert(group.costMinor, group.product.currency, group.date);
    if (revenueMinor === null || costMinor === null) unconvertedGroups.push(group);
    else rows.push({ ...group, revenueMinor, costMinor, profitMinor: revenueMinor - costMinor });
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
  const rowsByProduct = new Map<Product, ProductSalesRow>();
  for (const group of report.rows) {
    const row = rowsByProduct.get(group.product);
    rowsByProduct.set(group.product, {
      product: group.product,
      qtyMilli: group.qtyMilli + (row?.qtyMilli ?? 0),
      ...sumAmounts(row ? [row, group] : [group]),
    });
  }
  return { ...report, rows: orderBy([...rowsByProduct.values()], ['revenueMinor'], ['desc']) };
}
