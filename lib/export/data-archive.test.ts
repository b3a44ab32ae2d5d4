import { getTableName } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { buildAppointment, buildService, insertRow } from '@/dev/testing/factories';
import { readArchive } from '@/dev/testing/read-archive';
import { openTestStore } from '@/dev/testing/test-store';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { accounts, transactions } from '@/lib/db/schema/finance';
import { workSchedules } from '@/lib/db/schema/schedules';
import { services } from '@/lib/db/schema/services';
import { documents, products } from '@/lib/db/schema/stock';
import { TABLE_CONFIGS } from '@/lib/sync/registry';
import type { Store } from '@/lib/sync/store';

import { buildDataArchive } from './data-archive';

let store: Store;

beforeEach(async () => {
  store = await openTestStore({ profile: { time_zone: 'America/New_York' } });
});

async function exportFiles(locale = 'en-US') {
  return readArchive(await buildDataArchive(store.db, locale));
}

test('has a file for every synced table', async () => {
  const expectedNames = TABLE_CONFIGS.map(({ table }) => `${getTableName(table)}.csv`);

  expect(Object.keys(await exportFiles())).toEqual(expectedNames);
});

test('keeps text unchanged and includes archived rows', async () => {
  await insertRow(store, clients, { name: 'Zoë "Z" 李', note: 'One,\ntwo', archived: true });

  expect((await exportFiles())['clients.csv']).toMatchObject([
    { Name: 'Zoë "Z" 李', Note: 'One,\ntwo', Archived: 'Yes' },
  ]);
});

test('starts with the readable columns and omits the local ones', async () => {
  await insertRow(store, clients, { name: 'Ana' });

  const headers = Object.keys((await exportFiles())['clients.csv']![0]!);

  expect(headers[0]).toBe('Name');
  expect(headers).not.toContain('Normalized name');
});

test('writes references as names', async () => {
  const client = await insertRow(store, clients, { name: 'Ana' });
  const { id } = await insertRow(store, services, buildService());
  const references = {
    client_id: client.id,
    service_ids: [id],
    service_prices_minor: { [id]: 2500 },
  };
  await insertRow(store, appointments, buildAppointment(references));

  expect((await exportFiles())['appointments.csv']).toMatchObject([
    {
      Client: 'Ana',
      'Client ID': client.id,
      Services: 'Haircut',
      'Service prices': 'Haircut: 25.00',
    },
  ]);
});

test.each([
  ['2027-02-01T03:00:00.000Z', '2027-01-31 22:00'],
  ['2027-03-14T06:59:00.000Z', '2027-03-14 01:59'],
  ['2027-03-14T07:00:00.000Z', '2027-03-14 03:00'],
])('writes %s as %s in the time zone of the business', async (start_at, expectedText) => {
  await insertRow(store, appointments, buildAppointment({ start_at }));

  expect((await exportFiles())['appointments.csv']).toMatchObject([{ 'Start at': expectedText }]);
});

test('writes each side of a transfer in the currency of its account', async () => {
  const source = await insertRow(store, accounts, { name: 'Bank', currency: 'USD' });
  const target = await insertRow(store, accounts, { name: 'Yen', currency: 'JPY' });
  await insertRow(store, transactions, {
    type: 'transfer',
    date: '2027-01-05',
    currency: 'USD',
    amount_minor: 10000,
    account_id: source.id,
    account_amount_minor: 10000,
    to_account_id: target.id,
    to_amount_minor: 15000,
    splits: [],
  });

  expect((await exportFiles())['transactions.csv']).toMatchObject([
    { Account: 'Bank', 'Account amount': '100.00', 'To account': 'Yen', 'To amount': '15000' },
  ]);
});

test('writes document lines to a file of their own, in the notation of the locale', async () => {
  const product = await insertRow(store, products, {
    name: 'Dye',
    unit: 'ml',
    sale_price_minor: 0,
    currency: 'EUR',
  });
  const { id } = await insertRow(store, documents, {
    kind: 'sale',
    date: '2027-01-05',
    currency: 'EUR',
    lines: [{ product_id: product.id, qty: '1.5', price_minor: 300, total_minor: 450 }],
  });

  expect((await exportFiles('de-DE'))['documents_lines.csv']).toMatchObject([
    { Date: '2027-01-05', Kind: 'sale', Product: 'Dye', Qty: '1,5', Total: '4,50', ID: id },
  ]);
});

test('writes weekdays by name', async () => {
  const weekly_hours = [{ weekday: 0, start: '09:00', end: '17:00' }];
  await insertRow(store, workSchedules, { name: 'Studio', weekly_hours, slot_step_min: 30 });

  expect((await exportFiles())['work_schedules_weekly_hours.csv']).toMatchObject([
    { Name: 'Studio', Weekday: 'Sunday' },
  ]);
});

describe('a table of several batches', () => {
  const ROW_COUNT = 1_001;

  beforeEach(async () => {
    const materials = [{ product_id: 'dye', service_id: null, qty: '60' }];
    const rows = range(ROW_COUNT - 1).map(() => buildAppointment());
    await store.write((writer) => writer.insertRows(appointments, rows));
    await insertRow(store, appointments, buildAppointment({ materials }));
  });

  test('has every row once', async () => {
    const expectedIds = (await store.db.select().from(appointments)).map((row) => row.id);

    const ids = (await exportFiles())['appointments.csv']!.map((row) => row.ID);

    expect(ids.sort()).toEqual(expectedIds.sort());
  });

  test('has the nested rows that only its last batch holds', async () => {
    expect((await exportFiles())['appointments_materials.csv']).toMatchObject([{ Qty: '60' }]);
  });
});
