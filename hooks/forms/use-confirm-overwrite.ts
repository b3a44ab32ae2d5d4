import { isEqual } from 'es-toolkit';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import type { SyncedRow, SyncedTable } from '@/lib/db/synced-columns';
import { hasEditableChanges } from '@/lib/sync/row-comparison';

/** What a form's save overwrites. */
export interface EditedData {
  /** `id` is undefined for a new row, and must stay defined if the row is deleted meanwhile. */
  editedRow?: { table: SyncedTable; id: string | undefined };
  /** Reads overwritten data that is not a whole row, such as one column or a linked payment. */
  readEditedValue?: (db: Db) => Promise<unknown>;
}

interface Snapshot {
  row: SyncedRow | null;
  value: unknown;
}

async function readSnapshot(db: Db, { editedRow, readEditedValue }: EditedData): Promise<Snapshot> {
  const row = editedRow?.id ? await findRow(db, editedRow.table, editedRow.id) : null;
  return { row: row as SyncedRow | null, value: await readEditedValue?.(db) };
}

function hasConflict({ editedRow }: EditedData, initial: Snapshot, current: Snapshot): boolean {
  if (editedRow && initial.row) {
    // Saving a deleted row fails with its own message.
    if (!current.row) return false;
    if (hasEditableChanges(editedRow.table, initial.row, current.row)) return true;
  }
  return !isEqual(initial.value, current.value);
}

/**
 * Returns a function that resolves to whether a save may proceed. It asks the owner when
 * `editedData` has changed since the form opened, because the form's outdated values would revert
 * that change.
 */
export function useConfirmOverwrite(editedData: EditedData): () => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { data: initialSnapshot } = useLocalQuery({
    key: ['initialSnapshot', useId()],
    tables: [],
    read: (db) => readSnapshot(db, editedData),
  });

  return async () => {
    const currentSnapshot = await readSnapshot(store.db, editedData);
    if (!initialSnapshot || !hasConflict(editedData, initialSnapshot, currentSnapshot)) return true;
    return requestConfirmation({
      title: t('sync.overwrite.title'),
      message: t('sync.overwrite.message'),
      confirmLabel: t('sync.overwrite.confirm'),
    });
  };
}
