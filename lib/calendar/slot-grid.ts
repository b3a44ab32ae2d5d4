import { range } from 'es-toolkit';

/** Start times that step from each working interval's start. Values are offsets on a TimeAxis. */
export interface SlotGrid {
  /** Ascending. */
  intervalStarts: number[];
  stepMin: number;
  lengthMin: number;
}

export function listGridOffsets({ intervalStarts, stepMin, lengthMin }: SlotGrid): number[] {
  const [firstStart = 0, ...laterStarts] = intervalStarts;
  const starts = [firstStart % stepMin, ...laterStarts];
  return starts.flatMap((start, index) => range(start, starts[index + 1] ?? lengthMin, stepMin));
}

/** Returns the offset of `grid` that is nearest to `offsetMin`. Runs on the UI thread. */
export function snapToGrid(offsetMin: number, grid: SlotGrid): number {
  'worklet';
  const { intervalStarts, stepMin, lengthMin } = grid;
  const boundedOffset = Math.min(Math.max(offsetMin, 0), lengthMin - 1);
  const earlierStarts = intervalStarts.filter((start) => start <= boundedOffset);
  const origin = earlierStarts.at(-1) ?? intervalStarts[0] ?? 0;
  const previous = origin + Math.floor((boundedOffset - origin) / stepMin) * stepMin;
  const next = Math.min(previous + stepMin, intervalStarts[earlierStarts.length] ?? Infinity);
  if (previous < 0) return next;
  if (next >= lengthMin) return previous;
  return boundedOffset - previous < next - boundedOffset ? previous : next;
}
