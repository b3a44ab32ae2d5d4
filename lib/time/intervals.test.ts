import type { Interval } from './instant';
import { intersectIntervals } from './intervals';

/** Parses hour ranges such as `10-12`. */
function parseIntervals(hourRanges: string[]): Interval[] {
  return hourRanges.map((hourRange) => ({
    start_at: `2027-02-01T${hourRange.slice(0, 2)}:00:00.000Z`,
    end_at: `2027-02-01T${hourRange.slice(3)}:00:00.000Z`,
  }));
}

test.each([
  ['clips a partial overlap', ['09-12'], ['11-13'], ['11-12']],
  ['keeps contained intervals', ['09-17'], ['14-15', '09-10'], ['09-10', '14-15']],
  ['splits an interval at a gap', ['09-12', '13-17'], ['11-14'], ['11-12', '13-14']],
  ['ignores intervals that only touch', ['09-12'], ['12-13'], []],
  ['ignores overlaps within one list', ['09-12', '10-13'], [], []],
])('intersectIntervals %s', (_name, first, second, expected) => {
  const intersection = intersectIntervals(parseIntervals(first), parseIntervals(second));

  expect(intersection).toEqual(parseIntervals(expected));
});
