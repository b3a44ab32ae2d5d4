import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { cases } from '@/cases/valuation.json';

import { fromMilli, toMilli } from './quantity';
import { calculateStockValuation, type MovementInput } from './valuation';

function buildMovement(kind: MovementInput['kind'], qty: string, value?: number): MovementInput {
  return { kind, qty_milli: toMilli(qty), value_minor: value ?? null };
}

const quantityArbitrary = fc.oneof(fc.constantFrom(1000, 2000), fc.integer({ min: 1, max: 9000 }));
const movementsArbitrary = fc.array<MovementInput>(
  fc.oneof(
    fc.record({
      kind: fc.constant('purchase'),
      qty_milli: quantityArbitrary,
      value_minor: fc.nat(10_000),
    }),
    fc.record({
      kind: fc.constantFrom('sale', 'sale', 'material', 'write_off', 'count', 'opening'),
      qty_milli: quantityArbitrary,
      value_minor: fc.constant(null),
    }),
  ),
  { minLength: 1, maxLength: 30, size: 'max' },
);

test.each(cases)('$name', ({ movements, expected }) => {
  const valuations = calculateStockValuation(
    movements.map(({ qty, value_minor }) =>
      qty.startsWith('-')
        ? buildMovement('sale', qty.slice(1))
        : buildMovement('purchase', qty, value_minor),
    ),
  );

  expect({
    outgoing_costs_minor: valuations
      .filter((valuation) => valuation.qty_change_milli < 0)
      .map((valuation) => -valuation.value_change_minor),
    stock_qty: fromMilli(valuations.at(-1)!.stock_qty_milli),
    stock_value_minor: valuations.at(-1)!.stock_value_minor,
  }).toEqual(expected);
});

test.each([
  { countedQty: '7', expected: { qty_change_milli: -3000, value_change_minor: -600 } },
  { countedQty: '12', expected: { qty_change_milli: 2000, value_change_minor: 400 } },
])('a count of $countedQty of 10 moves the difference at average cost', (testCase) => {
  const valuations = calculateStockValuation([
    buildMovement('purchase', '10', 2000),
    buildMovement('count', testCase.countedQty),
  ]);

  expect(valuations[1]).toMatchObject(testCase.expected);
});

test('a purchase covers the oldest deficit first', () => {
  const valuations = calculateStockValuation([
    buildMovement('sale', '1'),
    buildMovement('sale', '1'),
    buildMovement('purchase', '1', 500),
  ]);

  expect(valuations.map((valuation) => valuation.value_change_minor)).toEqual([-500, 0, 500]);
});

test('incoming value equals outgoing cost plus the value of the remaining stock', () => {
  fc.assert(
    fc.property(movementsArbitrary, (movements) => {
      const coveringPurchase = buildMovement('purchase', '1000', 70_001);
      const valuations = calculateStockValuation([...movements, coveringPurchase]);
      const incoming = valuations.filter((valuation) => valuation.qty_change_milli > 0);
      const outgoing = valuations.filter((valuation) => valuation.qty_change_milli < 0);

      // The average's numerator is tracked apart from the running sum of the changes.
      expect(sumBy(incoming, (valuation) => valuation.value_change_minor)).toBe(
        sumBy(outgoing, (valuation) => -valuation.value_change_minor) +
          valuations.at(-1)!.average_value_minor,
      );
    }),
  );
});

test('stock of zero has no value', () => {
  fc.assert(
    fc.property(movementsArbitrary, (movements) => {
      const valuations = calculateStockValuation([...movements, buildMovement('count', '0')]);

      expect(valuations.at(-1)).toMatchObject({ stock_qty_milli: 0, stock_value_minor: 0 });
    }),
  );
});

test('an outgoing movement never has a negative cost', () => {
  fc.assert(
    fc.property(movementsArbitrary, (movements) =>
      calculateStockValuation(movements).every(
        (valuation) => valuation.qty_change_milli > 0 || valuation.value_change_minor <= 0,
      ),
    ),
  );
});
