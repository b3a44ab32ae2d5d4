import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas } from '@/lib/api/types';
import { syncedColumns } from '@/lib/db/synced-columns';

import type { UsedMaterial } from './stock';

type ApiRow = Required<ApiSchemas['PullResponse.AppointmentRow']>;
export type AppointmentStatus = ApiRow['status'];
export type SeriesFrequency = NonNullable<ApiRow['series_frequency']>;

export const appointments = sqliteTable(
  'appointments',
  {
    ...syncedColumns,
    client_id: text().notNull(),
    schedule_id: text().notNull(),
    /** Shared by the appointments that were booked with one recurrence rule. */
    series_id: text(),
    /** Null, as is `series_date`, in a series that version 1.0 booked. */
    series_frequency: text().$type<SeriesFrequency>(),
    /** The date that the series' rule generated. A move keeps it. */
    series_date: text(),
    start_at: text().notNull(),
    end_at: text().notNull(),
    service_ids: text({ mode: 'json' }).$type<string[]>().notNull(),
    /** Each service's price when it was booked, by service id. */
    service_prices_minor: text({ mode: 'json' }).$type<Record<string, number>>().notNull(),
    price_minor: integer().notNull(),
    currency: text().notNull(),
    status: text().$type<AppointmentStatus>().notNull().default('booked'),
    source: text().$type<ApiRow['source']>().notNull().default('app'),
    reminder_status: text().$type<ApiRow['reminder_status']>().notNull().default('none'),
    /** A chat that the client linked on the booking page, for this booking only. */
    telegram_chat_id: text(),
    confirmation: text({ mode: 'json' }).$type<NonNullable<ApiRow['confirmation']>>(),
    /**
     * `start_at` before each cancellation or move by the client. Only the server appends to it; a
     * push repeats it to show which of those changes this device has pulled.
     */
    previous_starts: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** Online bookings that the owner chose to overlap. The server raises no alert for them. */
    known_overlap_ids: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    note: text().notNull().default(''),
    /** Taken from stock while the status is completed. */
    materials: text({ mode: 'json' }).$type<UsedMaterial[]>().notNull().default([]),
    /** Charged while the status is no_show or cancelled. */
    fee_minor: integer().notNull().default(0),
  },
  (table) => [
    index('appointments_start').on(table.start_at),
    index('appointments_client').on(table.client_id, table.start_at),
    index('appointments_created').on(table.created_at),
    index('appointments_schedule').on(table.schedule_id, table.start_at),
    index('appointments_series')
      .on(table.series_id, table.start_at)
      .where(sql`series_id is not null`),
    // Partial, so that a query for completed appointments never prefers it to a selective index.
    index('appointments_open')
      .on(table.status, table.start_at)
      .where(sql`status = 'booked' or status = 'pending_online'`),
  ],
);

/** Derived from appointments.service_ids. */
export const appointmentServices = sqliteTable(
  'appointment_services',
  { appointment_id: text().notNull(), service_id: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.appointment_id, table.service_id] }),
    index('appointment_services_service').on(table.service_id),
  ],
);

/** Derived from appointments.note. */
export const appointmentNoteTokens = sqliteTable(
  'appointment_note_tokens',
  { token: text().notNull(), appointment_id: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.token, table.appointment_id] }),
    index('appointment_note_tokens_appointment').on(table.appointment_id),
  ],
);

export type Appointment = typeof appointments.$inferSelect;
