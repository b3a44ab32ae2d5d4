import { sortBy } from 'es-toolkit';

import type { ClientInput } from '@/lib/clients/client-form';
import { DuplicateIndex } from '@/lib/clients/duplicates';
import { parsePhone } from '@/lib/clients/phone';
import { buildQueryTerms } from '@/lib/clients/search-index';
import { listLinks } from '@/lib/contacts/links';
import { toSharedFields } from '@/lib/contacts/shared-fields';
import type { Db } from '@/lib/db/database';
import { type Client, clients } from '@/lib/db/schema/clients';
import type { ContactSource } from '@/lib/db/schema/contacts';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import type { Contact } from '@/lib/ports/address-book';
import { getProfile } from '@/lib/profile/profile';
import { splitWords } from '@/lib/text/split-words';

interface ImportEntry {
  values: ClientInput;
  /** Absent for a row of a file. */
  contact?: Contact;
}

export interface ImportCandidate extends ImportEntry {
  key: string;
  /** `duplicate` matches a client, `repeated` an earlier candidate, and `linked` is a client. */
  status: 'new' | 'duplicate' | 'repeated' | 'linked';
  /** The client that has the same name and a shared phone or email. */
  matchingClient?: Client;
  searchText: string;
}

/** Compares `entries` with the clients and with each other, and sorts them by name. */
export async function buildCandidates(
  db: Db,
  entries: ImportEntry[],
  source?: ContactSource,
): Promise<ImportCandidate[]> {
  const links = source ? await listLinks(db, source) : [];
  const linkedIds = new Set(links.map((link) => link.contact_id));
  const clientIndex = new DuplicateIndex<Client>();
  for (const client of await db.select().from(clients)) {
    clientIndex.add(client, client);
    if (client.contact_ref) linkedIds.add(client.contact_ref);
  }
  const entryIndex = new DuplicateIndex<ImportEntry>();

  function getStatus({ values, contact }: ImportEntry): ImportCandidate['status'] {
    if (contact && linkedIds.has(contact.id)) return 'linked';
    if (clientIndex.find(values)) return 'duplicate';
    return entryIndex.find(values) ? 'repeated' : 'new';
  }

  // Of several entries for one person, the one with the most details becomes the new client.
  const countDetails = ({ values }: ImportEntry): number =>
    values.phones.length + (values.email ? 1 : 0);
  const candidates = sortBy(entries, [(entry) => -countDetails(entry)]).map((entry, index) => {
    const { values, contact } = entry;
    const status = getStatus(entry);
    entryIndex.add(values, entry);
    return {
      ...entry,
      key: contact?.id ?? String(index),
      status,
      matchingClient: status === 'duplicate' ? clientIndex.findByAddress(values) : undefined,
      searchText: [...splitWords(values.name), ...values.phones].join(' '),
    };
  });
  return sortBy(candidates, ['searchText']);
}

function toImportEntry(contact: Contact, region: string): ImportEntry {
  const fields = toSharedFields(contact, region);
  const hasUnusedPhones = fields.phones.length < contact.phones.length;
  const unparsablePhones = hasUnusedPhones
    ? contact.phones.filter((phone) => !parsePhone(phone, region))
    : [];
  const note = unparsablePhones.map((phone) => t('imports.phoneNote', { phone })).join('\n');
  const name = fields.name || fields.phones[0] || fields.email?.slice(0, MAX_NAME_LENGTH) || '';
  return {
    contact,
    values: { ...fields, name, telegram_username: null, note: note.slice(0, MAX_NOTE_LENGTH) },
  };
}

/** A contact without a name is named by its phone or email, and left out when it has neither. */
export async function buildContactCandidates(
  db: Db,
  source: ContactSource,
  contacts: Contact[],
): Promise<ImportCandidate[]> {
  const { region } = await getProfile(db);
  const entries = contacts
    .map((contact) => toImportEntry(contact, region))
    .filter(({ values }) => values.name);
  return buildCandidates(db, entries, source);
}

export function filterCandidates(
  candidates: ImportCandidate[],
  query: string,
  region: string,
): ImportCandidate[] {
  // A national trunk prefix, such as the 0 of 020, is not part of an E.164 number.
  const terms = buildQueryTerms(query, region).map((term) => term.replace(/^0+(?=\d)/, ''));
  return candidates.filter(({ searchText }) => terms.every((term) => searchText.includes(term)));
}
