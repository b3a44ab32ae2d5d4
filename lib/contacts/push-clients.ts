import { and, eq, gte, isNull, ne, or } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { ApiError } from '@/lib/api/api-error';
import { type Client, clients } from '@/lib/db/schema/clients';
import { type ContactLink, contactLinks, type ContactSource } from '@/lib/db/schema/contacts';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import { getProfile } from '@/lib/profile/profile';
import type { Instant } from '@/lib/time/instant';
import type { Workspace } from '@/lib/workspace/types';

import { createContactLinker, type PushContext } from './contact-linker';
import { applyContactPatch, buildContactPatch } from './contact-patch';
import { updateLink } from './links';
import { pickSharedFields } from './shared-fields';
import { getAddressBook } from './sources';

interface ChangedClient {
  client: Client;
  link: ContactLink | null;
}

/** Linked clients come first, because their edits need no lease. */
function listChangedClients(
  { store, source }: PushContext,
  since: Instant,
): Promise<ChangedClient[]> {
  const needsContact = and(
    isNull(contactLinks.client_id),
    eq(clients.archived, false),
    source === 'google' ? isNull(clients.contact_ref) : undefined,
  );
  const hasUnwrittenEdit = ne(contactLinks.client_updated_at, clients.updated_at);
  return store.db
    .select({ client: clients, link: contactLinks })
    .from(clients)
    .leftJoin(
      contactLinks,
      and(eq(contactLinks.client_id, clients.id), eq(contactLinks.source, source)),
    )
    .where(and(gte(clients.updated_at, since), or(needsContact, hasUnwrittenEdit)))
    .orderBy(isNull(contactLinks.client_id));
}

async function updateContact(
  { store, addressBook, region }: PushContext,
  client: Client,
  link: ContactLink,
): Promise<void> {
  if (!link.contact_snapshot) return;
  const fields = pickSharedFields(client);
  const patch = buildContactPatch(link.contact_snapshot, link.client_snapshot, fields, region);
  if (!isEqual(fields, link.client_snapshot))
    await addressBook.updateContact(link.contact_id, patch);
  await updateLink(store.db, link, {
    contact_snapshot: applyContactPatch(link.contact_snapshot, patch),
    client_snapshot: fields,
    client_updated_at: client.updated_at,
  });
}

/** Writes the clients added or edited from `since` to the address book, one at a time. */
export async function pushClients(
  workspace: Workspace,
  source: ContactSource,
  since: Instant,
): Promise<void> {
  const { store, closeSignal } = workspace;
  const { region } = await getProfile(store.db);
  const context = { ...workspace, source, region, addressBook: getAddressBook(workspace, source) };
  const linkOrCreateContact = createContactLinker(context);
  const failedNames: string[] = [];

  for (const { client, link } of await listChangedClients(context, since)) {
    if (closeSignal.aborted) return;
    try {
      if (link) await updateContact(context, client, link);
      else await linkOrCreateContact(client);
    } catch (error) {
      // An outage affects every client. A refused contact, such as a read-only one, does not.
      if (error instanceof ApiError && error.status !== 400) throw error;
      failedNames.push(client.name);
    }
  }
  const [name] = failedNames;
  if (name)
    throw new UserFacingError(
      t('contacts.sync.writeFailed', { name, count: failedNames.length - 1 }),
    );
}
