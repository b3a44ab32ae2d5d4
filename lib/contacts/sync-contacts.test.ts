import { deleteRow, insertRow, updateRow } from '@/dev/testing/factories';
import { buildContact, importNewContacts } from '@/dev/testing/import-contacts';
import { openTestWorkspace, type TestWorkspace } from '@/dev/testing/test-workspace';
import { mergeClients } from '@/lib/clients/merge-clients';
import { type Client, clients } from '@/lib/db/schema/clients';
import type { Contact } from '@/lib/ports/address-book';

import { countLinks } from './links';
import { stopContactSync, syncContacts } from './sync-contacts';
import { PUSH_FAILURE, setWriteBack } from './sync-settings';

const STRANGER = { name: 'Ben Okafor', phones: ['202 555 0177'] };

let workspace: TestWorkspace;
let clientId: string;

const runSync = () => syncContacts(workspace, 'phone');
const listClients = () => workspace.store.db.select().from(clients);
const listContacts = () => workspace.ports.phoneContacts.contacts;
const editClient = (changes: Partial<Client>) =>
  updateRow(workspace.store, clients, clientId, changes);

function editContact(changes: Partial<Contact>) {
  workspace.ports.phoneContacts.contacts = [buildContact(changes)];
}

beforeEach(async () => {
  let deviceTime = Date.parse('2027-02-01T10:00:00Z');
  workspace = await openTestWorkspace({ getDeviceTime: () => (deviceTime += 1000) });
  // Grants the contact lease.
  jest.spyOn(workspace.api, 'post').mockResolvedValue({});
  await workspace.ports.phoneContacts.permission.request();
  editContact({});
  await importNewContacts(workspace, 'phone');
  clientId = (await listClients())[0]!.id;
});

describe('from contacts', () => {
  test('a changed contact updates its client', async () => {
    editContact({ name: 'Ana Diaz', emails: ['ana@example.com'], birthday: '--02-01' });

    await runSync();

    expect(await listClients()).toMatchObject([
      { name: 'Ana Diaz', email: 'ana@example.com', birthday: '--02-01' },
    ]);
  });

  test('a corrected number keeps its position and the edits made in the app', async () => {
    await editClient({ name: 'Ana T', phones: ['+12025550101', '+12025550199'] });
    editContact({ phones: ['202 555 0102'] });

    await runSync();

    expect(await listClients()).toMatchObject([
      { name: 'Ana T', phones: ['+12025550102', '+12025550199'] },
    ]);
  });

  test('a reformatted number does not rewrite the client', async () => {
    const expected = await listClients();
    editContact({ phones: ['+1 202-555-0101'] });

    await runSync();

    expect(await listClients()).toEqual(expected);
  });

  test('the link follows a contact whose id changed', async () => {
    editContact({ id: 'new-id' });
    await runSync();
    editContact({ id: 'new-id', name: 'Ana Diaz' });

    await runSync();

    expect(await listClients()).toMatchObject([{ name: 'Ana Diaz' }]);
  });

  test('another person who gets the contact’s id does not overwrite the client', async () => {
    const expected = await listClients();
    editContact(STRANGER);

    await runSync();

    expect(await listClients()).toEqual(expected);
  });

  test('links follow two contacts whose ids were swapped', async () => {
    listContacts().push(buildContact({ ...STRANGER, id: 'ben' }));
    await importNewContacts(workspace, 'phone');
    editContact({ id: 'ben', birthday: '--02-01' });
    listContacts().push(buildContact({ ...STRANGER, id: 'ana' }));

    await runSync();

    expect(await listClients()).toMatchObject([
      { id: clientId, name: 'Ana Torres', birthday: '--02-01' },
      { name: 'Ben Okafor', birthday: null },
    ]);
  });

  test('the link follows a merged client', async () => {
    const target = await insertRow(workspace.store, clients, { name: 'Ana' });
    await mergeClients(workspace.store, { targetId: target.id, sourceId: clientId });
    editContact({ birthday: '--02-01' });

    await runSync();

    expect(await listClients()).toMatchObject([{ id: target.id, birthday: '--02-01' }]);
  });

  test('nothing is read without the permission', async () => {
    workspace.ports.phoneContacts.permission.status = 'denied';
    editContact({ name: 'Ana Diaz' });

    await runSync();

    expect(await listClients()).toMatchObject([{ name: 'Ana Torres' }]);
  });

  test('nothing is read after the owner stops syncing', async () => {
    await stopContactSync(workspace, 'phone');
    editContact({ name: 'Ana Diaz' });

    await runSync();

    expect(await listClients()).toMatchObject([{ name: 'Ana Torres' }]);
  });
});

test('changes from before writing was turned on are not written', async () => {
  await editClient({ name: 'Ana Diaz' });
  await insertRow(workspace.store, clients, { name: 'Ben' });
  await runSync();

  await setWriteBack(workspace, 'phone', true);
  await runSync();

  expect(listContacts()).toEqual([buildContact()]);
});

describe('with writing turned on', () => {
  beforeEach(() => setWriteBack(workspace, 'phone', true));

  test('a new client becomes one contact', async () => {
    await insertRow(workspace.store, clients, { name: 'Ben' });

    await runSync();
    await runSync();

    expect(listContacts()).toMatchObject([{ name: 'Ana Torres' }, { name: 'Ben' }]);
  });

  test('a new client who is already a contact is not added again', async () => {
    listContacts().push(buildContact({ id: 'ben', name: 'Ben' }));
    await insertRow(workspace.store, clients, { name: 'Ben', phones: ['+12025550101'] });

    await runSync();

    expect(listContacts()).toHaveLength(2);
  });

  test('two new clients with one name do not share a contact', async () => {
    listContacts().push(buildContact({ id: 'ben', name: 'Ben', phones: [], emails: [] }));
    await insertRow(workspace.store, clients, { name: 'Ben' });
    await insertRow(workspace.store, clients, { name: 'Ben' });

    await runSync();

    expect(await countLinks(workspace.store.db, 'phone')).toBe(3);
  });

  test('an edit keeps the values that the client does not hold', async () => {
    editContact({
      phones: ['*100#', '(202) 555-0101'],
      emails: ['ana@example.com', 'work@example.com'],
    });
    await runSync();
    await editClient({ phones: ['+12025550102'], email: 'new@example.com' });

    await runSync();

    expect(listContacts()).toMatchObject([
      { phones: ['*100#', '+12025550102'], emails: ['new@example.com', 'work@example.com'] },
    ]);
  });

  test('edits to different fields on the two sides are both kept', async () => {
    await editClient({ name: 'Ana Diaz' });
    editContact({ birthday: '--02-01' });

    await runSync();

    const expected = [{ name: 'Ana Diaz', birthday: '--02-01' }];
    expect([await listClients(), listContacts()]).toMatchObject([expected, expected]);
  });

  test('deleting a client keeps its contact', async () => {
    await deleteRow(workspace.store, clients, clientId);

    await runSync();

    expect([await listClients(), listContacts()]).toEqual([[], [buildContact()]]);
  });

  test('a deleted contact keeps its client and is not created again', async () => {
    workspace.ports.phoneContacts.contacts = [];
    await editClient({ name: 'Ana Diaz' });

    await runSync();

    expect([await listClients(), listContacts()]).toMatchObject([[{ name: 'Ana Diaz' }], []]);
  });

  test('an edit is not written to another person who got the contact’s id', async () => {
    editContact(STRANGER);
    await editClient({ email: 'ana@example.com' });

    await runSync();

    expect(listContacts()).toEqual([buildContact(STRANGER)]);
  });

  describe('when one contact is read-only', () => {
    beforeEach(async () => {
      jest
        .spyOn(workspace.ports.phoneContacts, 'updateContact')
        .mockRejectedValue(new Error('read-only'));
      await editClient({ name: 'Ana Diaz' });
      await insertRow(workspace.store, clients, { name: 'Ben' });
      await runSync();
    });

    test('the other clients are written', () => {
      expect(listContacts()).toHaveLength(2);
    });

    test('the failure names the client', () => {
      expect(workspace.deviceSettings.getValue(PUSH_FAILURE.phone)).toBe(
        'Ana Diaz couldn’t be saved to contacts.',
      );
    });
  });
});
