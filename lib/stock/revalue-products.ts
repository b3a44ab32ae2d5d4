import { and, eq, gte, lt, type SQL, sql, type Table } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { selectJsonRows } from '@/lib/db/json-rows';
import { products, staleProducts, stockMovements } from '@/lib/db/schema/stock';

import {
  NEWEST_MOVEMENT_FIRST,
  OLDEST_MOVEMENT_FIRST,
  STOCK_STATE_COLUMNS,
} from './movement-columns';
import {
  calculateStockValuation,
  EMPTY_STOCK,
  type MovementInput,
  OUTGOING_KINDS,
  type StockState,
} from './valuation';

type StaleProduct = typeof staleProducts.$inferSelect;

interface Replay {
  openingState: StockState;
  movements: (MovementInput & { rowId: number })[];
}

const { product_id, date, occurred_at, source_id, line_index, kind, qty_milli, value_minor } =
  stockMovements;

const VALUATION_COLUMNS = [
  'qty_change_milli',
  'value_change_minor',
  ...Object.keys(STOCK_STATE_COLUMNS),
];
const VALUATION_ASSIGNMENTS = sql.raw(
  VALUATION_COLUMNS.map((column) => `${column} = valuation.${column}`).join(', '),
);

/** Loads the movements after the latest one that matches `checkpointFilter`. */
async function loadReplay(db: Db, productId: string, checkpointFilter?: SQL): Promise<Replay> {
  const [checkpoint] = await db
    .select({ state: STOCK_STATE_COLUMNS, sortKey: { date, occurred_at, source_id, line_index } })
    .from(stockMovements)
    .where(and(eq(product_id, productId), checkpointFilter))
    .orderBy(...NEWEST_MOVEMENT_FIRST)
    .limit(1);
  const isAfterCheckpoint =
    checkpoint && sql`${OLDEST_MOVEMENT_FIRST} > ${Object.values(checkpoint.sortKey)}`;
  const movements = await db
    .select({ rowId: sql<number>`rowid`, kind, qty_milli, value_minor })
    .from(stockMovements)
    .where(and(eq(product_id, productId), isAfterCheckpoint))
    .orderBy(...OLDEST_MOVEMENT_FIRST);
  return { openingState: checkpoint?.state ?? EMPTY_STOCK, movements };
}

/** Starts at `from_date`, unless incoming stock can reprice a deficit from before that date. */
async function loadShortestReplay(db: Db, product: StaleProduct): Promise<Replay> {
  const isUnchanged = lt(date, product.from_date);
  const replay = await loadReplay(db, product.product_id, isUnchanged);
  const involvesIncomingStock =
    product.has_incoming_change ||
    replay.movements.some((movement) => !OUTGOING_KINDS.includes(movement.kind));
  if (replay.openingState.stock_qty_milli >= 0 || !involvesIncomingStock) return replay;
  const hasNoDeficit = gte(stockMovements.stock_qty_milli, 0);
  return loadReplay(db, product.product_id, and(isUnchanged, hasNoDeficit));
}

async function revalueProduct(db: Db, product: StaleProduct): Promise<void> {
  const { openingState, movements } = await loadShortestReplay(db, product);
  const valuations = calculateStockValuation(movements, openingState);
  const rows = movements.map(({ rowId }, index) => ({ rowId, ...valuations[index] }));
  await db.run(sql`
    update ${stockMovements} set ${VALUATION_ASSIGNMENTS}
    from ${selectJsonRows(rows, ['rowId', ...VALUATION_COLUMNS])} valuation
    where ${stockMovements}.rowid = valuation.rowId
  `);
}

/** Reports a change to `products`, which every query of stock or cost names among its tables. */
export async function revalueStaleProducts(db: Db): Promise<Table[]> {
  const pendingProducts = await db.delete(staleProducts).returning();
  for (const product of pendingProducts) await revalueProduct(db, product);
  return pendingProducts.length > 0 ? [products] : [];
}
