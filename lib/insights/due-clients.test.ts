import { insertRow, updateRow } from '@/dev/testing/factories';
import { insertVisit } from '@/dev/testing/insights-fixture';
import { openTestStore } from '@/dev/testing/test-store';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import type { Store } from '@/lib/sync/store';
import type { PlainDate } from '@/lib/time/plain-date';

import { listDueClients } from './due-clients';

const EVERY_20_DAYS = ['2026-11-22', '2026-12-12', '2027-01-01'];

let store: Store;

beforeEach(async () => {
  store = await openTestStore();
});

async function insertClientWithVisits(name: string, dates: PlainDate[]): Promise<string> {
  const { id } = await insertRow(store, clients, { name });
  for (const date of dates) await insertVisit(store, date, { client_id: id });
  return id;
}

async function listDueNames(today = '2027-03-01', limit = 50): Promise<string[]> {
  return (await listDueClients(store.db, today, 'UTC', limit)).map((client) => client.name);
}

test.each([
  ['2027-01-25', []],
  ['2027-01-26', ['Ana']],
])(
  'a client is due from 1.25 intervals after the last visit: %s lists %j',
  async (today, expected) => {
    await insertClientWithVisits('Ana', EVERY_20_DAYS);

    expect(await listDueNames(today)).toEqual(expected);
  },
);

test('one long gap does not change the median interval', async () => {
  await insertClientWithVisits('Ana', ['2025-01-01', ...EVERY_20_DAYS]);

  expect(await listDueClients(store.db, '2027-01-31', 'UTC', 50)).toMatchObject([
    { daysSinceVisit: 30, medianIntervalDays: 20 },
  ]);
});

test('a client with visits on only two dates is not due', async () => {
  await insertClientWithVisits('Ana', ['2026-12-12', '2027-01-01', '2027-01-01']);

  expect(await listDueNames()).toEqual([]);
});

test('a free visit counts', async () => {
  const client_id = await insertClientWithVisits('Ana', ['2026-11-22', '2026-12-12']);
  await insertVisit(store, '2027-01-01', { client_id, price_minor: 0 });

  expect(await listDueNames()).toEqual(['Ana']);
});

test.each([
  ['booked', []],
  ['pending_online', []],
  ['cancelled', ['Ana']],
] as const)('with an upcoming %s appointment, the list is %j', async (status, expected) => {
  const client_id = await insertClientWithVisits('Ana', EVERY_20_DAYS);
  await insertVisit(store, '2027-03-05', { client_id, status });

  expect(await listDueNames()).toEqual(expected);
});

test.each([
  ['2027-02-28', []],
  ['2027-01-21', ['Ana']],
])('with an appointment on %s that awaits checkout, the list is %j', async (date, expected) => {
  const client_id = await insertClientWithVisits('Ana', EVERY_20_DAYS);
  await insertVisit(store, date, { client_id, status: 'booked' });

  expect(await listDueNames()).toEqual(expected);
});

test('an archived client is not due', async () => {
  const clientId = await insertClientWithVisits('Ana', EVERY_20_DAYS);
  await updateRow(store, clients, clientId, { archived: true });

  expect(await listDueNames()).toEqual([]);
});

test('the most recently due client is first', async () => {
  await insertClientWithVisits('Ana', ['2025-01-01', '2025-02-01', '2025-03-01']);
  await insertClientWithVisits('Ben', EVERY_20_DAYS);

  expect(await listDueNames()).toEqual(['Ben', 'Ana']);
});

test('a client who awaits checkout does not use up the limit', async () => {
  await insertClientWithVisits('Ana', ['2025-01-01', '2025-02-01', '2025-03-01']);
  await insertClientWithVisits('Cleo', ['2024-01-01', '2024-02-01', '2024-03-01']);
  const client_id = await insertClientWithVisits('Ben', EVERY_20_DAYS);
  await insertVisit(store, '2027-02-28', { client_id, status: 'booked' });

  expect(await listDueNames('2027-03-01', 1)).toEqual(['Ana']);
});

test('a client is no longer due after one of three visits is deleted', async () => {
  const client_id = await insertClientWithVisits('Ana', ['2026-12-12', '2027-01-01']);
  const visit = await insertVisit(store, '2026-11-22', { client_id });

  await store.write((writer) => writer.deleteRows(appointments, [visit.id]));

  expect(await listDueNames()).toEqual([]);
});

test('a reassigned visit counts for its new client only', async () => {
  const anaId = await insertClientWithVisits('Ana', ['2026-12-12', '2027-01-01']);
  const benId = await insertClientWithVisits('Ben', ['2026-12-12', '2027-01-01']);
  const visit = await insertVisit(store, '2026-11-22', { client_id: anaId });

  await updateRow(store, appointments, visit.id, { client_id: benId });

  expect(await listDueNames()).toEqual(['Ben']);
});
