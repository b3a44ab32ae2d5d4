import { insertRow, updateRow } from '@/dev/testing/factories';
import { openTestDevice } from '@/dev/testing/test-device';
import { startTestServer } from '@/dev/testing/test-server';
import { openTestWorkspace } from '@/dev/testing/test-workspace';
import { ApiError } from '@/lib/api/api-error';
import { clients } from '@/lib/db/schema/clients';

import { countLinks } from './links';
import { syncContacts } from './sync-contacts';
import { PUSH_FAILURE, setWriteBack } from './sync-settings';

const BEN = { name: 'Ben Okafor', phones: ['+12025550177'] };

let server, phone, tablet;

const listContacts = (device) => device.ports.phoneContacts.contacts;

async function openDevice(account) {
  const device = { ...(await openTestWorkspace()), ...(await openTestDevice(server, account)) };
  await device.syncEngine.runSync();
  await device.ports.phoneContacts.permission.request();
  device.ports.phoneContacts.contacts = [];
  await setWriteBack(device, 'phone', true);
  return device;
}

async function addClientToBothDevices(values) {
  await insertRow(phone.store, clients, values);
  await phone.syncEngine.runSync();
  await tablet.syncEngine.runSync();
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  const account = await server.createAccount();
  tablet = await openDevice(account);
  phone = await openDevice(account);
});

test('two devices that write at once create one contact', async () => {
  await addClientToBothDevices(BEN);

  await Promise.all([syncContacts(phone, 'phone'), syncContacts(tablet, 'phone')]);

  expect([...listContacts(phone), ...listContacts(tablet)]).toMatchObject([BEN]);
});

test('the device that waits tells the owner why', async () => {
  await addClientToBothDevices(BEN);
  await syncContacts(phone, 'phone');

  await syncContacts(tablet, 'phone');

  expect(tablet.deviceSettings.getValue(PUSH_FAILURE.phone)).toMatch('To avoid duplicates');
});

test.each([
  ['with a phone', BEN],
  ['with only a name', { name: 'Ben Okafor' }],
])('a client %s is linked to the contact that another device created', async (_case, values) => {
  await addClientToBothDevices(values);
  await syncContacts(phone, 'phone');
  listContacts(tablet).push(...listContacts(phone));

  await syncContacts(tablet, 'phone');

  expect(await countLinks(tablet.store.db, 'phone')).toBe(1);
});

test('offline, an edit is written while a new client waits for the lease', async () => {
  const ben = await insertRow(phone.store, clients, BEN);
  await syncContacts(phone, 'phone');
  await insertRow(phone.store, clients, { name: 'Ana Torres' });
  await updateRow(phone.store, clients, ben.id, { name: 'Ben Diaz' });
  jest.spyOn(phone.api, 'post').mockRejectedValue(new ApiError('network'));

  await syncContacts(phone, 'phone');

  expect(listContacts(phone)).toMatchObject([{ name: 'Ben Diaz' }]);
});

test('a run that is suspended for longer than the lease acquires it again', async () => {
  await insertRow(phone.store, clients, BEN);
  await insertRow(phone.store, clients, { name: 'Ana Torres' });
  const post = jest.spyOn(phone.api, 'post');
  jest.spyOn(phone.ports.phoneContacts, 'createContact').mockImplementationOnce(async () => {
    jest.spyOn(phone.store, 'getDeviceTime').mockReturnValue(Date.now() + 20 * 60_000);
    return 'first-contact';
  });

  await syncContacts(phone, 'phone');

  expect(post).toHaveBeenCalledTimes(2);
});
