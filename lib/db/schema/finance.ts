import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas } from '@/lib/api/types';
import { archivableColumns, syncedColumns } from '@/lib/db/synced-columns';

type ApiCategory = ApiSchemas['PullResponse.CategoryRow'];
type ApiTransaction = ApiSchemas['PullResponse.TransactionRow'];
export type TransactionSplit = ApiSchemas['PullResponse.TransactionSplit'];

export const accounts = sqliteTable('accounts', {
  ...archivableColumns,
  name: text().notNull(),
  currency: text().notNull(),
  opening_balance_minor: integer().notNull().default(0),
});

const treeNodeColumns = {
  ...archivableColumns,
  parent_id: text(),
  name: text().notNull(),
  sort_order: integer().notNull().default(0),
};

export const categories = sqliteTable('categories', {
  ...treeNodeColumns,
  kind: text().$type<ApiCategory['kind']>().notNull(),
  /** The postings that use this category, whatever the owner renames it to. */
  default_for: text().$type<ApiCategory['default_for']>(),
});
export const projects = sqliteTable('projects', treeNodeColumns);
export const places = sqliteTable('places', treeNodeColumns);

export const transactions = sqliteTable(
  'transactions',
  {
    ...syncedColumns,
    type: text().$type<ApiTransaction['type']>().notNull(),
    scope: text().$type<ApiTransaction['scope']>().notNull().default('business'),
    date: text().notNull(),
    currency: text().notNull(),
    amount_minor: integer().notNull(),
    /** Units of `currency` per USD, when the owner typed a rate. */
    usd_rate: text(),
    account_id: text().notNull(),
    /** The amount that the account moved, in the account's currency. */
    account_amount_minor: integer().notNull(),
    to_account_id: text(),
    to_amount_minor: integer(),
    client_id: text(),
    document_id: text(),
    appointment_id: text(),
    splits: text({ mode: 'json' }).$type<TransactionSplit[]>().notNull(),
    note: text().notNull().default(''),
  },
  (table) => [
    index('transactions_date').on(table.date, table.created_at),
    index('transactions_client').on(table.client_id, table.date),
    index('transactions_document').on(table.document_id),
    index('transactions_appointment').on(table.appointment_id),
  ],
);

export type Account = typeof accounts.$inferSelect;
export type Category = typeof categories.$inferSelect;
export type Transaction = typeof transactions.$inferSelect;
