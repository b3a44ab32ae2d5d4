import { millisecondsInDay } from 'date-fns/constants';

import { addTransaction, JANUARY } from '@/dev/testing/finance-fixture';
import { openTestWorkspace } from '@/dev/testing/test-workspace';
import { ApiError } from '@/lib/api/api-error';

import { downloadRates } from './download-rates';
import { loadRateLookup } from './rate-lookup';

const RATES = [
  { currency: 'EUR', date: '2027-01-08', per_usd: '0.9' },
  { currency: 'EUR', date: '2027-01-11', per_usd: '0.8' },
];

let workspace;
let timeMs;

beforeEach(async () => {
  timeMs = Date.parse('2027-01-13T12:00:00Z');
  workspace = await openTestWorkspace({ getDeviceTime: () => timeMs });
  workspace.api.get = jest.fn(async () => ({ data: { rates: RATES } }));
});

const addEuroTransaction = (date) => addTransaction(workspace.store, { currency: 'EUR', date });
const listRequests = () =>
  workspace.api.get.mock.calls.map(([, { params }]) => `${params.currency} ${params.date}`);

test('requests nothing for a business with one currency', async () => {
  await addTransaction(workspace.store);

  await downloadRates(workspace);

  expect(listRequests()).toEqual([]);
});

test('requests the currency that a report converts into', async () => {
  await addTransaction(workspace.store, { date: '2027-01-08' });

  await downloadRates(workspace, { currencies: ['EUR'] });

  expect(listRequests()).toEqual(['EUR 2027-01-08']);
});

test('requests the whole history again while the server lacks its start', async () => {
  await addEuroTransaction('2026-06-01');
  await downloadRates(workspace);
  timeMs += millisecondsInDay;

  await downloadRates(workspace);

  expect(listRequests()).toEqual(['EUR 2026-06-01', 'EUR 2026-06-01']);
});

describe('after a first download', () => {
  beforeEach(async () => {
    await addEuroTransaction('2027-01-09');
    await downloadRates(workspace);
    workspace.api.get.mockClear();
  });

  test('requests nothing within the refresh interval', async () => {
    await downloadRates(workspace);

    expect(listRequests()).toEqual([]);
  });

  test('later requests only the newer rates', async () => {
    timeMs += millisecondsInDay;

    await downloadRates(workspace);

    expect(listRequests()).toEqual(['EUR 2027-01-11']);
  });

  test('requests earlier rates at once for a back-dated transaction', async () => {
    await addEuroTransaction('2026-06-01');

    await downloadRates(workspace);

    expect(listRequests()).toEqual(['EUR 2026-06-01']);
  });

  test('keeps the stored rates when a request fails', async () => {
    workspace.api.get.mockRejectedValue(new ApiError('network'));

    await expect(downloadRates(workspace, { isForced: true })).rejects.toThrow(ApiError);

    const findRate = await loadRateLookup(workspace.store.db, JANUARY);
    expect(findRate('EUR', '2027-01-13')).toEqual(RATES[1]);
  });
});
