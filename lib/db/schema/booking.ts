import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/lib/db/synced-columns';
import type { Interval } from '@/lib/time/instant';

/** One row, whose id is the user's id. */
export const bookingSettings = sqliteTable('booking_settings', {
  ...syncedColumns,
  enabled: integer({ mode: 'boolean' }).notNull().default(false),
  schedule_id: text().notNull(),
  /** Null offers every active service. */
  service_ids: text({ mode: 'json' }).$type<string[]>(),
  auto_accept: integer({ mode: 'boolean' }).notNull().default(false),
  notice_period_min: integer().notNull().default(120),
  max_advance_days: integer().notNull().default(60),
  slot_padding_min: integer().notNull().default(0),
  block_other_schedules: integer({ mode: 'boolean' }).notNull().default(true),
  logo_id: text(),
});

/** What a visitor sent from the page. Its id is the id of the appointment that it created. */
export const bookingRequests = sqliteTable('booking_requests', {
  ...syncedColumns,
  request_id: text().notNull(),
  phone: text().notNull(),
  email: text(),
  initial_status: text().notNull(),
  /** Null when an existing client matched. */
  created_client_id: text(),
});

/** One row per device: the times of its personal events, without titles. */
export const personalBusyTimes = sqliteTable('personal_busy_times', {
  ...syncedColumns,
  intervals: text({ mode: 'json' }).$type<Interval[]>().notNull(),
});

export type BookingSettings = typeof bookingSettings.$inferSelect;
