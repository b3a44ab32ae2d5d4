import { millisecondsInMinute } from 'date-fns/constants';
import { once } from 'es-toolkit';

import type { ApiSchemas } from '@/lib/api/types';
import { DuplicateIndex } from '@/lib/clients/duplicates';
import type { Client } from '@/lib/db/schema/clients';
import type { ContactSource } from '@/lib/db/schema/contacts';
import type { AddressBook, Contact } from '@/lib/ports/address-book';
import type { Workspace } from '@/lib/workspace/types';

import { linkContacts, listLinks } from './links';
import { toContactValues, toSharedFields } from './shared-fields';

/** A third of the server's LEASE_DURATION. The rest lets the last contact reach other devices. */
const MAX_SNAPSHOT_AGE_MS = 5 * millisecondsInMinute;

export interface PushContext extends Pick<Workspace, 'api' | 'closeSignal' | 'store'> {
  source: ContactSource;
  addressBook: AddressBook;
  region: string;
}

interface AddressBookSnapshot {
  expiresAtMs: number;
  unlinkedContacts: DuplicateIndex<Contact>;
  /** Includes the contacts that were linked after the snapshot was taken. */
  linkedIds: Set<string>;
  /** Rejects while another writer may have created contacts that the snapshot lacks. */
  acquireLease: () => Promise<unknown>;
}

async function loadSnapshot(context: PushContext): Promise<AddressBookSnapshot> {
  const { addressBook, api, closeSignal, region, source, store } = context;
  const expiresAtMs = store.getDeviceTime() + MAX_SNAPSHOT_AGE_MS;
  const linkedIds = new Set((await listLinks(store.db, source)).map((link) => link.contact_id));
  const unlinkedContacts = new DuplicateIndex<Contact>();
  for (const contact of await addressBook.listContacts()) {
    if (!linkedIds.has(contact.id)) unlinkedContacts.add(toSharedFields(contact, region), contact);
  }
  const body: ApiSchemas['ContactLeaseRequest'] = { source };
  const acquireLease = once(() => api.post('/contacts/lease', body, { signal: closeSignal }));
  return { expiresAtMs, unlinkedContacts, linkedIds, acquireLease };
}

/** Whether `snapshot` has expired, or would give `client` the contact of another client. */
function isSnapshotStale(snapshot: AddressBookSnapshot, client: Client, nowMs: number): boolean {
  if (snapshot.expiresAtMs <= nowMs) return true;
  const contact = snapshot.unlinkedContacts.findExact(client);
  return contact !== undefined && snapshot.linkedIds.has(contact.id);
}

/** Returns a function that links a client to its contact, which it creates if there is none. */
export function createContactLinker(context: PushContext): (client: Client) => Promise<void> {
  const { addressBook, source, store } = context;
  let snapshot: AddressBookSnapshot | undefined;

  return async (client) => {
    if (!snapshot || isSnapshotStale(snapshot, client, store.getDeviceTime())) {
      snapshot = await loadSnapshot(context);
    }
    let contact = snapshot.unlinkedContacts.findExact(client);
    if (!contact) {
      await snapshot.acquireLease();
      const values = toContactValues(client);
      contact = { ...values, id: await addressBook.createContact(values) };
    }
    await store.write((writer) => linkContacts(writer, source, [{ client, contact }]));
    snapshot.linkedIds.add(contact.id);
  };
}
