import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ScreenContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMoveNode } from '@/hooks/trees/use-move-node';
import { listChildren } from '@/lib/trees/edit-tree';
import { getDimension, type TreeName } from '@/lib/trees/queries';
import { flattenTree, type TreeItem } from '@/lib/trees/tree';

import { DIMENSION_ICONS } from './dimension-icons';
import { DraggableTree } from './draggable-tree';
import { NodeActions } from './node-actions';

interface TreeEditorProps {
  treeName: TreeName;
  roots: TreeItem[];
  onAdd: () => void;
}

export function TreeEditor({ treeName, roots, onAdd }: TreeEditorProps): ReactElement {
  const { t } = useTranslation();
  const moveNode = useMoveNode(treeName);
  const [menuItemId, setMenuItemId] = useState<string>();
  const menuItem = flattenTree(roots).find(({ id }) => id === menuItemId);
  const dimension = getDimension(treeName);

  if (roots.length === 0) {
    return (
      <EmptyState
        icon={DIMENSION_ICONS[dimension]}
        title={t(`trees.${dimension}.emptyTitle`)}
        message={t(`trees.${dimension}.emptyMessage`)}
        action={{ label: t(`trees.${dimension}.add`), icon: 'plus', onPress: onAdd }}
      />
    );
  }
  return (
    <ScreenContent>
      <Text variant="caption" color="secondaryText">
        {t('trees.dragHint')}
      </Text>
      <DraggableTree roots={roots} onMove={moveNode} onPressItem={({ id }) => setMenuItemId(id)} />
      {menuItem && (
        <NodeActions
          treeName={treeName}
          item={menuItem}
          siblings={listChildren(roots, menuItem.parent_id)}
          onDismiss={() => setMenuItemId(undefined)}
        />
      )}
    </ScreenContent>
  );
}
