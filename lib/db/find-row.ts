import { eq } from 'drizzle-orm';

import type { Db } from './database';
import type { RowOf, SyncedTable } from './synced-columns';

export async function findRow<Table extends SyncedTable>(
  db: Db,
  table: Table,
  id: string,
): Promise<RowOf<Table> | null> {
  const row = await db
    .select()
    .from(table as SyncedTable)
    .where(eq(table.id, id))
    .get();
  return row ?? null;
}
