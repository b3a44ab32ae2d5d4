import { buildAppointment, insertRow } from '@/dev/testing/factories';
import { buildReminder, insertReminderSettings } from '@/dev/testing/reminder-factories';
import { openTestStore } from '@/dev/testing/test-store';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { type Client, clients } from '@/lib/db/schema/clients';
import { messages, type ReminderSettings } from '@/lib/db/schema/messaging';
import type { Integrations } from '@/lib/settings/integrations';

import { planNextReminder } from './reminder-plan';

const DAY_BEFORE = '2027-01-31T10:00:00.000Z';
const TWO_HOURS_BEFORE = '2027-02-01T08:00:00.000Z';

interface Scenario {
  appointment?: Partial<Appointment>;
  client?: Partial<Client>;
  settings?: Partial<ReminderSettings>;
  integrations?: Integrations;
  isOverLimit?: boolean;
  remindedAt?: string;
  now?: string;
}

/** Plans an appointment on February 1 at 10:00, for a client with a phone and a Telegram chat. */
async function planScenario({ remindedAt, isOverLimit, integrations = {}, ...scenario }: Scenario) {
  const store = await openTestStore();
  const settings = await insertReminderSettings(store, scenario.settings);
  const client = await insertRow(store, clients, {
    name: 'Ana',
    phones: ['+12025550101'],
    telegram_chat_id: '501',
    ...scenario.client,
  });
  const appointment = await insertRow(store, appointments, buildAppointment(scenario.appointment));
  const reminder = await insertRow(store, messages, buildReminder(appointment));
  const reminders = remindedAt ? [{ ...reminder, created_at: remindedAt }] : [];
  return planNextReminder(
    { appointment, client, reminders, settings, integrations, isOverLimit },
    scenario.now ?? '2027-01-31T12:00:00.000Z',
  );
}

test('Telegram goes first, at the lead time', async () => {
  expect(await planScenario({ settings: { sms_enabled: true } })).toEqual({
    state: 'scheduled',
    channel: 'telegram',
    dueAt: DAY_BEFORE,
  });
});

test('SMS takes over when the server has no Telegram bot', async () => {
  const scenario = { settings: { sms_enabled: true }, integrations: { telegram: false } };

  expect(await planScenario(scenario)).toMatchObject({ channel: 'sms' });
});

test('a chat linked to the booking counts', async () => {
  const scenario = { client: { telegram_chat_id: null }, appointment: { telegram_chat_id: '7' } };

  expect(await planScenario(scenario)).toMatchObject({ channel: 'telegram' });
});

test('the second lead time follows the first reminder', async () => {
  const scenario = { settings: { lead_times_min: [120, 1440] }, remindedAt: DAY_BEFORE };

  expect(await planScenario(scenario)).toMatchObject({ dueAt: TWO_HOURS_BEFORE });
});

test('nothing follows the last reminder', async () => {
  expect(await planScenario({ remindedAt: DAY_BEFORE })).toEqual({ state: 'finished' });
});

test.each<[string, Scenario]>([
  ['pending', { appointment: { status: 'pending_online' } }],
  ['notBooked', { appointment: { status: 'cancelled' } }],
  ['optedOut', { client: { reminders_enabled: false } }],
  ['tooLate', { now: '2027-02-01T09:45:00.000Z' }],
  ['overLimit', { isOverLimit: true }],
  ['channelsOff', { settings: { telegram_enabled: false } }],
  ['noTelegram', { client: { telegram_chat_id: null } }],
  ['noPhone', { client: { phones: [] }, settings: { telegram_enabled: false, sms_enabled: true } }],
  [
    'noAddress',
    { client: { phones: [], telegram_chat_id: null }, settings: { sms_enabled: true } },
  ],
])('no reminder goes for the reason %s', async (reason, scenario) => {
  expect(await planScenario(scenario)).toMatchObject({ reason });
});
