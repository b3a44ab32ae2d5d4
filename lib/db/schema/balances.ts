import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export type LedgerEntryKind = 'appointment' | 'fee' | 'sale' | 'payment';

/** Clients' charges and payments, derived from appointments, documents and transactions. */
export const ledgerEntries = sqliteTable(
  'ledger_entries',
  {
    source_id: text().primaryKey(),
    client_id: text().notNull(),
    kind: text().$type<LedgerEntryKind>().notNull(),
    date: text().notNull(),
    /** Orders one date's entries. */
    occurred_at: text().notNull(),
    currency: text().notNull(),
    /** The change to the balance: positive for a charge or a refund, negative for a payment. */
    amount_minor: integer().notNull(),
  },
  (table) => [
    index('ledger_entries_client').on(table.client_id, table.date, table.occurred_at),
    // Covers the refresh of visit_dates.
    index('ledger_entries_visits')
      .on(table.client_id, table.kind, table.date)
      .where(sql`kind = 'appointment'`),
    // Covers the settlements report, and is in the order by which revenue is grouped.
    index('ledger_entries_date').on(
      table.date,
      table.kind,
      table.currency,
      table.client_id,
      table.amount_minor,
    ),
  ],
);

/** The sums of ledger_entries. A positive balance is debt, and a negative one credit. */
export const clientBalances = sqliteTable(
  'client_balances',
  {
    client_id: text().notNull(),
    currency: text().notNull(),
    balance_minor: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.client_id, table.currency] }),
    index('client_balances_nonzero')
      .on(table.client_id, table.currency, table.balance_minor)
      .where(sql`balance_minor <> 0`),
  ],
);

/** At most one row: the time zone that dated the appointments' ledger entries and movements. */
export const postingTimeZones = sqliteTable('posting_time_zones', {
  time_zone: text().primaryKey(),
});

export type LedgerEntry = typeof ledgerEntries.$inferSelect;
export type ClientBalance = typeof clientBalances.$inferSelect;
