import fc from 'fast-check';

import { listGridOffsets, snapToGrid } from './slot-grid';

test('steps restart at each working interval', () => {
  const grid = { intervalStarts: [90, 200], stepMin: 60, lengthMin: 300 };

  expect(listGridOffsets(grid)).toEqual([30, 90, 150, 200, 260]);
});

test('snaps any offset to the nearest offset of the grid', () => {
  const grids = fc.record({
    intervalStarts: fc
      .uniqueArray(fc.nat(1439), { maxLength: 4 })
      .map((starts) => starts.sort((first, second) => first - second)),
    stepMin: fc.integer({ min: 5, max: 720 }),
    lengthMin: fc.constant(1440),
  });

  fc.assert(
    fc.property(grids, fc.integer({ min: -200, max: 1700 }), (grid, offset) => {
      const distances = listGridOffsets(grid).map((gridOffset) => Math.abs(gridOffset - offset));

      expect(Math.abs(snapToGrid(offset, grid) - offset)).toBe(Math.min(...distances));
    }),
  );
});
