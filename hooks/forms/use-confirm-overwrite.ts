import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import type { SyncedRow, SyncedTable } from '@/lib/db/synced-columns';
import { hasEditableChanges } from '@/lib/sync/row-comparison';

export interface EditedRow {
  table: SyncedTable;
  /** Undefined for a new row. */
  id: string | undefined;
}

/**
 * Returns a function that resolves to whether a save may proceed. It asks the owner when `row` has
 * changed since the form opened, because the form's outdated values would revert that change.
 */
export function useConfirmOverwrite(row: EditedRow | undefined): () => Promise<boolean> {
  const { t } = useTranslation();
  const readRow = async (db: Db): Promise<SyncedRow | null> =>
    row?.id ? ((await findRow(db, row.table, row.id)) as SyncedRow | null) : null;
  const { data: initialRow } = useLocalQuery({
    key: ['editedRow', 'initial', row?.id],
    tables: [],
    read: readRow,
  });
  const { data: currentRow } = useLocalQuery({
    key: ['editedRow', 'current', row?.id],
    tables: row ? [row.table] : [],
    read: readRow,
  });

  return async () => {
    if (!row || !initialRow || !currentRow) return true;
    if (!hasEditableChanges(row.table, initialRow, currentRow)) return true;
    return requestConfirmation({
      title: t('sync.overwrite.title'),
      message: t('sync.overwrite.message'),
      confirmLabel: t('sync.overwrite.confirm'),
    });
  };
}
