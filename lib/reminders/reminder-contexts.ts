import { groupBy, keyBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import type { Appointment } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { type Message, messages, reminderSettings } from '@/lib/db/schema/messaging';
import { isAnyOf } from '@/lib/db/sql';
import type { Integrations } from '@/lib/settings/integrations';

import type { ReminderContext } from './reminder-plan';
import { getReminderSettings } from './reminder-settings';

export const REMINDER_CONTEXT_TABLES = [clients, messages, reminderSettings];

export interface AppointmentMessaging extends ReminderContext {
  handMessages: Message[];
}

/** Whether an automatic `message` names the appointment's current client and start. */
export function isCurrentMessage(message: Message, appointment: Appointment): boolean {
  return (
    message.client_id === appointment.client_id &&
    message.appointment_start_at === appointment.start_at
  );
}

export async function loadReminderContexts(
  db: Db,
  appointmentRows: Appointment[],
  integrations: Integrations,
): Promise<AppointmentMessaging[]> {
  const appointmentIds = appointmentRows.map((row) => row.id);
  const clientIds = appointmentRows.map((row) => row.client_id);
  const settings = await getReminderSettings(db);
  const clientRows = await db.select().from(clients).where(isAnyOf(clients.id, clientIds));
  const messageRows = await db
    .select()
    .from(messages)
    .where(isAnyOf(messages.appointment_id, appointmentIds))
    .orderBy(messages.appointment_id, messages.created_at);
  const clientsById = keyBy(clientRows, (client) => client.id);
  const messagesByAppointment = groupBy(messageRows, (message) => String(message.appointment_id));

  return appointmentRows.map((appointment) => {
    const ownMessages = messagesByAppointment[appointment.id] ?? [];
    return {
      appointment,
      client: clientsById[appointment.client_id] ?? null,
      reminders: ownMessages.filter(
        (message) => message.kind === 'reminder' && isCurrentMessage(message, appointment),
      ),
      handMessages: ownMessages.filter((message) => !message.auto),
      settings,
      integrations,
    };
  });
}
