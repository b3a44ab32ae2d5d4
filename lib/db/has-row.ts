import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

export async function hasRow(db: Db, table: SQLiteTable, filter?: SQL): Promise<boolean> {
  const rows = await db
    .select({ found: sql`1` })
    .from(table)
    .where(filter)
    .limit(1);
  return rows.length > 0;
}
