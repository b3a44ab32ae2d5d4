import { formatLoadLevel, getLoadLevel, getLoadThresholds } from './load-levels';

test.each([
  [3, ['0', '1', '2', '3+']],
  [10, ['0', '1–3', '4–6', '7+']],
])('a busiest day of %d appointments gives the levels %j', (maxCount, expected) => {
  const thresholds = getLoadThresholds([0, maxCount]);

  expect([0, 1, 2, 3].map((level) => formatLoadLevel(level, thresholds))).toEqual(expected);
});

test('a count has the highest level whose threshold it reaches', () => {
  expect([0, 3, 4, 12].map((count) => getLoadLevel(count, [0, 1, 4, 7]))).toEqual([0, 1, 2, 3]);
});
