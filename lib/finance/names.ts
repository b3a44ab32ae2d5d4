import { sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { accounts, categories, places, projects } from '@/lib/db/schema/finance';
import { services } from '@/lib/db/schema/services';

export type NamesById = Map<string | null | undefined, string>;

/** The small tables whose names a transaction shows. */
export const NAMED_TABLES = [accounts, categories, places, projects, services];

export async function loadNames(db: Db): Promise<NamesById> {
  const selects = NAMED_TABLES.map((table) => sql`select id, name from ${table}`);
  return new Map(await db.values<[string, string]>(sql.join(selects, sql` union all `)));
}
