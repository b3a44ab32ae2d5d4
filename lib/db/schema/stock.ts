import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas } from '@/lib/api/types';
import { archivableColumns, syncedColumns } from '@/lib/db/synced-columns';

export type DocumentKind = ApiSchemas['PullResponse.DocumentRow']['kind'];
export type DocumentLine = ApiSchemas['PullResponse.DocumentLine'];

export const products = sqliteTable('products', {
  ...archivableColumns,
  name: text().notNull(),
  unit: text().notNull(),
  sale_price_minor: integer().notNull(),
  currency: text().notNull(),
  low_stock_qty: text(),
});

export const documents = sqliteTable(
  'documents',
  {
    ...syncedColumns,
    kind: text().$type<DocumentKind>().notNull(),
    client_id: text(),
    supplier_name: text().notNull().default(''),
    appointment_id: text(),
    date: text().notNull(),
    currency: text().notNull(),
    lines: text({ mode: 'json' }).$type<DocumentLine[]>().notNull(),
  },
  (table) => [
    index('documents_client').on(table.client_id, table.date),
    index('documents_created').on(table.created_at),
  ],
);

export type Product = typeof products.$inferSelect;
export type StockDocument = typeof documents.$inferSelect;
