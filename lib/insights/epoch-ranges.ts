import { secondsInMinute } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';

import type { Interval } from '@/lib/time/instant';

/** An interval in Unix seconds. A year of them sorts and sums much faster than instants do. */
export type EpochRange = [start: number, end: number];

export function toEpochRange({ start_at, end_at }: Interval): EpochRange {
  return [getUnixTime(start_at), getUnixTime(end_at)];
}

/** Returns the time that at least one of `ranges` covers. */
export function getCoveredMin(ranges: EpochRange[]): number {
  const sortedRanges = [...ranges].sort((first, second) => first[0] - second[0]);
  let coveredSeconds = 0;
  let latestEnd = -Infinity;
  for (const [start, end] of sortedRanges) {
    if (end <= latestEnd) continue;
    coveredSeconds += end - Math.max(start, latestEnd);
    latestEnd = end;
  }
  return coveredSeconds / secondsInMinute;
}

/** Returns the time that both lists cover. */
export function getOverlapMin(firstRanges: EpochRange[], secondRanges: EpochRange[]): number {
  const unionMin = getCoveredMin([...firstRanges, ...secondRanges]);
  return getCoveredMin(firstRanges) + getCoveredMin(secondRanges) - unionMin;
}
