import { useTranslation } from 'react-i18next';

import type { ArchivableTable } from '@/lib/db/synced-columns';

import { showSnackbar } from './feedback/snackbar-store';
import { useRunAction } from './use-run-action';
import { useWorkspace } from './use-workspace';

type SetArchived = (row: { id: string; name: string }, archived: boolean) => Promise<boolean>;

/** Returns a function that archives or restores a row of `table`, and offers Undo. */
export function useSetArchived(table: ArchivableTable): SetArchived {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runAction = useRunAction();
  const writeArchived = (id: string, archived: boolean): Promise<boolean> =>
    runAction(() => store.write((writer) => writer.updateRow(table, id, { archived })));

  return async ({ id, name }, archived) => {
    if (!(await writeArchived(id, archived))) return false;
    showSnackbar({
      text: t(archived ? 'common.archivedItem' : 'common.restoredItem', { name }),
      action: { label: t('common.undo'), onPress: () => void writeArchived(id, !archived) },
    });
    return true;
  };
}
