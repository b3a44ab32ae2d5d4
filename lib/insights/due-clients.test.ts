import { insertRow, updateRow } from '@/dev/testing/factories';
import { insertVisit } from '@/dev/testing/insights-fixture';
import { openTestStore } from '@/dev/testing/test-store';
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

async function listDueNames(today = '2027-03-01'): Promise<string[]> {
  return (await listDueClients(store.db, today, 'UTC')).map((client) => client.name);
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

  expect(await listDueClients(store.db, '2027-01-31', 'UTC')).toMatchObject([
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
