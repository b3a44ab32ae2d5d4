import { compact, mapValues, orderBy, sumBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import type { CategoryKind } from '@/lib/db/schema/finance';
import { sumSplits, type TotalsFilter, UNASSIGNED_KEY } from '@/lib/finance/split-totals';
import { t } from '@/lib/i18n';
import type { Money } from '@/lib/money/money';
import { type Dimension, DIMENSION_TABLES } from '@/lib/trees/queries';
import { buildTree, listSubtreeIds, type TreeItem } from '@/lib/trees/tree';

export interface BreakdownRow {
  id: string;
  name: string;
  /** The names of the row's ancestors, from the root down. */
  ancestorNames: string[];
  /** The keys of the splits that `totalMinor` sums. */
  nodeIds: string[];
  /** Excludes the descendants. */
  ownMinor: number;
  totalMinor: number;
  children: BreakdownRow[];
}

export interface Breakdown {
  /** The roots that have transactions, largest first at every level. */
  rows: BreakdownRow[];
  totalMinor: number;
  unconvertedAmounts: Money[];
}

export type BreakdownReport = Record<CategoryKind, Breakdown>;

type AmountsByKey = Map<string, number>;

function sortRows(rows: (BreakdownRow | null)[]): BreakdownRow[] {
  return orderBy(compact(rows), ['totalMinor'], ['desc']);
}

function buildTreeRow(
  item: TreeItem,
  amounts: AmountsByKey,
  ancestorNames: string[] = [],
): BreakdownRow | null {
  const { id, name } = item;
  const children = sortRows(
    item.children.map((child) => buildTreeRow(child, amounts, [...ancestorNames, name])),
  );
  if (!amounts.has(id) && children.length === 0) return null;
  const ownMinor = amounts.get(id) ?? 0;
  const totalMinor = ownMinor + sumBy(children, (child) => child.totalMinor);
  return { id, name, ancestorNames, nodeIds: listSubtreeIds(item), ownMinor, totalMinor, children };
}

function buildFlatRow(name: string, nodeIds: string[], amounts: AmountsByKey): BreakdownRow | null {
  if (!nodeIds.some((id) => amounts.has(id))) return null;
  const ownMinor = sumBy(nodeIds, (id) => amounts.get(id) ?? 0);
  return {
    id: name,
    name,
    ancestorNames: [],
    nodeIds,
    ownMinor,
    totalMinor: ownMinor,
    children: [],
  };
}

function buildRows(roots: TreeItem[], amounts: AmountsByKey, dimension: Dimension): BreakdownRow[] {
  const knownKeys = new Set([UNASSIGNED_KEY, ...roots.flatMap(listSubtreeIds)]);
  const deletedIds = [...amounts.keys()].filter((key) => !knownKeys.has(key));
  return sortRows([
    ...roots.map((root) => buildTreeRow(root, amounts)),
    buildFlatRow(t(`trees.${dimension}.deleted`), deletedIds, amounts),
    buildFlatRow(t(`trees.${dimension}.unassigned`), [UNASSIGNED_KEY], amounts),
  ]);
}

/** Returns income and expense by category, project or place, in `baseCurrency`. */
export async function getBreakdownReport(
  db: Db,
  filter: TotalsFilter,
  baseCurrency: string,
  dimension: Dimension,
): Promise<BreakdownReport> {
  const roots = buildTree(await db.select().from(DIMENSION_TABLES[dimension]));
  const totals = await sumSplits(db, filter, baseCurrency, `${dimension}_id`);
  return mapValues(totals, ({ amountsByKey, unconvertedAmounts }) => {
    const rows = buildRows(roots, amountsByKey, dimension);
    return { rows, totalMinor: sumBy(rows, (row) => row.totalMinor), unconvertedAmounts };
  });
}
