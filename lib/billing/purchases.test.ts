import { range } from 'es-toolkit';

import { buildAppointment, insertRow } from '@/dev/testing/factories';
import { openTestDevice } from '@/dev/testing/test-device';
import { startTestServer, type TestAccount, type TestServer } from '@/dev/testing/test-server';
import { openTestWorkspace, type TestWorkspace } from '@/dev/testing/test-workspace';
import { ApiError } from '@/lib/api/api-error';
import { appointments } from '@/lib/db/schema/appointments';
import { listOverLimitRows, retryOverLimitRows } from '@/lib/subscription/over-limit';
import { getSyncState } from '@/lib/sync/sync-state';
import type { Workspace } from '@/lib/workspace/types';

import { purchaseDiscoveryJob, purchaseVerificationJob } from './jobs';
import { PURCHASE_QUEUE_SETTING } from './purchase-queue';
import { buyPlan, restorePurchases } from './purchases';

const PRODUCT_ID = 'tallyday_pro_monthly';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function openDevice(account?: TestAccount) {
  const device = await openTestDevice(server, account ?? (await server.createAccount()));
  await device.syncEngine.runSync();
  return { ...(await openTestWorkspace()), ...device };
}

async function getPlan({ store }: Workspace) {
  return (await getSyncState(store.db)).user.plan;
}

function failNextRequest({ api }: Workspace) {
  jest.spyOn(api, 'post').mockRejectedValueOnce(new ApiError('store_unavailable', 503));
}

test('a purchase upgrades the account', async () => {
  const device = await openDevice();

  expect(await buyPlan(device, PRODUCT_ID)).toBe('purchased');
  expect(await getPlan(device)).toBe('paid');
});

test('a purchase that the server cannot find does not block a later one', async () => {
  const device = await openDevice();
  device.ports.billing.statesByPurchaseId.set('unknown', 'unfinished');

  await buyPlan(device, PRODUCT_ID);

  expect(await getPlan(device)).toBe('paid');
});

test('a cancelled purchase changes nothing', async () => {
  const device = await openDevice();
  device.ports.billing.nextOutcome = 'cancelled';

  expect(await buyPlan(device, PRODUCT_ID)).toBe('cancelled');
  expect(await getPlan(device)).toBe('free');
});

test('an unverified purchase stays unfinished in the store', async () => {
  const device = await openDevice();
  failNextRequest(device);

  await buyPlan(device, PRODUCT_ID);

  expect(await device.ports.billing.listPurchases()).toMatchObject([{ state: 'unfinished' }]);
});

test('a failed verification is retried until it succeeds', async () => {
  const device = await openDevice();
  failNextRequest(device);
  await buyPlan(device, PRODUCT_ID);
  failNextRequest(device);
  await purchaseVerificationJob.run(device);

  await purchaseVerificationJob.run(device);

  expect(await getPlan(device)).toBe('paid');
  expect(await device.ports.billing.listPurchases()).toMatchObject([{ state: 'finished' }]);
});

test('a purchase that the app did not see is verified at the next launch', async () => {
  const device = await openDevice();
  await device.ports.billing.purchaseProduct(PRODUCT_ID, device.store.userId);

  await purchaseDiscoveryJob.run(device);

  expect(await getPlan(device)).toBe('paid');
});

test('an unreachable store does not fail the launch', async () => {
  const workspace = await openTestWorkspace();
  workspace.ports.billing.isReachable = false;

  await expect(purchaseDiscoveryJob.run(workspace)).resolves.toBeUndefined();
});

test('restore verifies a finished purchase', async () => {
  const device = await openDevice();
  device.ports.billing.statesByPurchaseId.set(`${PRODUCT_ID}.${device.store.userId}`, 'finished');

  expect(await restorePurchases(device)).toBe(true);
});

test('restore reports that the store has no purchase', async () => {
  expect(await restorePurchases(await openDevice())).toBe(false);
});

test('a purchase of another account is refused and not retried', async () => {
  const [device, otherAccount] = await Promise.all([openDevice(), server.createAccount()]);
  await device.ports.billing.purchaseProduct(PRODUCT_ID, otherAccount.id);

  await expect(restorePurchases(device)).rejects.toThrow('another Tallyday account');
  expect(device.deviceSettings.getValue(PURCHASE_QUEUE_SETTING)).toEqual([]);
});

describe('two devices that each add the 20th document offline', () => {
  let phone: TestWorkspace, tablet: TestWorkspace, refusedId: string;

  beforeEach(async () => {
    const account = await server.createAccount();
    phone = await openDevice(account);
    const rows = range(19).map(() => buildAppointment());
    await phone.store.write((writer) => writer.insertRows(appointments, rows));
    await phone.syncEngine.runSync();
    tablet = await openDevice(account);
    await insertRow(phone.store, appointments, buildAppointment());
    refusedId = (await insertRow(tablet.store, appointments, buildAppointment())).id;
    await phone.syncEngine.runSync();
    await tablet.syncEngine.runSync();
  });

  test('only the document that syncs second is refused', async () => {
    expect(await listOverLimitRows(phone.store.db)).toEqual([]);
    expect(await listOverLimitRows(tablet.store.db)).toMatchObject([{ id: refusedId }]);
  });

  test('the refused document syncs after an upgrade', async () => {
    await buyPlan(phone, PRODUCT_ID);
    await tablet.syncEngine.runSync();
    await retryOverLimitRows(tablet.store);
    await tablet.syncEngine.runSync();
    await phone.syncEngine.runSync();

    expect(await phone.store.db.$count(appointments)).toBe(21);
  });
});
