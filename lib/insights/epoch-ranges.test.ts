import { secondsInHour } from 'date-fns/constants';

import { type EpochRange, getOverlapMin } from './epoch-ranges';

/** Parses an hour range such as `10-12`. */
function parseRange(text: string): EpochRange {
  return [Number(text.slice(0, 2)) * secondsInHour, Number(text.slice(3)) * secondsInHour];
}

test.each([
  ['clips a partial overlap', ['09-12'], ['11-13'], 60],
  ['sums contained ranges', ['09-17'], ['14-15', '09-10'], 120],
  ['excludes a gap', ['09-12', '13-17'], ['11-14'], 120],
  ['ignores ranges that only touch', ['09-12'], ['12-13'], 0],
  ['counts an overlap within one list once', ['09-12', '10-13'], ['09-17'], 240],
])('getOverlapMin %s', (_name, first, second, expectedMin) => {
  expect(getOverlapMin(first.map(parseRange), second.map(parseRange))).toBe(expectedMin);
});
