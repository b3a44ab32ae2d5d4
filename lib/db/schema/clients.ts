import { desc } from 'drizzle-orm';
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
    /** The resource name of the linked Google contact. */
    contact_ref: text(),
    /** Local only: `name` without case and accents. */
    normalized_name: text().notNull().default(''),
    /** Local only: the id and start of the latest completed appointment. */
    last_visit_id: text(),
    last_visit_at: text(),
  },
  (table) => [
    index('clients_name').on(table.archived, table.normalized_name, table.id),
    index('clients_last_visit').on(
      table.archived,
      desc(table.last_visit_at),
      table.normalized_name,
      table.id,
    ),
    index('clients_last_visit_id').on(table.last_visit_id),
    index('clients_updated').on(table.updated_at),
  ],
);

/** Derived from clients. */
export const clientSearchTokens = sqliteTable(
  'client_search_tokens',
  { token: text().notNull(), client_id: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.token, table.client_id] }),
    index('client_search_tokens_client').on(table.client_id, table.token),
  ],
);

export type Client = typeof clients.$inferSelect;
