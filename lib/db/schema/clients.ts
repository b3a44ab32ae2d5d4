import { desc, sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
    /** Local only: the start of the latest completed appointment. */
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
    index('clients_birthday').on(sql`substr(birthday, -5)`, table.archived),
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

/** Derived from ledger_entries: one row for each date on which a client had a visit. */
export const visitDates = sqliteTable(
  'visit_dates',
  {
    client_id: text().notNull(),
    date: text().notNull(),
    /** The date of the client's visit before this one. Null for the first visit. */
    previous_date: text(),
  },
  (table) => [
    index('visit_dates_client').on(table.client_id),
    index('visit_dates_date').on(table.date, table.previous_date),
  ],
);

/** Derived from visit_dates, for each client with visits on three or more dates. */
export const visitIntervals = sqliteTable(
  'visit_intervals',
  {
    client_id: text().primaryKey(),
    last_visit_date: text().notNull(),
    median_interval_days: real().notNull(),
    /** When the client becomes due, in days since 1970-01-01. It can be fractional. */
    due_epoch_day: real().notNull(),
  },
  (table) => [index('visit_intervals_due').on(table.due_epoch_day)],
);

/** Clients whose visits changed, and whose `last_visit_at` and visit rows await a refresh. */
export const staleClients = sqliteTable('stale_clients', { client_id: text().primaryKey() });

export type Client = typeof clients.$inferSelect;
