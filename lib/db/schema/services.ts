import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { archivableColumns } from '@/lib/db/synced-columns';

import type { Material } from './stock';

export const services = sqliteTable('services', {
  ...archivableColumns,
  name: text().notNull(),
  price_minor: integer().notNull(),
  currency: text().notNull(),
  duration_min: integer().notNull(),
  color: text().notNull(),
  materials: text({ mode: 'json' }).$type<Material[]>().notNull().default([]),
});

export type Service = typeof services.$inferSelect;
