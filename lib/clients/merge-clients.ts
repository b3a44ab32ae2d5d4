import { eq, getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { compact, union, uniq } from 'es-toolkit';

import { moveLinks } from '@/lib/contacts/links';
import { findRow } from '@/lib/db/find-row';
import { attachments } from '@/lib/db/schema/attachments';
import { type Client, clients } from '@/lib/db/schema/clients';
import type { RowChanges, SyncedTable } from '@/lib/db/synced-columns';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { MAX_NOTE_LENGTH } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import { TABLE_CONFIGS } from '@/lib/sync/registry';
import type { Store } from '@/lib/sync/store';
import type { Writer } from '@/lib/sync/writer';

import { MAX_PHONE_COUNT } from './client-form';

/** Every column of a synced table that holds a client's id. */
const CLIENT_REFERENCES: SQLiteColumn[] = [
  ...TABLE_CONFIGS.flatMap(({ table }) => getTableColumns(table).client_id ?? []),
  attachments.owner_id,
];

export interface ClientMerge {
  /** The client that remains. */
  targetId: string;
  /** The client that is deleted. */
  sourceId: string;
}

/** A value of `source` that has no free field in `target` goes into the note. */
function mergeClientFields(target: Client, source: Client): RowChanges<typeof clients> {
  const phones = union(target.phones, source.phones);
  const conflictingValues = (['email', 'telegram_username', 'birthday'] as const)
    .filter((field) => target[field] && source[field] && target[field] !== source[field])
    .map((field) => t(`clients.merge.otherValue.${field}`, { value: source[field] }));
  const note = uniq(
    compact([target.note, source.note, ...conflictingValues, ...phones.slice(MAX_PHONE_COUNT)]),
  ).join('\n');
  if (note.length > MAX_NOTE_LENGTH) throw new UserFacingError(t('clients.merge.noteTooLong'));
  return {
    phones: phones.slice(0, MAX_PHONE_COUNT),
    email: target.email ?? source.email,
    telegram_username: target.telegram_username ?? source.telegram_username,
    birthday: target.birthday ?? source.birthday,
    contact_ref: target.contact_ref ?? source.contact_ref,
    // Writing true would revert an opt-out that this device has not pulled.
    reminders_enabled: source.reminders_enabled ? undefined : false,
    archived: target.archived && source.archived,
    note,
  };
}

async function moveReferences(writer: Writer, { targetId, sourceId }: ClientMerge): Promise<void> {
  for (const column of CLIENT_REFERENCES) {
    const table = column.table as SyncedTable;
    const rows = await writer.db.select({ id: table.id }).from(table).where(eq(column, sourceId));
    for (const { id } of rows) {
      await writer.updateRow(table, String(id), { [column.name]: targetId });
    }
  }
}

export function mergeClients(store: Store, merge: ClientMerge): Promise<void> {
  return store.write(async (writer) => {
    const target = await findRow(writer.db, clients, merge.targetId);
    const source = await findRow(writer.db, clients, merge.sourceId);
    if (!target || !source) throw new UserFacingError(t('errors.rowDeleted'));
    if (target.id === source.id) throw new UserFacingError(t('clients.merge.sameClient'));

    const mergedClient = await writer.updateRow(
      clients,
      target.id,
      mergeClientFields(target, source),
    );
    // Queued before the moves, so that the server does not treat appointments as reassigned.
    await writer.deleteMergedRow(clients, source, target.id);
    await moveReferences(writer, merge);
    await moveLinks(writer, source.id, mergedClient);
  });
}
