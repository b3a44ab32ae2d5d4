import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/lib/db/synced-columns';

/** One row, whose id is the user's id. */
export const profiles = sqliteTable('profiles', {
  ...syncedColumns,
  business_name: text().notNull().default(''),
  business_address: text().notNull().default(''),
  time_zone: text().notNull(),
  region: text().notNull(),
  locale: text().notNull(),
  base_currency: text().notNull(),
});

export type Profile = typeof profiles.$inferSelect;
