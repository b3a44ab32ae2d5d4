import { sum } from 'es-toolkit';
import fc from 'fast-check';

import { allocateAmount, divideRounded } from './arithmetic';
import { MAX_AMOUNT_MINOR } from './currency';

const totalArbitrary = fc.integer({ min: -MAX_AMOUNT_MINOR, max: MAX_AMOUNT_MINOR });

test.each([
  [5n, 2n, 3],
  [-5n, 2n, -3],
  [4n, 3n, 1],
  [-1n, 3n, 0],
])('rounds %s / %s half away from zero', (dividend, divisor, expected) => {
  expect(divideRounded(dividend, divisor)).toBe(expected);
});

test('gives the leftover unit to the largest remainder', () => {
  expect(allocateAmount(10, [1, 2])).toEqual([3, 7]);
});

test('allocates a refund as the mirror image of its payment', () => {
  expect(allocateAmount(-1000, [-500, -500, -500])).toEqual([-334, -333, -333]);
});

test('shares sum to the total when the weights have mixed signs', () => {
  expect(allocateAmount(10, [4, -1])).toEqual([13, -3]);
});

test('shares always sum to the total', () => {
  fc.assert(
    fc.property(totalArbitrary, fc.array(fc.nat(), { minLength: 1 }), (total, weights) => {
      expect(sum(allocateAmount(total, weights))).toBe(total);
    }),
  );
});
