import { buildService, insertRow, updateRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { bookingSettings } from '@/lib/db/schema/booking';
import { clients } from '@/lib/db/schema/clients';
import { messages, reminderSettings } from '@/lib/db/schema/messaging';
import { workSchedules } from '@/lib/db/schema/schedules';
import { services } from '@/lib/db/schema/services';
import type { Store } from '@/lib/sync/store';

import { isNewAccount, listCompletedSteps, type SetupStep } from './setup-steps';

const SCHEDULE = { name: 'Main', weekly_hours: [], slot_step_min: 15 };
const REMINDER = { client_id: 'ana', channel: 'sms', body: 'See you', kind: 'reminder' } as const;

let store: Store;

beforeEach(async () => {
  store = await openTestStore();
  await insertRow(store, workSchedules, { id: 'main', ...SCHEDULE });
  await insertRow(store, bookingSettings, { id: store.userId, schedule_id: 'main' });
  await insertRow(store, reminderSettings, {
    id: store.userId,
    lead_times_min: [120],
    reminder_template: 'See you',
    sms_enabled: false,
    telegram_enabled: true,
    sent_alerts_enabled: false,
    message_templates: [],
  });
});

test('the default rows complete no step', async () => {
  expect(await listCompletedSteps(store.db)).toEqual([]);
});

test.each<[string, SetupStep, () => Promise<unknown>]>([
  [
    'saving the schedule unchanged',
    'hours',
    () => updateRow(store, workSchedules, 'main', SCHEDULE),
  ],
  ['a second schedule', 'hours', () => insertRow(store, workSchedules, SCHEDULE)],
  ['a service', 'service', () => insertRow(store, services, buildService())],
  ['a client', 'clients', () => insertRow(store, clients, { name: 'Ana' })],
  ['a logged reminder', 'reminders', () => insertRow(store, messages, REMINDER)],
  [
    'a changed reminder setting',
    'reminders',
    () => updateRow(store, reminderSettings, store.userId, { sms_enabled: true }),
  ],
  [
    'enabling online booking',
    'booking',
    () => updateRow(store, bookingSettings, store.userId, { enabled: true }),
  ],
])('%s completes the %s step', async (_name, expected, writeRow) => {
  await writeRow();

  expect(await listCompletedSteps(store.db)).toEqual([expected]);
});

test.each([
  ['2027-01-31', true],
  ['2027-02-01', false],
])('an account created on January 1 is new on %s: %s', (today, expected) => {
  const profile = { created_at: '2027-01-01T12:00:00.000Z', time_zone: 'UTC' };

  expect(isNewAccount(profile, today)).toBe(expected);
});
