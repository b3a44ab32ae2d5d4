import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas } from '@/lib/api/types';
import { syncedColumns } from '@/lib/db/synced-columns';

type ApiMessage = ApiSchemas['PullResponse.MessageRow'];
export type MessageTemplate = ApiSchemas['PullResponse.MessageTemplate'];

export const messages = sqliteTable(
  'messages',
  {
    ...syncedColumns,
    client_id: text().notNull(),
    appointment_id: text(),
    channel: text().$type<ApiMessage['channel']>().notNull(),
    body: text().notNull(),
    auto: integer({ mode: 'boolean' }).notNull().default(false),
    status: text().$type<NonNullable<ApiMessage['status']>>().notNull().default('opened_external'),
    error: text(),
    /** Null for a hand-sent message. */
    kind: text().$type<NonNullable<ApiMessage['kind']>>(),
    /** The start that an automatic message announces. */
    appointment_start_at: text(),
  },
  (table) => [
    index('messages_client').on(table.client_id, table.created_at),
    index('messages_appointment').on(table.appointment_id, table.created_at),
    index('messages_created').on(table.created_at),
    index('messages_status').on(table.status, table.created_at),
    index('messages_channel').on(table.channel, table.created_at),
  ],
);

/** One row, whose id is the user's id. */
export const reminderSettings = sqliteTable('reminder_settings', {
  ...syncedColumns,
  lead_times_min: text({ mode: 'json' }).$type<number[]>().notNull(),
  reminder_template: text().notNull(),
  sms_enabled: integer({ mode: 'boolean' }).notNull(),
  telegram_enabled: integer({ mode: 'boolean' }).notNull(),
  sent_alerts_enabled: integer({ mode: 'boolean' }).notNull(),
  message_templates: text({ mode: 'json' }).$type<MessageTemplate[]>().notNull(),
});

export type Message = typeof messages.$inferSelect;
export type ReminderSettings = typeof reminderSettings.$inferSelect;
