import { chunk, keyBy } from 'es-toolkit';

import { linkContacts } from '@/lib/contacts/links';
import { clients } from '@/lib/db/schema/clients';
import type { ContactSource } from '@/lib/db/schema/contacts';
import type { Progress } from '@/lib/ports/address-book';
import type { Store } from '@/lib/sync/store';
import type { Writer } from '@/lib/sync/writer';

import type { ImportCandidate } from './candidates';

/** Each batch is one transaction, so that the screen can update and read between them. */
const BATCH_SIZE = 250;

interface ImportOptions {
  /** The address book of the candidates' contacts. */
  source?: ContactSource;
  onProgress?: (progress: Progress) => void;
}

async function insertBatch(
  writer: Writer,
  batch: ImportCandidate[],
  source?: ContactSource,
): Promise<void> {
  const candidatesByClientId = keyBy(batch, () => writer.generateId());
  const rows = Object.entries(candidatesByClientId).map(([id, { values, contact }]) => ({
    ...values,
    id,
    contact_ref: source === 'google' ? contact?.id : null,
  }));
  const pairs = (await writer.insertRows(clients, rows)).flatMap((client) => {
    const contact = candidatesByClientId[client.id]?.contact;
    return contact ? { client, contact } : [];
  });
  if (source) await linkContacts(writer, source, pairs);
}

export async function importClients(
  store: Store,
  candidates: ImportCandidate[],
  { source, onProgress }: ImportOptions = {},
): Promise<void> {
  let doneCount = 0;
  for (const batch of chunk(candidates, BATCH_SIZE)) {
    await store.write((writer) => insertBatch(writer, batch, source));
    doneCount += batch.length;
    onProgress?.({ doneCount, totalCount: candidates.length });
  }
}

/** Links each candidate's contact to its matching client, without adding a client. */
export function linkMatchingClients(
  store: Store,
  source: ContactSource,
  candidates: ImportCandidate[],
): Promise<void> {
  const pairs = candidates.flatMap(({ matchingClient: client, contact }) =>
    client && contact ? { client, contact } : [],
  );
  return store.write((writer) => linkContacts(writer, source, pairs));
}
