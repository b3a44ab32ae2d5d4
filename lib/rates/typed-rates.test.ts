import { deleteRow } from '@/dev/testing/factories';
import { JANUARY } from '@/dev/testing/finance-fixture';
import { openTestStore } from '@/dev/testing/test-store';
import { typedRates } from '@/lib/db/schema/rates';
import type { Store } from '@/lib/sync/store';

import { loadRateLookup } from './rate-lookup';
import { storeRates } from './store-rates';
import { listTypedRates, saveTypedRate } from './typed-rates';

const DOWNLOADED_RATES = [
  { currency: 'EUR', date: '2027-01-04', per_usd: '0.9' },
  { currency: 'EUR', date: '2027-01-08', per_usd: '0.91' },
  { currency: 'EUR', date: '2027-01-11', per_usd: '0.92' },
];

let store: Store;
let rateId: string;

function saveEuroRate(usd_rate: string) {
  const input = { currency: 'EUR', date: '2027-01-08', usd_rate };
  return store.write((writer) => saveTypedRate(writer, input));
}

async function findEuroRate(date: string) {
  const findRate = await loadRateLookup(store.db, JANUARY);
  return findRate('EUR', date)?.per_usd;
}

beforeEach(async () => {
  store = await openTestStore();
  rateId = (await saveEuroRate('0.5')).id;
  await store.write((writer) => storeRates(writer, DOWNLOADED_RATES));
});

test.each([
  { date: '2027-01-07', expected: '0.9' },
  { date: '2027-01-08', expected: '0.5' },
  { date: '2027-01-10', expected: '0.5' },
  { date: '2027-01-11', expected: '0.92' },
])('with 0.5 typed for 2027-01-08, the rate on $date is $expected', async ({ date, expected }) => {
  expect(await findEuroRate(date)).toBe(expected);
});

test('a second typed rate for the date replaces the first', async () => {
  await saveEuroRate('0.6');

  expect(await listTypedRates(store.db)).toMatchObject([{ usd_rate: '0.6' }]);
});

test('deleting a typed rate restores the downloaded one', async () => {
  await deleteRow(store, typedRates, rateId);

  expect(await findEuroRate('2027-01-08')).toBe('0.91');
});
