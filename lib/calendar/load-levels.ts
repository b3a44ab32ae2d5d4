const SHADED_LEVEL_COUNT = 3;

/** Returns the lowest appointment count of each shade, scaled to the busiest day. */
export function getLoadThresholds(counts: number[]): number[] {
  const step = Math.max(1, Math.round(Math.max(0, ...counts) / SHADED_LEVEL_COUNT));
  return [0, 1, 1 + step, 1 + 2 * step];
}

export function getLoadLevel(count: number, thresholds: number[]): number {
  return thresholds.filter((threshold) => count >= threshold).length - 1;
}

/** Returns the counts of one shade as text, such as "0", "1–3" or "7+". */
export function formatLoadLevel(level: number, thresholds: number[]): string {
  const [minCount, nextMinCount] = thresholds.slice(level);
  if (nextMinCount === undefined) return `${minCount}+`;
  const maxCount = nextMinCount - 1;
  return minCount === maxCount ? `${minCount}` : `${minCount}–${maxCount}`;
}
