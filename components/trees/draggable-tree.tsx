import { without, xor } from 'es-toolkit';
import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useCardStyles } from '@/components/ui/card';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { TREE_ROW_HEIGHT } from '@/hooks/trees/use-row-drag';
import { createStyles } from '@/hooks/use-theme';
import { type DragOffset, type DropTarget, findDropTarget } from '@/lib/trees/drop-target';
import type { TreePosition } from '@/lib/trees/edit-tree';
import { flattenTree, listSubtreeIds, type TreeItem } from '@/lib/trees/tree';

import { getIndent } from './tree-indent';
import { TreeRow } from './tree-row';

const INDICATOR_HEIGHT = 3;

function DropIndicator({ gapIndex, depth }: DropTarget): ReactElement {
  const position = {
    top: gapIndex * TREE_ROW_HEIGHT - INDICATOR_HEIGHT / 2,
    left: getIndent(depth) + SIZES.compactControl,
  };
  return <View aria-hidden style={[useStyles().indicator, position]} />;
}

interface DraggableTreeProps {
  roots: TreeItem[];
  onMove: (nodeId: string, position: TreePosition) => void;
  onPressItem: (item: TreeItem) => void;
}

export function DraggableTree({ roots, onMove, onPressItem }: DraggableTreeProps): ReactElement {
  const [collapsedIds, setCollapsedIds] = useState<(string | null)[]>([]);
  const [drag, setDrag] = useState<{ item: TreeItem; offset: DragOffset } | null>(null);
  const rows = flattenTree(roots, ({ id }) => !collapsedIds.includes(id));
  const draggedIds = drag ? listSubtreeIds(drag.item) : [];

  function dropItem(item: TreeItem, offset: DragOffset): void {
    const target = findDropTarget(rows, item, offset);
    setCollapsedIds(without(collapsedIds, target.parentId));
    onMove(item.id, target);
  }

  return (
    <View role="list" style={[useCardStyles().card, useStyles().tree]}>
      {rows.map((item, index) => (
        <TreeRow
          key={item.id}
          item={item}
          hasDivider={index > 0 && item.depth === 0}
          isExpanded={!collapsedIds.includes(item.id)}
          isDragged={item.id === drag?.item.id}
          isDimmed={draggedIds.includes(item.id)}
          onToggle={() => setCollapsedIds(xor(collapsedIds, [item.id]))}
          onPress={() => onPressItem(item)}
          onDrop={(offset) => dropItem(item, offset)}
          onDrag={(offset) => {
            setDrag(offset && { item, offset });
            void selectionAsync();
          }}
        />
      ))}
      {drag && <DropIndicator {...findDropTarget(rows, drag.item, drag.offset)} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tree: { padding: 0 },
  indicator: {
    position: 'absolute',
    zIndex: 2,
    right: SPACING.lg,
    height: INDICATOR_HEIGHT,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
