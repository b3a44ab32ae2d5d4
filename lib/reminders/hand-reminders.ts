import { and, eq, gte, lt } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import type { Client } from '@/lib/db/schema/clients';
import type { Formatter } from '@/lib/format/formatter';
import { type Channel, CHANNELS, findChannelAddress } from '@/lib/messaging/channels';
import { getTemplateValues, type MessageContext } from '@/lib/messaging/queries';
import { renderTemplate } from '@/lib/messaging/templates';
import type { Integrations } from '@/lib/settings/integrations';
import { addDays, type PlainDate } from '@/lib/time/plain-date';
import { getDateInterval, toInstant } from '@/lib/time/zoned-time';

import { loadReminderContexts } from './reminder-contexts';
import { needsHandReminder } from './reminder-plan';
import { getReminderSettings } from './reminder-settings';

export interface HandReminder {
  appointment: Appointment;
  client: Client;
  /** Whether a message was opened for the appointment today, after its latest edit. */
  isDone: boolean;
}

interface HandReminderQuery {
  today: PlainDate;
  timeZone: string;
  integrations: Integrations;
}

/** Lists tomorrow's appointments that no automatic reminder reaches. */
export async function listHandReminders(
  db: Db,
  { today, timeZone, integrations }: HandReminderQuery,
): Promise<HandReminder[]> {
  const todayStart = toInstant(today, '00:00', timeZone);
  const tomorrow = getDateInterval(addDays(today, 1), addDays(today, 1), timeZone);
  const isBookedTomorrow = and(
    eq(appointments.status, 'booked'),
    gte(appointments.start_at, tomorrow.start_at),
    lt(appointments.start_at, tomorrow.end_at),
  );
  const rows = await db
    .select()
    .from(appointments)
    .where(isBookedTomorrow)
    .orderBy(appointments.start_at);

  return (await loadReminderContexts(db, rows, integrations)).flatMap((context) => {
    const { appointment, client, handMessages } = context;
    if (!client || !needsHandReminder(context, todayStart)) return [];
    const isDone = handMessages.some(
      ({ created_at }) => created_at >= todayStart && created_at >= appointment.updated_at,
    );
    return { appointment, client, isDone };
  });
}

/** Returns `preferredChannel`, or else the first channel for which `client` has an address. */
export function findHandChannel(client: Client, preferredChannel: Channel): Channel | undefined {
  return [preferredChannel, ...CHANNELS].find((channel) => findChannelAddress(client, channel));
}

export async function renderHandReminder(
  db: Db,
  context: MessageContext,
  formatter: Formatter,
): Promise<string> {
  const { reminder_template } = await getReminderSettings(db);
  return renderTemplate(reminder_template, await getTemplateValues(db, context, formatter));
}
