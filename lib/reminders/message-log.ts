import { and, desc, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import type { Appointment } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { type Message, messages } from '@/lib/db/schema/messaging';
import type { Channel } from '@/lib/messaging/channels';
import type { Instant } from '@/lib/time/instant';

import { isCurrentMessage } from './reminder-contexts';

export const STATUS_FILTERS = ['all', 'failed', 'queued', 'sent', 'opened_external'] as const;

export interface MessageLogFilter {
  status: (typeof STATUS_FILTERS)[number];
  channel: Channel | 'all';
}

export interface LoggedMessage extends Message {
  clientName: string | null;
}

export const EMPTY_LOG_FILTER: MessageLogFilter = { status: 'all', channel: 'all' };

function matchStatus(status: MessageLogFilter['status']): SQL | undefined {
  if (status === 'all') return undefined;
  if (status !== 'sent') return eq(messages.status, status);
  // Most rows match, so the unary plus makes SQLite walk messages_created instead of sorting them.
  return inArray(sql`+${messages.status}`, ['sent', 'delivered']);
}

export function listLoggedMessages(
  db: Db,
  { status, channel }: MessageLogFilter,
  limit: number,
): Promise<LoggedMessage[]> {
  return db
    .select({ ...getTableColumns(messages), clientName: clients.name })
    .from(messages)
    .leftJoin(clients, eq(clients.id, messages.client_id))
    .where(and(matchStatus(status), channel === 'all' ? undefined : eq(messages.channel, channel)))
    .orderBy(desc(messages.created_at))
    .limit(limit);
}

/** Whether the text of a failed `message` is still true, and so can be sent by hand. */
export function canResendMessage(
  message: Message,
  appointment: Appointment,
  now: Instant,
): boolean {
  if (!isCurrentMessage(message, appointment) || appointment.start_at <= now) return false;
  return message.kind !== 'reminder' || appointment.status === 'booked';
}
