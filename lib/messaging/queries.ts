import { desc, eq } from 'drizzle-orm';

import { findNextAppointments } from '@/lib/clients/visits';
import type { Db } from '@/lib/db/database';
import type { Appointment } from '@/lib/db/schema/appointments';
import type { Client } from '@/lib/db/schema/clients';
import { type Message, messages } from '@/lib/db/schema/messaging';
import { services } from '@/lib/db/schema/services';
import { isAnyOf } from '@/lib/db/sql';
import type { Formatter } from '@/lib/format/formatter';
import { toPlainSpaces } from '@/lib/text/plain-spaces';
import { getCurrentInstant } from '@/lib/time/instant';
import { toWallClock } from '@/lib/time/zoned-time';

import type { TemplateValues } from './templates';

export interface MessageContext {
  client: Client;
  appointment?: Appointment;
}

/** Without `appointment`, a message is about the client's next one, if any. */
export async function findMessageAppointment(
  db: Db,
  { client, appointment }: MessageContext,
): Promise<Appointment | undefined> {
  return (
    appointment ?? (await findNextAppointments(db, [client.id], getCurrentInstant()))[client.id]
  );
}

export async function getTemplateValues(
  db: Db,
  context: MessageContext,
  formatter: Formatter,
): Promise<TemplateValues> {
  const { client } = context;
  const appointment = await findMessageAppointment(db, context);
  if (!appointment) return { client: client.name };

  const { service_ids, start_at } = appointment;
  const serviceRows = await db.select().from(services).where(isAnyOf(services.id, service_ids));
  const { date, time } = toWallClock(start_at, formatter.timeZone);
  return {
    client: client.name,
    date: formatter.formatDate(date, 'weekdayMonthDay'),
    time: toPlainSpaces(formatter.formatWallTime(time)),
    service: service_ids
      .flatMap((id) => serviceRows.find((service) => service.id === id)?.name ?? [])
      .join(', '),
    // It needs the server, so it is filled in on sending.
    link: '{link}',
  };
}

export function listClientMessages(db: Db, clientId: string, limit: number): Promise<Message[]> {
  return db
    .select()
    .from(messages)
    .where(eq(messages.client_id, clientId))
    .orderBy(desc(messages.created_at))
    .limit(limit);
}

export function countClientMessages(db: Db, clientId: string): Promise<number> {
  return db.$count(messages, eq(messages.client_id, clientId));
}
