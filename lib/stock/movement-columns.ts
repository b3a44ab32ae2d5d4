import { desc } from 'drizzle-orm';

import { stockMovements } from '@/lib/db/schema/stock';

export const OLDEST_MOVEMENT_FIRST = [
  stockMovements.date,
  stockMovements.occurred_at,
  stockMovements.source_id,
  stockMovements.line_index,
];

export const NEWEST_MOVEMENT_FIRST = OLDEST_MOVEMENT_FIRST.map((column) => desc(column));

export const STOCK_STATE_COLUMNS = {
  stock_qty_milli: stockMovements.stock_qty_milli,
  stock_value_minor: stockMovements.stock_value_minor,
  average_qty_milli: stockMovements.average_qty_milli,
  average_value_minor: stockMovements.average_value_minor,
};
