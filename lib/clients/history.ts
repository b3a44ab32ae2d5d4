import { eq } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { transactions } from '@/lib/db/schema/finance';
import { documents } from '@/lib/db/schema/stock';

/** The server refuses to delete a client with a row in the same tables. */
export async function hasClientHistory(db: Db, clientId: string): Promise<boolean> {
  for (const table of [appointments, documents, transactions]) {
    if ((await db.$count(table, eq(table.client_id, clientId))) > 0) return true;
  }
  return false;
}
