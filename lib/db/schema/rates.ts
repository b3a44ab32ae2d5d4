import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/lib/db/synced-columns';

/** Local only: rates downloaded from the server. */
export const exchangeRates = sqliteTable(
  'exchange_rates',
  {
    currency: text().notNull(),
    date: text().notNull(),
    /** Units of `currency` per USD, as a decimal string. */
    per_usd: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.currency, table.date] })],
);

/** Local only: what this device has requested and received for each currency. */
export const rateDownloads = sqliteTable('rate_downloads', {
  currency: text().primaryKey(),
  requested_start_date: text().notNull(),
  requested_at: text().notNull(),
  /** The next request starts here: the rates up to this date are complete. */
  resume_date: text().notNull(),
});

/** Rates that the owner typed. They sync, so that every device shows the same totals. */
export const typedRates = sqliteTable('typed_rates', {
  ...syncedColumns,
  currency: text().notNull(),
  date: text().notNull(),
  /** Units of `currency` per USD, as a decimal string. */
  usd_rate: text().notNull(),
});

/** The tables that a conversion reads. */
export const RATE_TABLES = [exchangeRates, typedRates];

export type TypedRate = typeof typedRates.$inferSelect;
export type ExchangeRate = typeof exchangeRates.$inferSelect;
export type RateDownload = typeof rateDownloads.$inferSelect;
