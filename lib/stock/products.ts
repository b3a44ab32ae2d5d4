import { and, eq, lte, ne, type SQL, sql } from 'drizzle-orm';
import { invariant, sortBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { documents, type Product, products, stockMovements } from '@/lib/db/schema/stock';
import { divideRounded } from '@/lib/money/arithmetic';
import { normalizeText } from '@/lib/text/normalize-text';
import type { PlainDate } from '@/lib/time/plain-date';

import { NEWEST_MOVEMENT_FIRST, STOCK_STATE_COLUMNS } from './movement-columns';
import { MILLI_PER_UNIT, toMilli } from './quantity';
import { EMPTY_STOCK, type StockState } from './valuation';

export interface StockedProduct extends Product, StockState {
  hasMovements: boolean;
  normalizedName: string;
}

export type StockWarning = 'negative' | 'out' | 'low';

/** The tables from which stock and costs are derived. */
export const STOCK_TABLES = [products, documents, appointments];

function matchLatestMovement(db: Db, date?: PlainDate): SQL {
  const latestRowId = db
    .select({ rowId: sql`rowid` })
    .from(stockMovements)
    .where(
      and(
        eq(stockMovements.product_id, products.id),
        date ? lte(stockMovements.date, date) : undefined,
      ),
    )
    .orderBy(...NEWEST_MOVEMENT_FIRST)
    .limit(1);
  return sql`${stockMovements}.rowid = ${latestRowId}`;
}

async function selectProducts(db: Db, filter?: SQL, date?: PlainDate): Promise<StockedProduct[]> {
  const rows = await db
    .select({ product: products, state: STOCK_STATE_COLUMNS })
    .from(products)
    .leftJoin(stockMovements, matchLatestMovement(db, date))
    .where(filter);
  return rows.map(({ product, state }) => ({
    ...product,
    ...(state ?? EMPTY_STOCK),
    hasMovements: state !== null,
    normalizedName: normalizeText(product.name),
  }));
}

/** Returns every product by name, archived ones included, with its stock at the end of `date`. */
export async function listProducts(db: Db, date?: PlainDate): Promise<StockedProduct[]> {
  return sortBy(await selectProducts(db, undefined, date), ['normalizedName']);
}

/** Products are archived and never deleted, so a known `productId` always has a row. */
export async function getProduct(db: Db, productId: string): Promise<StockedProduct> {
  const [product] = await selectProducts(db, eq(products.id, productId));
  invariant(product, `products has no row with id ${productId}`);
  return product;
}

/** Maps the id of each product that is not in `baseCurrency` to its currency. */
export async function loadForeignProductCurrencies(
  db: Db,
  baseCurrency: string,
): Promise<Record<string, string>> {
  const { id, currency } = products;
  const rows = await db.select({ id, currency }).from(products).where(ne(currency, baseCurrency));
  return Object.fromEntries(rows.map((row) => [row.id, row.currency]));
}

export function searchProducts(
  allProducts: StockedProduct[],
  { query, isArchived }: { query: string; isArchived: boolean },
): StockedProduct[] {
  const terms = normalizeText(query).split(' ');
  return allProducts.filter(
    ({ archived, normalizedName }) =>
      archived === isArchived && terms.every((term) => normalizedName.includes(term)),
  );
}

export function getStockWarning(product: StockedProduct): StockWarning | null {
  if (product.archived) return null;
  if (product.stock_qty_milli < 0) return 'negative';
  if (product.low_stock_qty === null) return null;
  if (product.stock_qty_milli === 0) return 'out';
  return product.stock_qty_milli <= toMilli(product.low_stock_qty) ? 'low' : null;
}

/** Returns the profit as a percentage of the sale price, or null without a price or a cost. */
export function calculateMarginPercent(product: StockedProduct): number | null {
  const revenue = BigInt(product.sale_price_minor) * BigInt(product.average_qty_milli);
  if (revenue === 0n) return null;
  const cost = BigInt(product.average_value_minor) * BigInt(MILLI_PER_UNIT);
  return divideRounded(100n * (revenue - cost), revenue);
}
