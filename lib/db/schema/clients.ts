import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { archivableColumns } from '@/lib/db/synced-columns';

export const clients = sqliteTable(
  'clients',
  {
    ...archivableColumns,
    name: text().notNull(),
    /** E.164. */
    phones: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    email: text(),
    telegram_username: text(),
    telegram_chat_id: text(),
    /** `YYYY-MM-DD`, or `--MM-DD` when the year is unknown. */
    birthday: text(),
    reminders_enabled: integer({ mode: 'boolean' }).notNull().default(true),
    note: text().notNull().default(''),
    contact_ref: text(),
    /** Local only: `name` without case and accents. */
    normalized_name: text().notNull().default(''),
  },
  (table) => [index('clients_name').on(table.archived, table.normalized_name)],
);

/** Derived from clients. */
export const clientSearchTokens = sqliteTable(
  'client_search_tokens',
  { token: text().notNull(), client_id: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.token, table.client_id] }),
    index('client_search_tokens_client').on(table.client_id),
  ],
);

export type Client = typeof clients.$inferSelect;
