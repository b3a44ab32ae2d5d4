import { clamp } from 'es-toolkit';

import type { TreePosition } from './edit-tree';
import { listSubtreeIds, type TreeItem } from './tree';

/** How far a row has been dragged, in whole rows and levels. */
export interface DragOffset {
  rowOffset: number;
  depthOffset: number;
}

export interface DropTarget extends TreePosition {
  /** The drop lands above the visible row at this index. */
  gapIndex: number;
  depth: number;
}

/** Returns where `dragged` would land among the visible `rows`. It is never inside its subtree. */
export function findDropTarget(
  rows: TreeItem[],
  dragged: TreeItem,
  { rowOffset, depthOffset }: DragOffset,
): DropTarget {
  const draggedIds = listSubtreeIds(dragged);
  const isStationary = (row: TreeItem): boolean => !draggedIds.includes(row.id);
  const draggedIndex = rows.findIndex(({ id }) => id === dragged.id);
  const gapIndex = clamp(draggedIndex + rowOffset + (rowOffset > 0 ? 1 : 0), 0, rows.length);
  const nearestRowsAbove = rows.slice(0, gapIndex).filter(isStationary).reverse();
  const rowBelow = rows.slice(gapIndex).find(isStationary);

  const maxDepth = (nearestRowsAbove[0]?.depth ?? -1) + 1;
  const depth = clamp(dragged.depth + depthOffset, rowBelow?.depth ?? 0, maxDepth);
  return {
    gapIndex,
    depth,
    parentId: nearestRowsAbove.find((row) => row.depth === depth - 1)?.id ?? null,
    nextSiblingId: rowBelow?.depth === depth ? rowBelow.id : null,
  };
}
