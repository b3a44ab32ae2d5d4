import { sortBy } from 'es-toolkit';

import type { Interval } from '@/lib/time/instant';

export interface ColumnAssignment<Item> {
  item: Item;
  columnIndex: number;
  columnCount: number;
}

/** Splits the width among each cluster of transitively overlapping `items`. */
export function assignColumns<Item extends Interval>(items: Item[]): ColumnAssignment<Item>[] {
  const placements: { item: Item; columnIndex: number; columnEnds: string[] }[] = [];
  let columnEnds: string[] = [];
  for (const item of sortBy(items, ['start_at'])) {
    const isFree = (end: string): boolean => end <= item.start_at;
    if (columnEnds.every(isFree)) columnEnds = [];
    const freeIndex = columnEnds.findIndex(isFree);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = item.end_at;
    placements.push({ item, columnIndex, columnEnds });
  }
  return placements.map((placement) => ({
    item: placement.item,
    columnIndex: placement.columnIndex,
    columnCount: placement.columnEnds.length,
  }));
}
