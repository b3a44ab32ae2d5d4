import { sortBy } from 'es-toolkit';

/** The half-open range [startMin, endMin) of offsets on a TimeAxis. */
export interface Span {
  startMin: number;
  endMin: number;
}

export interface Lane {
  laneIndex: number;
  laneCount: number;
}

/** Splits the width among each cluster of transitively overlapping `items`. */
export function assignLanes<Item extends Span>(items: Item[]): (Item & Lane)[] {
  const placements: { item: Item; laneIndex: number; laneEnds: number[] }[] = [];
  let laneEnds: number[] = [];
  for (const item of sortBy(items, ['startMin'])) {
    const isFree = (endMin: number): boolean => endMin <= item.startMin;
    if (laneEnds.every(isFree)) laneEnds = [];
    const freeIndex = laneEnds.findIndex(isFree);
    const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
    laneEnds[laneIndex] = item.endMin;
    placements.push({ item, laneIndex, laneEnds });
  }
  return placements.map((placement) => ({
    ...placement.item,
    laneIndex: placement.laneIndex,
    laneCount: placement.laneEnds.length,
  }));
}
