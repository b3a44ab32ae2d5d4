import type { Appointment } from '@/lib/db/schema/appointments';
import type { Client } from '@/lib/db/schema/clients';
import type { Message, ReminderSettings } from '@/lib/db/schema/messaging';
import type { Integrations } from '@/lib/settings/integrations';
import { addMinutes, type Instant } from '@/lib/time/instant';

/** The server queues no reminder this close to the start. */
const MIN_NOTICE_MIN = 15;

export type ReminderChannel = 'telegram' | 'sms';
export const REMINDER_CHANNELS: ReminderChannel[] = ['telegram', 'sms'];

export interface ReminderContext {
  appointment: Appointment;
  client: Client | null;
  /** Those for the current client and start, oldest first. */
  reminders: Message[];
  settings: ReminderSettings;
  integrations: Integrations;
  /** Whether the server refused the appointment, and so does not have it. */
  isOverLimit?: boolean;
}

type UnreachableReason = 'channelsOff' | 'noTelegram' | 'noPhone' | 'noAddress' | 'overLimit';
type SkipReason = 'pending' | 'notBooked' | 'deletedClient' | 'optedOut' | 'tooLate';

export type ReminderPlan =
  | { state: 'scheduled'; channel: ReminderChannel; dueAt: Instant }
  | { state: 'unreachable'; reason: UnreachableReason }
  | { state: 'skipped'; reason: SkipReason }
  | { state: 'finished' };

/** An integration that is not known yet is assumed to be available. */
export function isChannelEnabled(
  channel: ReminderChannel,
  { settings, integrations }: Pick<ReminderContext, 'settings' | 'integrations'>,
): boolean {
  return settings[`${channel}_enabled`] && integrations[channel] !== false;
}

function findNextDueTime({
  appointment,
  reminders,
  settings,
}: ReminderContext): Instant | undefined {
  const latestQueuedAt = reminders.at(-1)?.created_at;
  return settings.lead_times_min
    .map((leadTimeMin) => addMinutes(appointment.start_at, -leadTimeMin))
    .sort()
    .find((dueAt) => !latestQueuedAt || latestQueuedAt < dueAt);
}

function chooseChannel(context: ReminderContext, client: Client, dueAt: Instant): ReminderPlan {
  const usesTelegram = isChannelEnabled('telegram', context);
  const usesSms = isChannelEnabled('sms', context);
  const hasChat = Boolean(context.appointment.telegram_chat_id ?? client.telegram_chat_id);
  if (usesTelegram && hasChat) return { state: 'scheduled', channel: 'telegram', dueAt };
  if (usesSms && client.phones.length > 0) return { state: 'scheduled', channel: 'sms', dueAt };
  if (usesTelegram) return { state: 'unreachable', reason: usesSms ? 'noAddress' : 'noTelegram' };
  return { state: 'unreachable', reason: usesSms ? 'noPhone' : 'channelsOff' };
}

/** Predicts the server's next reminder for an appointment. */
export function planNextReminder(context: ReminderContext, now: Instant): ReminderPlan {
  const { appointment, client } = context;
  if (appointment.status === 'pending_online') return { state: 'skipped', reason: 'pending' };
  if (appointment.status !== 'booked') return { state: 'skipped', reason: 'notBooked' };
  if (!client) return { state: 'skipped', reason: 'deletedClient' };
  if (!client.reminders_enabled) return { state: 'skipped', reason: 'optedOut' };
  if (appointment.start_at <= addMinutes(now, MIN_NOTICE_MIN)) {
    return { state: 'skipped', reason: 'tooLate' };
  }
  if (context.isOverLimit) return { state: 'unreachable', reason: 'overLimit' };
  const dueAt = findNextDueTime(context);
  return dueAt ? chooseChannel(context, client, dueAt) : { state: 'finished' };
}

/** Whether no automatic channel reaches the client, or every reminder so far has failed. */
export function needsHandReminder(context: ReminderContext, now: Instant): boolean {
  const { reminders } = context;
  const { state } = planNextReminder(context, now);
  if (state === 'skipped') return false;
  if (reminders.length === 0) return state === 'unreachable';
  return reminders.every((reminder) => reminder.status === 'failed');
}
