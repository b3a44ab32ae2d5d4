import { randomUUID } from 'node:crypto';

import { buildAppointment, insertRow, updateRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { appointments } from '@/lib/db/schema/appointments';
import { bookingRequests } from '@/lib/db/schema/booking';
import { clients } from '@/lib/db/schema/clients';
import { syncOps } from '@/lib/db/schema/sync';

import {
  answerRequest,
  countPendingRequests,
  deleteRequestAsSpam,
  getAnswerChannel,
  listPendingRequests,
} from './requests';

async function createRequest({ isNewClient = true, email = null as string | null } = {}) {
  const store = await openTestStore();
  const client = await insertRow(store, clients, { name: 'Mia', phones: ['+12025550199'] });
  const values = buildAppointment({ client_id: client.id, status: 'pending_online' });
  const appointment = await insertRow(store, appointments, values);
  await insertRow(store, bookingRequests, {
    id: appointment.id,
    request_id: randomUUID(),
    phone: '+12025550199',
    email,
    initial_status: 'pending_online',
    created_client_id: isNewClient ? client.id : null,
  });
  await store.db.delete(syncOps);
  return { store, client, appointment };
}

test('an approved request is no longer pending', async () => {
  const { store, appointment } = await createRequest();
  expect(await countPendingRequests(store.db)).toBe(1);

  await store.write((writer) => answerRequest(writer, appointment, 'booked'));

  expect(await countPendingRequests(store.db)).toBe(0);
});

test('an answer does not push the time, so it cannot undo a reschedule', async () => {
  const { store, appointment } = await createRequest();

  await store.write((writer) => answerRequest(writer, appointment, 'booked'));

  const [op] = await store.db.select().from(syncOps);
  expect(op?.payload).toHaveProperty('status', 'booked');
  expect(op?.payload).not.toHaveProperty('start_at');
});

test('a request that was cancelled meanwhile cannot be approved', async () => {
  const { store, appointment } = await createRequest();
  await updateRow(store, appointments, appointment.id, { status: 'cancelled' });

  const answer = store.write((writer) => answerRequest(writer, appointment, 'booked'));

  await expect(answer).rejects.toThrow('has just changed');
});

test.each([
  { email: null, chatId: null, hasTelegram: true, expected: 'hand' },
  { email: 'mia@example.com', chatId: '42', hasTelegram: true, expected: 'telegram' },
  { email: 'mia@example.com', chatId: '42', hasTelegram: false, expected: 'email' },
])('the answer channel is $expected', async ({ email, chatId, hasTelegram, expected }) => {
  const { store, appointment } = await createRequest({ email });
  await updateRow(store, appointments, appointment.id, { telegram_chat_id: chatId });

  const [request] = await listPendingRequests(store.db);

  expect(getAnswerChannel(request!, hasTelegram)).toBe(expected);
});

test.each([
  {
    name: 'deletes the client that it created',
    isNewClient: true,
    hasHistory: false,
    expectedCount: 0,
  },
  { name: 'keeps an existing client', isNewClient: false, hasHistory: false, expectedCount: 1 },
  { name: 'keeps a client with history', isNewClient: true, hasHistory: true, expectedCount: 1 },
])('deleting spam $name', async ({ isNewClient, hasHistory, expectedCount }) => {
  const { store, client, appointment } = await createRequest({ isNewClient });
  if (hasHistory) await insertRow(store, appointments, buildAppointment({ client_id: client.id }));

  await store.write((writer) => deleteRequestAsSpam(writer, appointment.id));

  expect(await store.db.$count(clients)).toBe(expectedCount);
});
