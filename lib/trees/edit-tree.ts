import { categories } from '@/lib/db/schema/finance';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { Writer } from '@/lib/sync/writer';

import { DIMENSION_TABLES, getDimension, isCategoryTree, loadTree, type TreeName } from './queries';
import { flattenTree, listSubtreeIds, type TreeItem, type TreeNode } from './tree';

export interface TreePosition {
  parentId: string | null;
  /** The sibling that follows the position. Null is the last position. */
  nextSiblingId: string | null;
}

export function listChildren(roots: TreeItem[], parentId: string | null): TreeItem[] {
  if (parentId === null) return roots;
  const parent = flattenTree(roots).find(({ id }) => id === parentId);
  if (!parent) throw new UserFacingError(t('trees.errors.missingParent'));
  return parent.children;
}

/** Adds a node after the last child of `parent_id`. */
export async function addNode(
  writer: Writer,
  treeName: TreeName,
  { name, parent_id }: Pick<TreeNode, 'name' | 'parent_id'>,
): Promise<TreeNode> {
  const siblings = listChildren(await loadTree(writer.db, treeName), parent_id);
  const values = { name, parent_id, sort_order: (siblings.at(-1)?.sort_order ?? -1) + 1 };
  return isCategoryTree(treeName)
    ? writer.insertRow(categories, { ...values, kind: treeName })
    : writer.insertRow(DIMENSION_TABLES[treeName], values);
}

/** Moves a node together with its descendants, and renumbers its new siblings. */
export async function moveNode(
  writer: Writer,
  treeName: TreeName,
  nodeId: string,
  { parentId, nextSiblingId }: TreePosition,
): Promise<void> {
  const roots = await loadTree(writer.db, treeName);
  const item = flattenTree(roots).find(({ id }) => id === nodeId);
  if (!item) throw new UserFacingError(t('errors.rowDeleted'));
  if (parentId && listSubtreeIds(item).includes(parentId)) {
    throw new UserFacingError(t('trees.errors.cycle', { name: item.name }));
  }

  const siblings = listChildren(roots, parentId).filter((sibling) => sibling !== item);
  const nextIndex = siblings.findIndex(({ id }) => id === nextSiblingId);
  siblings.splice(nextIndex === -1 ? siblings.length : nextIndex, 0, item);
  const table = DIMENSION_TABLES[getDimension(treeName)];
  for (const [sort_order, sibling] of siblings.entries()) {
    if (sibling === item || sibling.sort_order !== sort_order) {
      await writer.updateRow(table, sibling.id, { parent_id: parentId, sort_order });
    }
  }
}
