import { count, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

/** Counts the rows of `table` that match `condition`, and stops reading at `maxCount`. */
export async function countRowsUpTo(
  db: Db,
  table: SQLiteTable,
  condition: SQL,
  maxCount: number,
): Promise<number> {
  const sample = db
    .select({ matched: sql`1` })
    .from(table)
    .where(condition)
    .limit(maxCount);
  const row = await db.select({ rowCount: count() }).from(sample.as('sample')).get();
  return row?.rowCount ?? 0;
}
