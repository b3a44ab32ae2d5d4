import { eq } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { hasRow } from '@/lib/db/has-row';
import {
  categories,
  type CategoryKind,
  places,
  projects,
  transactionSplits,
} from '@/lib/db/schema/finance';
import { isAnyOf } from '@/lib/db/sql';

import { buildTree, flattenTree, listSubtreeIds, type TreeItem } from './tree';

/** What a split is labeled with, and what a report groups by. */
export type Dimension = 'category' | 'project' | 'place';
/** Income and expense categories are separate trees, so no move can mix them. */
export type TreeName = CategoryKind | 'project' | 'place';

export const DIMENSION_TABLES = { category: categories, project: projects, place: places };

export function isCategoryTree(treeName: TreeName): treeName is CategoryKind {
  return treeName === 'income' || treeName === 'expense';
}

export function getDimension(treeName: TreeName): Dimension {
  return isCategoryTree(treeName) ? 'category' : treeName;
}

/** Includes archived nodes. */
export async function loadTree(db: Db, treeName: TreeName): Promise<TreeItem[]> {
  const nodes = isCategoryTree(treeName)
    ? await db.select().from(categories).where(eq(categories.kind, treeName))
    : await db.select().from(DIMENSION_TABLES[treeName]);
  return buildTree(nodes);
}

/** Returns whether a transaction uses the node or one of its descendants. */
export async function hasNodeHistory(db: Db, treeName: TreeName, nodeId: string): Promise<boolean> {
  const item = flattenTree(await loadTree(db, treeName)).find(({ id }) => id === nodeId);
  const column = transactionSplits[`${getDimension(treeName)}_id`];
  return hasRow(db, transactionSplits, isAnyOf(column, item ? listSubtreeIds(item) : []));
}
