import { groupBy, sortBy } from 'es-toolkit';

export interface TreeNode {
  id: string;
  parent_id: string | null;
  name: string;
  sort_order: number;
  archived: boolean;
  /** Set on a category that payments are posted to, which therefore cannot be deleted. */
  default_for?: string | null;
}

/** A node in an assembled tree. `parent_id` is null for every root. */
export interface TreeItem extends TreeNode {
  depth: number;
  children: TreeItem[];
}

const ROOT_KEY = '';

/** Two offline devices can delete a parent, or nest two nodes under each other. */
function hasValidParent(node: TreeNode, nodesById: Map<string | null, TreeNode>): boolean {
  const visitedNodes = new Set<TreeNode>();
  let ancestor = nodesById.get(node.parent_id);
  while (ancestor && !visitedNodes.has(ancestor)) {
    visitedNodes.add(ancestor);
    ancestor = nodesById.get(ancestor.parent_id);
  }
  return visitedNodes.size > 0 && !visitedNodes.has(node);
}

/** Returns the roots. A node whose parent is missing, or that is part of a cycle, is a root. */
export function buildTree(nodes: TreeNode[]): TreeItem[] {
  const nodesById = new Map<string | null, TreeNode>(nodes.map((node) => [node.id, node]));
  const nodesByParentId = groupBy(
    sortBy(nodes, ['sort_order', 'name', 'id']),
    (node) => (hasValidParent(node, nodesById) && node.parent_id) || ROOT_KEY,
  );
  const buildItems = (parent_id: string | null, depth: number): TreeItem[] =>
    (nodesByParentId[parent_id ?? ROOT_KEY] ?? []).map((node) => ({
      ...node,
      parent_id,
      depth,
      children: buildItems(node.id, depth + 1),
    }));
  return buildItems(null, 0);
}

/** Lists `items` in display order, descending into those that are expanded. */
export function flattenTree<Item extends { children: Item[] }>(
  items: Item[],
  isExpanded: (item: Item) => boolean = () => true,
): Item[] {
  return items.flatMap((item) => [
    item,
    ...(isExpanded(item) ? flattenTree(item.children, isExpanded) : []),
  ]);
}

export function listSubtreeIds(item: TreeItem): string[] {
  return flattenTree([item]).map(({ id }) => id);
}

/** Removes each archived item together with its descendants. */
export function removeArchivedItems(items: TreeItem[]): TreeItem[] {
  return items
    .filter((item) => !item.archived)
    .map((item) => ({ ...item, children: removeArchivedItems(item.children) }));
}
