import { sortBy } from 'es-toolkit';

import type { Interval } from './instant';

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start_at < second.end_at && second.start_at < first.end_at;
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return outer.start_at <= inner.start_at && inner.end_at <= outer.end_at;
}

/** Joins the intervals that overlap or touch, and sorts the result. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { start_at, end_at } of sortBy(intervals, ['start_at'])) {
    const previous = merged.at(-1);
    if (!previous || previous.end_at < start_at) merged.push({ start_at, end_at });
    else if (previous.end_at < end_at) previous.end_at = end_at;
  }
  return merged;
}

/** Returns the shortest interval that contains all of `intervals`, or null when there are none. */
export function getBoundingInterval(intervals: Interval[]): Interval | null {
  const merged = mergeIntervals(intervals);
  const [first, last] = [merged.at(0), merged.at(-1)];
  return first && last ? { start_at: first.start_at, end_at: last.end_at } : null;
}
