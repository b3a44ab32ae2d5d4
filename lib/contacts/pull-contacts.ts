import { isEqual } from 'es-toolkit';

import { canBeSamePerson, DuplicateIndex } from '@/lib/clients/duplicates';
import { findRow } from '@/lib/db/find-row';
import { clients } from '@/lib/db/schema/clients';
import type { ContactLink, ContactSource } from '@/lib/db/schema/contacts';
import type { Contact, ContactChanges } from '@/lib/ports/address-book';
import { getProfile } from '@/lib/profile/profile';
import type { Writer } from '@/lib/sync/writer';

import { deleteLinksOfDeletedClients, listLinks, updateLink } from './links';
import { mergeChanges, pickSharedFields, toSharedFields } from './shared-fields';

/**
 * Android gives an id to another person when it splits a contact or rebuilds its database. Such a
 * link gets an id that matches no contact, so that it neither reads nor writes that person.
 */
async function detachReusedIds(writer: Writer, contacts: Contact[], region: string): Promise<void> {
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  for (const link of await listLinks(writer.db, 'phone')) {
    const [before, after] = [link.contact_snapshot, contactsById.get(link.contact_id)];
    if (!before || !after || before.name === after.name) continue;
    if (!canBeSamePerson(toSharedFields(before, region), toSharedFields(after, region))) {
      await updateLink(writer.db, link, { contact_id: writer.generateId() });
    }
  }
}

/**
 * Pairs links with their contacts. An id can change: Google then names the previous one, and on a
 * phone the contact is recognized by its name and details.
 */
function matchContacts(
  links: ContactLink[],
  { contacts, isComplete }: ContactChanges,
  region: string,
): Map<ContactLink, Contact> {
  const linksById = new Map(links.map((link) => [link.contact_id, link]));
  const listedIds = new Set(contacts.map((contact) => contact.id));
  const orphanedLinks = new DuplicateIndex<ContactLink>();
  for (const link of links) {
    if (isComplete && link.contact_snapshot && !listedIds.has(link.contact_id)) {
      orphanedLinks.add(toSharedFields(link.contact_snapshot, region), link);
    }
  }

  const contactsByLink = new Map<ContactLink, Contact>();
  for (const contact of contacts) {
    const ids = [contact.id, ...(contact.previousIds ?? [])];
    let [link] = ids.flatMap((id) => linksById.get(id) ?? []);
    if (!link && orphanedLinks.hasName(contact.name)) {
      link = orphanedLinks.findByAddress(toSharedFields(contact, region));
    }
    if (link) contactsByLink.set(link, contact);
  }
  return contactsByLink;
}

async function applyContact(
  writer: Writer,
  link: ContactLink,
  contact: Contact,
  region: string,
): Promise<void> {
  const client = await findRow(writer.db, clients, link.client_id);
  if (!client) return;
  const before = toSharedFields(link.contact_snapshot ?? contact, region);
  const after = toSharedFields(contact, region);

  const fields = mergeChanges(client, before, after);
  const contact_ref = client.contact_ref === link.contact_id ? contact.id : client.contact_ref;
  if (!isEqual(fields, pickSharedFields(client)) || contact_ref !== client.contact_ref) {
    await writer.updateRow(clients, client.id, { ...fields, contact_ref });
  }
  await updateLink(writer.db, link, {
    contact_id: contact.id,
    contact_snapshot: contact,
    client_snapshot: mergeChanges(link.client_snapshot, before, after),
  });
}

/** Updates each linked client with what changed in its contact. */
export async function applyContactChanges(
  writer: Writer,
  source: ContactSource,
  changes: ContactChanges,
): Promise<void> {
  const { region } = await getProfile(writer.db);
  await deleteLinksOfDeletedClients(writer.db);
  if (source === 'phone') await detachReusedIds(writer, changes.contacts, region);
  const links = await listLinks(writer.db, source);
  for (const [link, contact] of matchContacts(links, changes, region)) {
    if (!isEqual(contact, link.contact_snapshot)) await applyContact(writer, link, contact, region);
  }
}
