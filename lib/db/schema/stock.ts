import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas } from '@/lib/api/types';
import { archivableColumns, syncedColumns } from '@/lib/db/synced-columns';

type ApiDocument = ApiSchemas['PullResponse.DocumentRow'];
export type DocumentKind = ApiDocument['kind'];
export type AdjustmentReason = NonNullable<ApiDocument['adjustment_reason']>;
export type MovementKind = 'sale' | 'purchase' | 'material' | AdjustmentReason;
export type ProductIcon = NonNullable<ApiSchemas['PullResponse.ProductRow']['icon']>;
export type Material = ApiSchemas['PullResponse.Material'];
export type UsedMaterial = Required<ApiSchemas['PullResponse.UsedMaterial']>;
export type DocumentLine = ApiSchemas['PullResponse.DocumentLine'];

export const products = sqliteTable('products', {
  ...archivableColumns,
  name: text().notNull(),
  unit: text().notNull(),
  icon: text().$type<ProductIcon>().notNull().default('box'),
  sale_price_minor: integer().notNull(),
  currency: text().notNull(),
  low_stock_qty: text(),
});

export const documents = sqliteTable(
  'documents',
  {
    ...syncedColumns,
    kind: text().$type<DocumentKind>().notNull(),
    adjustment_reason: text().$type<AdjustmentReason>(),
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
    index('documents_date').on(table.date, table.created_at),
    index('documents_kind').on(table.kind, table.date, table.created_at),
    index('documents_appointment').on(table.appointment_id),
  ],
);

/** Derived from documents.lines and appointments.materials. Quantities are in thousandths. */
export const stockMovements = sqliteTable(
  'stock_movements',
  {
    /** An appointment's id when `kind` is material, otherwise a document's. */
    source_id: text().notNull(),
    line_index: integer().notNull(),
    product_id: text().notNull(),
    kind: text().$type<MovementKind>().notNull(),
    date: text().notNull(),
    /** Orders one date's movements: a document's created_at or an appointment's start_at. */
    occurred_at: text().notNull(),
    qty_milli: integer().notNull(),
    /** The value stated by an incoming line, in the product's currency. */
    value_minor: integer(),
    /** The line total, in `currency`. */
    total_minor: integer().notNull().default(0),
    currency: text().notNull(),
    // The valuation writes the remaining columns; see MovementValuation.
    qty_change_milli: integer().notNull().default(0),
    value_change_minor: integer().notNull().default(0),
    stock_qty_milli: integer().notNull().default(0),
    stock_value_minor: integer().notNull().default(0),
    average_qty_milli: integer().notNull().default(0),
    average_value_minor: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.source_id, table.line_index] }),
    index('stock_movements_product').on(
      table.product_id,
      table.date,
      table.occurred_at,
      table.source_id,
      table.line_index,
    ),
    // Covers the reports.
    index('stock_movements_date').on(
      table.date,
      table.kind,
      table.product_id,
      table.currency,
      table.total_minor,
      table.qty_change_milli,
      table.value_change_minor,
    ),
  ],
);

/** Products whose movements from `from_date` on await valuation. */
export const staleProducts = sqliteTable('stale_products', {
  product_id: text().primaryKey(),
  from_date: text().notNull(),
  /** Whether a movement that can add stock was added, changed or removed. */
  has_incoming_change: integer({ mode: 'boolean' }).notNull(),
});

export type StockMovement = typeof stockMovements.$inferSelect;
export type Product = typeof products.$inferSelect;
export type StockDocument = typeof documents.$inferSelect;
