import { insertRow } from '@/dev/testing/factories';
import { addTransaction, JANUARY } from '@/dev/testing/finance-fixture';
import { openTestDevice, type TestDevice } from '@/dev/testing/test-device';
import { startTestServer, type TestServer } from '@/dev/testing/test-server';
import { accounts } from '@/lib/db/schema/finance';
import { getFinanceSummary } from '@/lib/finance/summary';

import { saveTypedRate } from './typed-rates';

let server: TestServer;
let phone: TestDevice;
let tablet: TestDevice;

async function syncBothDevices() {
  for (const device of [phone, tablet, phone]) await device.syncEngine.runSync();
}

function saveEuroRate({ store }: TestDevice, usd_rate: string) {
  const input = { currency: 'EUR', date: '2027-01-01', usd_rate };
  return store.write((writer) => saveTypedRate(writer, input));
}

async function readEuroIncome({ store }: TestDevice) {
  return (await getFinanceSummary(store.db, { period: JANUARY }, 'EUR')).incomeMinor;
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  const owner = await server.createAccount();
  phone = await openTestDevice(server, owner);
  tablet = await openTestDevice(server, owner);
  const { id } = await insertRow(phone.store, accounts, { name: 'Bank', currency: 'USD' });
  await addTransaction(phone.store, { type: 'income', amount_minor: 10_000, account_id: id });
});

test('a rate typed on one device converts the totals on another', async () => {
  await saveEuroRate(phone, '0.9');

  await syncBothDevices();

  expect(await readEuroIncome(tablet)).toBe(9000);
});

test('two offline devices that type different rates agree after syncing', async () => {
  await saveEuroRate(phone, '0.9');
  await saveEuroRate(tablet, '0.8');

  await syncBothDevices();

  expect(await readEuroIncome(phone)).toBe(await readEuroIncome(tablet));
});
