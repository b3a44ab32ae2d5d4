import type { Appointment } from '@/lib/db/schema/appointments';
import { type messages, type ReminderSettings, reminderSettings } from '@/lib/db/schema/messaging';
import type { NewRow } from '@/lib/db/synced-columns';
import type { Store } from '@/lib/sync/store';

import { insertRow } from './factories';

type NewMessage = NewRow<typeof messages>;

export function insertReminderSettings(
  store: Store,
  overrides: Partial<ReminderSettings> = {},
): Promise<ReminderSettings> {
  return insertRow(store, reminderSettings, {
    id: store.userId,
    lead_times_min: [1440],
    reminder_template: 'Hi {client}, see you at {time}.',
    sms_enabled: false,
    telegram_enabled: true,
    sent_alerts_enabled: true,
    message_templates: [],
    ...overrides,
  });
}

export function buildReminder(
  appointment: Appointment,
  overrides: Partial<NewMessage> = {},
): NewMessage {
  return {
    kind: 'reminder',
    auto: true,
    channel: 'telegram',
    status: 'sent',
    body: 'Hi Ana, see you at 10:00 AM.',
    client_id: appointment.client_id,
    appointment_id: appointment.id,
    appointment_start_at: appointment.start_at,
    ...overrides,
  };
}
