import { buildAppointment, insertRow } from '@/dev/testing/factories';
import { buildReminder } from '@/dev/testing/reminder-factories';
import { openTestStore } from '@/dev/testing/test-store';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { messages } from '@/lib/db/schema/messaging';
import type { Store } from '@/lib/sync/store';

import { canResendMessage, listLoggedMessages, type MessageLogFilter } from './message-log';

let store: Store;
let appointment: Appointment;

beforeEach(async () => {
  store = await openTestStore();
  appointment = await insertRow(store, appointments, buildAppointment());
});

test.each<[MessageLogFilter, string[]]>([
  [{ status: 'all', channel: 'all' }, ['delivered', 'failed', 'sent']],
  [{ status: 'sent', channel: 'all' }, ['delivered', 'sent']],
  [{ status: 'all', channel: 'sms' }, ['failed']],
  [{ status: 'failed', channel: 'telegram' }, []],
])('the filter %j lists %j', async (filter, expected) => {
  await insertRow(store, messages, buildReminder(appointment, { status: 'sent' }));
  await insertRow(store, messages, buildReminder(appointment, { status: 'delivered' }));
  await insertRow(
    store,
    messages,
    buildReminder(appointment, { status: 'failed', channel: 'sms' }),
  );

  const rows = await listLoggedMessages(store.db, filter, 10);

  expect(rows.map((row) => row.status).sort()).toEqual(expected);
});

test.each<[string, Partial<Appointment>, boolean]>([
  ['unchanged', {}, true],
  ['moved', { start_at: '2027-02-01T09:00:00.000Z' }, false],
  ['cancelled', { status: 'cancelled' }, false],
  ['reassigned', { client_id: 'client-2' }, false],
])('resending a failed reminder of a %s appointment', async (_name, changes, expected) => {
  const message = await insertRow(
    store,
    messages,
    buildReminder(appointment, { status: 'failed' }),
  );
  const now = '2027-01-31T12:00:00.000Z';

  expect(canResendMessage(message, { ...appointment, ...changes }, now)).toBe(expected);
});
