import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { archivableColumns } from '@/lib/db/synced-columns';

export const services = sqliteTable('services', {
  ...archivableColumns,
  name: text().notNull(),
  price_minor: integer().notNull(),
  currency: text().notNull(),
  duration_min: integer().notNull(),
  color: text().notNull(),
});

export type Service = typeof services.$inferSelect;
