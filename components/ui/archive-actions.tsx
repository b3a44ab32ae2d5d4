import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ArchivableRow,
  type HistoryCheck,
  useDeleteOrArchive,
} from '@/hooks/use-delete-or-archive';
import { useSetArchived } from '@/hooks/use-set-archived';
import type { ArchivableTable } from '@/lib/db/synced-columns';

import { Button } from './button';
import { Row } from './stack';

interface ArchiveActionsProps {
  table: ArchivableTable;
  row: ArchivableRow;
  hasHistory: HistoryCheck;
  onRemoved: () => void;
}

/** The Archive and Delete buttons at the end of an editor. */
export function ArchiveActions({
  table,
  row,
  hasHistory,
  onRemoved,
}: ArchiveActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setArchived = useSetArchived(table);
  const deleteOrArchive = useDeleteOrArchive(table, hasHistory);
  return (
    <Row gap="sm">
      <Button
        fill
        variant="outlined"
        icon={row.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
        label={t(row.archived ? 'common.restore' : 'common.archive')}
        onPress={async () => {
          if (await setArchived(row, !row.archived)) navigation.goBack();
        }}
      />
      <Button
        fill
        variant="destructive"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={async () => {
          if (await deleteOrArchive(row)) onRemoved();
        }}
      />
    </Row>
  );
}
