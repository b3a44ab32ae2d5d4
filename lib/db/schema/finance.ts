import { isNotNull } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas } from '@/lib/api/types';
import { archivableColumns, syncedColumns } from '@/lib/db/synced-columns';

type ApiCategory = ApiSchemas['PullResponse.CategoryRow'];
type ApiTransaction = ApiSchemas['PullResponse.TransactionRow'];
export type CategoryKind = ApiCategory['kind'];
export type TransactionScope = NonNullable<ApiTransaction['scope']>;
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
  kind: text().$type<CategoryKind>().notNull(),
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
    scope: text().$type<TransactionScope>().notNull().default('business'),
    date: text().notNull(),
    currency: text().notNull(),
    /** Positive, except in a settlement that is a refund. */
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
    /** Local only: `note` without case and accents. */
    normalized_note: text().notNull().default(''),
  },
  (table) => [
    index('transactions_date').on(table.date, table.created_at, table.id),
    index('transactions_currency').on(table.currency),
    index('transactions_client').on(table.client_id, table.date),
    index('transactions_document').on(table.document_id),
    index('transactions_appointment').on(table.appointment_id),
  ],
);

/** Derived from transactions: one row per split, with what reports filter and convert by. */
export const transactionSplits = sqliteTable(
  'transaction_splits',
  {
    transaction_id: text().notNull(),
    split_index: integer().notNull(),
    date: text().notNull(),
    /** A settlement is income. */
    kind: text().$type<CategoryKind>().notNull(),
    scope: text().$type<TransactionScope>().notNull(),
    currency: text().notNull(),
    usd_rate: text(),
    account_id: text().notNull(),
    /** The whole transaction's amount in the account's currency. */
    account_amount_minor: integer().notNull(),
    category_id: text(),
    project_id: text(),
    place_id: text(),
    amount_minor: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.transaction_id, table.split_index] }),
    // A covering index: a report reads one contiguous range of it, and never the table.
    index('transaction_splits_date').on(
      table.date,
      table.transaction_id,
      table.split_index,
      table.kind,
      table.scope,
      table.currency,
      table.amount_minor,
      table.usd_rate,
      table.account_id,
      table.account_amount_minor,
      table.category_id,
      table.project_id,
      table.place_id,
    ),
    index('transaction_splits_category').on(table.category_id),
    index('transaction_splits_project').on(table.project_id).where(isNotNull(table.project_id)),
    index('transaction_splits_place').on(table.place_id).where(isNotNull(table.place_id)),
  ],
);

/** Derived from transactions: the signed amount that each one moved in each of its accounts. */
export const accountMovements = sqliteTable(
  'account_movements',
  {
    transaction_id: text().notNull(),
    account_id: text().notNull(),
    amount_minor: integer().notNull(),
  },
  (table) => [index('account_movements_transaction').on(table.transaction_id)],
);

/** The running sum of account_movements, so that reading a balance scans no history. */
export const accountTotals = sqliteTable('account_totals', {
  account_id: text().primaryKey(),
  total_minor: integer().notNull(),
  movement_count: integer().notNull().default(0),
});

export type Account = typeof accounts.$inferSelect;
export type Category = typeof categories.$inferSelect;
export type Transaction = typeof transactions.$inferSelect;
