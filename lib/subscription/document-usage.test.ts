import { range } from 'es-toolkit';

import { buildAppointment, insertRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import type { User } from '@/lib/api/types';
import { appointments } from '@/lib/db/schema/appointments';
import { documents } from '@/lib/db/schema/stock';

import { checkDocumentLimit, DocumentLimitError, getDocumentUsage } from './document-usage';

async function openStoreWithAppointments(count: number, user: Partial<User> = { plan: 'free' }) {
  const clock = { now: '2027-01-15T12:00:00.000Z' };
  const profile = { time_zone: 'Asia/Kolkata' };
  const store = await openTestStore({ user, profile, getDeviceTime: () => Date.parse(clock.now) });
  const rows = range(count).map(() => buildAppointment());
  await store.write((writer) => writer.insertRows(appointments, rows));
  return { store, clock };
}

test('the twentieth document is allowed', async () => {
  const { store } = await openStoreWithAppointments(19);

  await expect(store.write(checkDocumentLimit)).resolves.toBeUndefined();
});

test('the month turns at midnight in the time zone of the business', async () => {
  const { store, clock } = await openStoreWithAppointments(20);

  clock.now = '2027-01-31T18:29:59.999Z';
  await expect(store.write(checkDocumentLimit)).rejects.toThrow(DocumentLimitError);
  clock.now = '2027-01-31T18:30:00.000Z';
  await expect(store.write(checkDocumentLimit)).resolves.toBeUndefined();
});

test('the limit returns when a paid plan expires', async () => {
  const plan_expires_at = '2027-01-20T00:00:00.000Z';
  const { store, clock } = await openStoreWithAppointments(20, { plan: 'paid', plan_expires_at });

  await expect(store.write(checkDocumentLimit)).resolves.toBeUndefined();
  clock.now = plan_expires_at;
  await expect(store.write(checkDocumentLimit)).rejects.toThrow(DocumentLimitError);
});

test('sales and purchases count, and adjustments do not', async () => {
  const { store, clock } = await openStoreWithAppointments(1);
  for (const kind of ['sale', 'purchase', 'adjustment'] as const) {
    await insertRow(store, documents, { kind, date: '2026-06-01', currency: 'USD', lines: [] });
  }

  expect(await getDocumentUsage(store.db, clock.now)).toMatchObject({ documentCount: 3 });
});
