import { buildAppointment, insertRow, updateRow } from '@/dev/testing/factories';
import { buildReminder, insertReminderSettings } from '@/dev/testing/reminder-factories';
import { openTestStore } from '@/dev/testing/test-store';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { type Client, clients } from '@/lib/db/schema/clients';
import { messages } from '@/lib/db/schema/messaging';
import type { Store } from '@/lib/sync/store';
import { addMinutes } from '@/lib/time/instant';

import { findHandChannel, listHandReminders } from './hand-reminders';

const TOMORROW_NOON = '2027-02-01T17:00:00.000Z';
const QUERY = { today: '2027-01-31', timeZone: 'America/New_York', integrations: {} };

let store: Store;

async function bookClient(values: Partial<Client> = {}, start_at = TOMORROW_NOON) {
  const client = await insertRow(store, clients, { name: 'Ana', ...values });
  const interval = { start_at, end_at: addMinutes(start_at, 30) };
  return insertRow(store, appointments, buildAppointment({ client_id: client.id, ...interval }));
}

function logHandMessage({ id, client_id }: Appointment) {
  return insertRow(store, messages, { appointment_id: id, client_id, channel: 'sms', body: 'Hi' });
}

async function listNames() {
  return (await listHandReminders(store.db, QUERY)).map(({ client }) => client.name);
}

beforeEach(async () => {
  store = await openTestStore({ getDeviceTime: () => Date.parse('2027-01-31T20:00:00.000Z') });
  await insertReminderSettings(store);
});

test('only clients whom no channel reaches and who have not opted out are listed', async () => {
  await bookClient({ name: 'Unlinked' });
  await bookClient({ name: 'Linked', telegram_chat_id: '501' });
  await bookClient({ name: 'Opted out', reminders_enabled: false });

  expect(await listNames()).toEqual(['Unlinked']);
});

test('tomorrow is a day in the business’s time zone', async () => {
  await bookClient({ name: 'Tonight' }, '2027-02-01T04:30:00.000Z');
  await bookClient({ name: 'Tomorrow night' }, '2027-02-02T04:30:00.000Z');

  expect(await listNames()).toEqual(['Tomorrow night']);
});

test('a client whose reminder failed is listed', async () => {
  const appointment = await bookClient({ telegram_chat_id: '501' });
  await insertRow(store, messages, buildReminder(appointment, { status: 'failed' }));

  expect(await listNames()).toEqual(['Ana']);
});

test('a hand-sent message marks the client as done', async () => {
  await logHandMessage(await bookClient());

  expect(await listHandReminders(store.db, QUERY)).toMatchObject([{ isDone: true }]);
});

test('moving the appointment asks for a new hand-sent message', async () => {
  const appointment = await bookClient();
  await logHandMessage(appointment);

  await updateRow(store, appointments, appointment.id, {
    start_at: addMinutes(TOMORROW_NOON, -60),
  });

  expect(await listHandReminders(store.db, QUERY)).toMatchObject([{ isDone: false }]);
});

test('a client without an address for the preferred channel gets another channel', async () => {
  const client = await insertRow(store, clients, { name: 'Ana', email: 'ana@example.com' });

  expect(findHandChannel(client, 'whatsapp')).toBe('email');
});
