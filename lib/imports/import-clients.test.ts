import { range } from 'es-toolkit';

import { deleteRow, insertRow } from '@/dev/testing/factories';
import { buildContact, importNewContacts, listCandidates } from '@/dev/testing/import-contacts';
import { openTestWorkspace, type TestWorkspace } from '@/dev/testing/test-workspace';
import { clients } from '@/lib/db/schema/clients';
import type { Contact } from '@/lib/ports/address-book';

import { filterCandidates } from './candidates';
import { importClients, linkMatchingClients } from './import-clients';

let workspace: TestWorkspace;

function setContacts(...contacts: Partial<Contact>[]) {
  workspace.ports.phoneContacts.contacts = contacts.map(buildContact);
}

const listClients = () => workspace.store.db.select().from(clients);

beforeEach(async () => {
  workspace = await openTestWorkspace();
  setContacts({});
});

test('importing the same contacts twice adds nothing', async () => {
  await importNewContacts(workspace, 'phone');
  await importNewContacts(workspace, 'phone');

  expect(await listClients()).toMatchObject([{ name: 'Ana Torres', phones: ['+12025550101'] }]);
});

test('a phone contact id is not stored in the synced row', async () => {
  await importNewContacts(workspace, 'phone');

  expect(await listClients()).toMatchObject([{ contact_ref: null }]);
});

test('a contact that matches an archived client is a duplicate', async () => {
  await insertRow(workspace.store, clients, {
    name: 'ANA TORRES',
    phones: ['+12025550101'],
    archived: true,
  });

  expect(await listCandidates(workspace, 'phone')).toMatchObject([{ status: 'duplicate' }]);
});

test('of two contacts for one person, the one with more details is imported', async () => {
  setContacts({ id: 'bare', phones: [] }, { id: 'full' });

  await importNewContacts(workspace, 'phone');

  expect(await listClients()).toMatchObject([{ phones: ['+12025550101'] }]);
});

test('an unparsable phone goes into the note', async () => {
  setContacts({ phones: ['*100#'] });

  await importNewContacts(workspace, 'phone');

  expect(await listClients()).toMatchObject([{ phones: [], note: 'Phone: *100#' }]);
});

test('a contact without a name is named by its phone', async () => {
  setContacts({ name: ' ' }, { id: 'empty', name: '', phones: [] });

  expect(await listCandidates(workspace, 'phone')).toMatchObject([
    { values: { name: '+12025550101' } },
  ]);
});

describe('after linking a duplicate to its client', () => {
  beforeEach(async () => {
    await insertRow(workspace.store, clients, {
      id: 'client',
      name: 'Ana Torres',
      phones: ['+12025550101'],
    });
    await linkMatchingClients(workspace.store, 'phone', await listCandidates(workspace, 'phone'));
  });

  test('the contact shows as linked', async () => {
    expect(await listCandidates(workspace, 'phone')).toMatchObject([{ status: 'linked' }]);
  });

  test('deleting the client makes the contact importable again', async () => {
    await deleteRow(workspace.store, clients, 'client');

    expect(await listCandidates(workspace, 'phone')).toMatchObject([{ status: 'new' }]);
  });
});

test('progress is reported after each batch', async () => {
  setContacts(...range(300).map((index) => ({ id: String(index), name: `Client ${index}` })));
  const onProgress = jest.fn();

  await importClients(workspace.store, await listCandidates(workspace, 'phone'), { onProgress });

  expect(onProgress.mock.calls.map(([progress]) => progress.doneCount)).toEqual([250, 300]);
});

test.each(['zoe', '020 7946 0'])('searching the candidates for "%s" finds Zoë', async (query) => {
  setContacts({}, { id: 'zoe', name: 'Zoë', phones: ['+44 20 7946 0001'] });

  const matches = filterCandidates(await listCandidates(workspace, 'phone'), query, 'GB');

  expect(matches).toMatchObject([{ key: 'zoe' }]);
});
