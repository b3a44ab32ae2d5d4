import type { AxiosInstance } from 'axios';
import { range } from 'es-toolkit';

import { insertRow, updateRow } from '@/dev/testing/factories';
import { importNewContacts } from '@/dev/testing/import-contacts';
import { openTestDevice } from '@/dev/testing/test-device';
import { startTestServer, type TestServer } from '@/dev/testing/test-server';
import { openTestWorkspace, type TestWorkspace } from '@/dev/testing/test-workspace';
import { syncContacts } from '@/lib/contacts/sync-contacts';
import { setWriteBack } from '@/lib/contacts/sync-settings';
import { clients } from '@/lib/db/schema/clients';
import type { AddressBook } from '@/lib/ports/address-book';

import { createGoogleAddressBook } from './address-book';
import { createGoogleClient } from './client';
import { connectGoogle } from './connect-google';

const ANA = {
  resourceName: 'people/ana',
  names: [{ honorificPrefix: 'Dr.', givenName: 'Ana', familyName: 'Torres' }],
  phoneNumbers: [
    { value: '020 7946 0001', canonicalForm: '+442079460001', type: 'work' },
    { value: '*100#' },
  ],
  addresses: [{ city: 'London' }],
};
const EMPTY_PATCH = { phones: { added: [], removed: [] }, emails: { added: [], removed: [] } };

let server: TestServer;
let workspace: TestWorkspace;
let peopleApi: AxiosInstance;
let addressBook: AddressBook;

/** Also expires every sync token. */
const replacePeople = (people: object[]) => peopleApi.put('/address-book', people);
const renameContact = (name: string) =>
  addressBook.updateContact('people/ana', { ...EMPTY_PATCH, name });
const listClients = () => workspace.store.db.select().from(clients);

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  const { api } = await openTestDevice(server, await server.createAccount());
  workspace = { ...(await openTestWorkspace()), api };
  workspace.ports.googlePeopleUrl = `${server.url}/dev/google/people`;
  await connectGoogle(workspace, 'contacts');
  peopleApi = createGoogleClient(workspace, workspace.ports.googlePeopleUrl);
  addressBook = createGoogleAddressBook(peopleApi);
  await replacePeople([ANA]);
});

test('importing twice gives one client, with the canonical phone and the resource name', async () => {
  await importNewContacts(workspace, 'google');
  await importNewContacts(workspace, 'google');

  expect(await listClients()).toMatchObject([
    { name: 'Ana Torres', phones: ['+442079460001'], contact_ref: 'people/ana' },
  ]);
});

test('every page is read', async () => {
  await replacePeople(range(2001).map((index) => ({ names: [{ givenName: `Client ${index}` }] })));

  expect(await addressBook.listContacts()).toHaveLength(2001);
});

test('an account without contacts gives an empty list', async () => {
  await replacePeople([]);

  expect(await addressBook.listContacts()).toEqual([]);
});

test('a sync token yields the changed contacts, without deleted ones', async () => {
  await replacePeople([
    ANA,
    { resourceName: 'people/deleted' },
    { resourceName: 'people/unchanged' },
  ]);
  const { syncToken } = await addressBook.listChanges(null);
  await renameContact('Ana Diaz');
  await peopleApi.delete('/v1/people/deleted:deleteContact');

  expect(await addressBook.listChanges(syncToken)).toMatchObject({
    isComplete: false,
    contacts: [{ name: 'Ana Diaz' }],
  });
});

test('an expired sync token leads to a full listing', async () => {
  const { syncToken } = await addressBook.listChanges(null);
  await replacePeople([ANA]);

  expect(await addressBook.listChanges(syncToken)).toMatchObject({ isComplete: true });
});

test('updating a deleted contact does nothing', async () => {
  await peopleApi.delete('/v1/people/ana:deleteContact');

  await renameContact('Ana Diaz');

  expect(await addressBook.listContacts()).toEqual([]);
});

test('a client follows a changed resource name', async () => {
  await importNewContacts(workspace, 'google');
  await replacePeople([
    {
      ...ANA,
      resourceName: 'people/new',
      phoneNumbers: [],
      metadata: { previousResourceNames: ['people/ana'] },
    },
  ]);

  await syncContacts(workspace, 'google');

  expect(await listClients()).toMatchObject([{ contact_ref: 'people/new' }]);
});

test('a client that another device linked follows its contact here', async () => {
  await insertRow(workspace.store, clients, { name: 'Ana Torres', contact_ref: 'people/ana' });
  await syncContacts(workspace, 'google');
  await renameContact('Ana Diaz');

  await syncContacts(workspace, 'google');

  expect(await listClients()).toMatchObject([{ name: 'Ana Diaz' }]);
});

test('an edit keeps the title, labels and fields that the client does not hold', async () => {
  await importNewContacts(workspace, 'google');
  await setWriteBack(workspace, 'google', true);
  await updateRow(workspace.store, clients, (await listClients())[0]!.id, {
    name: 'Ana Diaz',
    phones: ['+12025550102'],
  });

  await syncContacts(workspace, 'google');

  const { data } = await peopleApi.get('/v1/people/ana?personFields=names,phoneNumbers,addresses');
  expect(data).toMatchObject({
    names: [{ honorificPrefix: 'Dr.', givenName: 'Ana', familyName: 'Diaz' }],
    phoneNumbers: [{ value: '+12025550102', type: 'work' }, { value: '*100#' }],
    addresses: ANA.addresses,
  });
});

test('a new client becomes one contact', async () => {
  await setWriteBack(workspace, 'google', true);
  const values = { name: 'Ben Okafor', phones: ['+12025550102'], birthday: '--02-29' };
  await insertRow(workspace.store, clients, values);

  await syncContacts(workspace, 'google');
  await syncContacts(workspace, 'google');

  expect(await addressBook.listContacts()).toMatchObject([{ name: 'Ana Torres' }, values]);
});
