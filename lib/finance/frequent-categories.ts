import { count, desc } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type CategoryKind, transactionSplits } from '@/lib/db/schema/finance';
import { loadTree } from '@/lib/trees/queries';
import { flattenTree, removeArchivedItems, type TreeItem } from '@/lib/trees/tree';

const RECENT_SPLIT_COUNT = 500;
const SUGGESTION_COUNT = 5;

/** Returns the active categories used most in recent transactions, then others in tree order. */
export async function listFrequentCategories(db: Db, kind: CategoryKind): Promise<TreeItem[]> {
  const recentSplits = db
    .select({ categoryId: transactionSplits.category_id })
    .from(transactionSplits)
    .orderBy(desc(transactionSplits.date))
    .limit(RECENT_SPLIT_COUNT)
    .as('recent_splits');
  const usages = await db
    .select({ categoryId: recentSplits.categoryId, splitCount: count() })
    .from(recentSplits)
    .groupBy(recentSplits.categoryId);
  const splitCounts = new Map(usages.map((usage) => [usage.categoryId, usage.splitCount]));
  const activeCategories = flattenTree(removeArchivedItems(await loadTree(db, kind)));
  return sortBy(activeCategories, [({ id }) => -(splitCounts.get(id) ?? 0)]).slice(
    0,
    SUGGESTION_COUNT,
  );
}
