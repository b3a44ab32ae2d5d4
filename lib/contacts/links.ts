import { and, eq, exists, isNotNull, notInArray, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type Client, clients } from '@/lib/db/schema/clients';
import { type ContactLink, contactLinks, type ContactSource } from '@/lib/db/schema/contacts';
import { isAnyOf } from '@/lib/db/sql';
import type { Contact } from '@/lib/ports/address-book';
import type { Writer } from '@/lib/sync/writer';

import { pickSharedFields } from './shared-fields';

const LINKS_PER_STATEMENT = 500;

export interface ContactPair {
  client: Client;
  contact: Contact;
}

function buildLink(source: ContactSource, client: Client, contactId: string): ContactLink {
  return {
    source,
    contact_id: contactId,
    client_id: client.id,
    contact_snapshot: null,
    client_snapshot: pickSharedFields(client),
    client_updated_at: client.updated_at,
  };
}

async function replaceLinks(db: Db, source: ContactSource, links: ContactLink[]): Promise<void> {
  for (const batch of chunk(links, LINKS_PER_STATEMENT)) {
    const contactIds = batch.map((link) => link.contact_id);
    await db
      .delete(contactLinks)
      .where(and(eq(contactLinks.source, source), isAnyOf(contactLinks.contact_id, contactIds)));
    await db.insert(contactLinks).values(batch).onConflictDoNothing();
  }
}

/** Ignores the links of deleted clients, whose contacts can then be imported again. */
function matchLiveLinks(db: Db, source: ContactSource): SQL | undefined {
  const linkedClient = db
    .select({ id: clients.id })
    .from(clients)
    .where(eq(clients.id, contactLinks.client_id));
  return and(eq(contactLinks.source, source), exists(linkedClient));
}

export function listLinks(db: Db, source: ContactSource): Promise<ContactLink[]> {
  return db.select().from(contactLinks).where(matchLiveLinks(db, source));
}

export function countLinks(db: Db, source: ContactSource): Promise<number> {
  return db.$count(contactLinks, matchLiveLinks(db, source));
}

/** Links each pair as it is now, without changing the name or details on either side. */
export async function linkContacts(
  writer: Writer,
  source: ContactSource,
  pairs: ContactPair[],
): Promise<void> {
  const links = pairs.map(({ client, contact }) => ({
    ...buildLink(source, client, contact.id),
    contact_snapshot: contact,
  }));
  await replaceLinks(writer.db, source, links);
  writer.markTableChanged(contactLinks);

  if (source !== 'google') return;
  for (const { client, contact } of pairs.filter((pair) => !pair.client.contact_ref)) {
    await writer.updateRow(clients, client.id, { contact_ref: contact.id });
  }
}

export async function updateLink(
  db: Db,
  link: ContactLink,
  changes: Partial<ContactLink>,
): Promise<void> {
  await db
    .update(contactLinks)
    .set(changes)
    .where(and(eq(contactLinks.source, link.source), eq(contactLinks.contact_id, link.contact_id)));
}

/** Takes a new snapshot, so that the merge itself is not written to the contacts. */
export async function moveLinks(
  writer: Writer,
  previousClientId: string,
  client: Client,
): Promise<void> {
  await writer.db
    .update(contactLinks)
    .set({ client_id: client.id, client_snapshot: pickSharedFields(client) })
    .where(eq(contactLinks.client_id, previousClientId));
}

export async function deleteLinks(writer: Writer, source: ContactSource): Promise<void> {
  await writer.db.delete(contactLinks).where(eq(contactLinks.source, source));
  writer.markTableChanged(contactLinks);
}

export async function deleteLinksOfDeletedClients(db: Db): Promise<void> {
  const clientIds = db.select({ id: clients.id }).from(clients);
  await db.delete(contactLinks).where(notInArray(contactLinks.client_id, clientIds));
}

/** Adds the Google links that other devices made. Resolves to their number. */
export async function addSyncedGoogleLinks(writer: Writer): Promise<number> {
  const { db } = writer;
  const linkedIds = db
    .select({ id: contactLinks.contact_id })
    .from(contactLinks)
    .where(matchLiveLinks(db, 'google'));
  const unlinkedClients = await db
    .select()
    .from(clients)
    .where(and(isNotNull(clients.contact_ref), notInArray(clients.contact_ref, linkedIds)));
  const links = unlinkedClients.flatMap((client) =>
    client.contact_ref ? buildLink('google', client, client.contact_ref) : [],
  );
  await replaceLinks(db, 'google', links);
  writer.markTableChanged(contactLinks);
  return links.length;
}
