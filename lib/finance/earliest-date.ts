import { min } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { ledgerEntries } from '@/lib/db/schema/balances';
import { transactions } from '@/lib/db/schema/finance';
import { documents } from '@/lib/db/schema/stock';
import type { PlainDate } from '@/lib/time/plain-date';

/** Returns the date of the first transaction, document or charge, or `maxDate` if that is earlier. */
export async function findEarliestDate(db: Db, maxDate: PlainDate): Promise<PlainDate> {
  let earliestDate = maxDate;
  for (const table of [transactions, documents, ledgerEntries]) {
    const [row] = await db.select({ date: min(table.date) }).from(table);
    if (row?.date && row.date < earliestDate) earliestDate = row.date;
  }
  return earliestDate;
}
