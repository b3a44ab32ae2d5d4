import { useTranslation } from 'react-i18next';

import { confirmDeletion, requestConfirmation } from '@/hooks/feedback/confirmation-store';
import type { Db } from '@/lib/db/database';
import type { ArchivableTable } from '@/lib/db/synced-columns';
import { UserFacingError } from '@/lib/errors/user-facing-error';

import { showSnackbar } from './feedback/snackbar-store';
import { useRunAction } from './use-run-action';
import { useSetArchived } from './use-set-archived';
import { useWorkspace } from './use-workspace';

export interface ArchivableRow {
  id: string;
  name: string;
  archived: boolean;
}

export type HistoryCheck = (db: Db, id: string) => Promise<boolean>;

/**
 * Returns a function that deletes a row after confirmation, or offers to archive one that has
 * history. It resolves to whether the row was deleted or archived.
 */
export function useDeleteOrArchive(
  table: ArchivableTable,
  hasHistory: HistoryCheck,
): (row: ArchivableRow) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runAction = useRunAction();
  const setArchived = useSetArchived(table);

  async function offerArchive(row: ArchivableRow): Promise<boolean> {
    if (row.archived) {
      showSnackbar({ text: t('common.hasHistory.refusal', { name: row.name }) });
      return false;
    }
    const isConfirmed = await requestConfirmation({
      title: t('common.hasHistory.title', { name: row.name }),
      message: t('common.hasHistory.message'),
      confirmLabel: t('common.archive'),
    });
    return isConfirmed && setArchived(row, true);
  }

  function deleteRow({ id, name }: ArchivableRow): Promise<void> {
    return store.write(async (writer) => {
      // A pull can add history while the dialog is open.
      if (await hasHistory(writer.db, id)) {
        throw new UserFacingError(t('common.hasHistory.refusal', { name }));
      }
      await writer.deleteRows(table, [id]);
    });
  }

  return async (row) => {
    if (await hasHistory(store.db, row.id)) return offerArchive(row);
    const isConfirmed = await confirmDeletion({
      title: t('common.deleteItem.title', { name: row.name }),
      message: t('common.deleteItem.message'),
    });
    return isConfirmed && runAction(() => deleteRow(row));
  };
}
