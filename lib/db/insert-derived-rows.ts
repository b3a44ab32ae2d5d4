import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';
import { selectJsonRows } from './json-rows';

/** Inserts any number of `rows`, which have the same keys, through one JSON parameter. */
export async function insertDerivedRows<T extends SQLiteTable>(
  db: Db,
  table: T,
  rows: T['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow);
  await db.run(sql`
    insert into ${table} (${sql.raw(columns.join(', '))})
    select * from ${selectJsonRows(rows, columns)}
  `);
}
