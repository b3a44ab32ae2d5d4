import { sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { clientBalances } from '@/lib/db/schema/balances';
import { accounts, transactions } from '@/lib/db/schema/finance';
import { profiles } from '@/lib/db/schema/profiles';
import { services } from '@/lib/db/schema/services';
import { documents, products } from '@/lib/db/schema/stock';
import { selectDistinctValues } from '@/lib/db/sql';

/** The tables whose changes can bring a currency into use. */
export const CURRENCY_TABLES = [accounts, documents, products, profiles, services, transactions];

/** Returns the base currency and every other one that the business uses, in alphabetical order. */
export async function listUsedCurrencies(db: Db): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    ${selectDistinctValues(transactions.currency)}
    union select base_currency from ${profiles}
    union select currency from ${accounts}
    union select currency from ${products}
    union select currency from ${services}
    union select currency from ${clientBalances} where balance_minor <> 0
    order by 1
  `);
  return rows.flat();
}
