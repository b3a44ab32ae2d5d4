import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas } from '@/lib/api/types';
import { syncedColumns } from '@/lib/db/synced-columns';

type ApiRow = ApiSchemas['PullResponse.NotificationRow'];

export const notifications = sqliteTable(
  'notifications',
  {
    ...syncedColumns,
    kind: text().$type<ApiRow['kind']>().notNull(),
    appointment_id: text().notNull(),
    client_name: text(),
    start_at: text().notNull(),
    previous_start_at: text(),
    channel: text().$type<NonNullable<ApiRow['channel']>>(),
    error: text(),
    read_at: text(),
    /** Local only: whether this device has already shown or skipped the row's alert. */
    alert_handled: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('notifications_created').on(table.created_at),
    index('notifications_unread').on(table.read_at, table.alert_handled),
  ],
);

export type OwnerNotification = typeof notifications.$inferSelect;
