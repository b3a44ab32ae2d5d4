import { openStockFixture } from '@/dev/testing/stock-fixture';

import { buildAdjustmentFormValues, createAdjustmentSchema, saveAdjustment } from './adjustments';

const SCHEMA = createAdjustmentSchema('opening', 'USD', 'en-US');
const VALUES = { reason: 'opening', date: '2027-02-01', qty: '3000', unit_cost: '0.0333333' };

test('saving opening stock again keeps its value', async () => {
  const { store, product } = await openStockFixture();
  const document = await store.write((writer) =>
    saveAdjustment(writer, product, SCHEMA.parse(VALUES)),
  );

  const input = SCHEMA.parse(buildAdjustmentFormValues(document, 'en-US'));

  expect(input.value_minor).toBe(10_000);
});

test('a date that the server would reject is a field error', () => {
  const { error } = SCHEMA.safeParse({ ...VALUES, date: '1899-12-31' });

  expect(error?.issues).toMatchObject([{ path: ['date'] }]);
});
