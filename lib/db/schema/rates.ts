import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Local only: rates downloaded from the server, or typed by the owner. */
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

export type ExchangeRate = typeof exchangeRates.$inferSelect;
export type RateDownload = typeof rateDownloads.$inferSelect;
