import { getAddressBook } from '@/lib/contacts/sources';
import type { ContactSource } from '@/lib/db/schema/contacts';
import { buildContactCandidates, type ImportCandidate } from '@/lib/imports/candidates';
import { importClients } from '@/lib/imports/import-clients';
import type { Contact } from '@/lib/ports/address-book';
import type { Workspace } from '@/lib/workspace/types';

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: 'ana',
    name: 'Ana Torres',
    phones: ['(202) 555-0101'],
    emails: [],
    birthday: null,
    ...overrides,
  };
}

export async function listCandidates(
  workspace: Workspace,
  source: ContactSource,
): Promise<ImportCandidate[]> {
  const contacts = await getAddressBook(workspace, source).listContacts();
  return buildContactCandidates(workspace.store.db, source, contacts);
}

/** Imports the contacts that the review screen selects by default. */
export async function importNewContacts(
  workspace: Workspace,
  source: ContactSource,
): Promise<void> {
  const candidates = await listCandidates(workspace, source);
  const newCandidates = candidates.filter(({ status }) => status === 'new');
  await importClients(workspace.store, newCandidates, { source });
}
