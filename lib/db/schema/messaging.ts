import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas } from '@/lib/api/types';
import { syncedColumns } from '@/lib/db/synced-columns';

type ApiMessage = ApiSchemas['PullResponse.MessageRow'];

export const messages = sqliteTable(
  'messages',
  {
    ...syncedColumns,
    client_id: text().notNull(),
    appointment_id: text(),
    channel: text().$type<ApiMessage['channel']>().notNull(),
    body: text().notNull(),
    auto: integer({ mode: 'boolean' }).notNull().default(false),
    status: text().$type<ApiMessage['status']>().notNull().default('opened_external'),
    error: text(),
  },
  (table) => [
    index('messages_client').on(table.client_id, table.created_at),
    index('messages_appointment').on(table.appointment_id),
    index('messages_created').on(table.created_at),
  ],
);

export type Message = typeof messages.$inferSelect;
