import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow, type SettingsRowProps } from '@/components/ui/settings-row';
import { useMoveNode } from '@/hooks/trees/use-move-node';
import { useDeleteOrArchive } from '@/hooks/use-delete-or-archive';
import { useSetArchived } from '@/hooks/use-set-archived';
import { DIMENSION_TABLES, getDimension, hasNodeHistory, type TreeName } from '@/lib/trees/queries';
import type { TreeItem } from '@/lib/trees/tree';

export interface NodeMenuProps {
  treeName: TreeName;
  item: TreeItem;
  /** The visible children of the item's parent, the item included. */
  siblings: TreeItem[];
  onDismiss: () => void;
}

/** The entries of a node's menu that act at once. */
export function NodeCommandRows(props: NodeMenuProps): ReactElement[] {
  const { treeName, item, siblings } = props;
  const { t } = useTranslation();
  const table = DIMENSION_TABLES[getDimension(treeName)];
  const moveNode = useMoveNode(treeName);
  const setArchived = useSetArchived(table);
  const deleteOrArchive = useDeleteOrArchive(table, (db, id) => hasNodeHistory(db, treeName, id));
  const index = siblings.indexOf(item);

  const moveBefore = (nextIndex: number): Promise<boolean> =>
    moveNode(item.id, { parentId: item.parent_id, nextSiblingId: siblings[nextIndex]?.id ?? null });

  const commands = compact<SettingsRowProps | false>([
    index > 0 && {
      icon: 'arrow-up',
      title: t('trees.actions.moveUp'),
      onPress: () => moveBefore(index - 1),
    },
    index < siblings.length - 1 && {
      icon: 'arrow-down',
      title: t('trees.actions.moveDown'),
      onPress: () => moveBefore(index + 2),
    },
    {
      icon: item.archived ? 'archive-arrow-up-outline' : 'archive-outline',
      title: t(item.archived ? 'common.restore' : 'common.archive'),
      onPress: () => setArchived(item, !item.archived),
    },
    !item.default_for && {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      destructive: true,
      onPress: () => deleteOrArchive(item),
    },
  ]);
  return commands.map((command) => (
    <SettingsRow
      key={command.title}
      {...command}
      showsChevron={false}
      onPress={() => {
        props.onDismiss();
        command.onPress();
      }}
    />
  ));
}
