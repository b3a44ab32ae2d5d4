import fc from 'fast-check';

import { openStockFixture } from '@/dev/testing/stock-fixture';
import { openTestStore, TEST_USER } from '@/dev/testing/test-store';
import { stockMovements } from '@/lib/db/schema/stock';
import { applyPage } from '@/lib/sync/pull';
import type { PullResponse } from '@/lib/sync/transport';

import { OLDEST_MOVEMENT_FIRST } from './movement-columns';
import { deleteDocument } from './save-document';
import { calculateStockValuation } from './valuation';

jest.mock('./valuation', () => {
  const actual = jest.requireActual('./valuation');
  return { ...actual, calculateStockValuation: jest.fn(actual.calculateStockValuation) };
});

const valuationSpy = jest.mocked(calculateStockValuation);

function listReplayLengths(): number[] {
  return valuationSpy.mock.calls.map(([movements]) => movements.length);
}

const stepArbitrary = fc.record({
  action: fc.constantFrom('purchase', 'sale', 'sale', 'edit', 'delete'),
  day: fc.integer({ min: 1, max: 6 }),
  qty: fc.integer({ min: 1, max: 5 }).map(String),
  totalMinor: fc.nat(3000),
  documentIndex: fc.nat(),
});

test('partial replays store what a replay of the whole history gives', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 12 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { store, savePurchase, saveSale } = await openStockFixture();
    const documentIds: string[] = [];
    for (const { action, day, qty, totalMinor, documentIndex } of steps) {
      const options = { date: `2027-01-0${day}`, payment: null };
      const index = documentIndex % documentIds.length;
      const documentId = documentIds[index];
      if (action === 'delete' && documentId) {
        documentIds.splice(index, 1);
        await store.write((writer) => deleteDocument(writer, documentId));
      } else if (action === 'edit' && documentId) {
        await saveSale(qty, totalMinor, { ...options, documentId });
      } else {
        const saveTrade = action === 'purchase' ? savePurchase : saveSale;
        documentIds.push((await saveTrade(qty, totalMinor, options)).id);
      }

      const stored = await store.db
        .select()
        .from(stockMovements)
        .orderBy(...OLDEST_MOVEMENT_FIRST);
      expect(stored).toMatchObject(calculateStockValuation(stored));
    }
  });

  await fc.assert(property, { numRuns: 40 });
}, 60_000);

test.each([
  { stock: 'positive', purchasedQty: '10' },
  { stock: 'negative', purchasedQty: '1' },
])('a sale replays no earlier date when stock is $stock', async ({ purchasedQty }) => {
  const { savePurchase, saveSale } = await openStockFixture();
  await savePurchase(purchasedQty, 2000, { date: '2027-01-01' });
  await saveSale('2', 1200, { date: '2027-01-02' });
  valuationSpy.mockClear();

  await saveSale('1', 600, { date: '2027-01-03' });

  expect(listReplayLengths()).toEqual([1]);
});

test('a pull of several pages values a product once', async () => {
  const { savePurchase, saveSale } = await openStockFixture();
  const rows = [
    await savePurchase('10', 2000),
    await saveSale('1', 600),
    await saveSale('2', 1200),
  ];
  const store = await openTestStore();
  valuationSpy.mockClear();

  for (const [index, row] of rows.entries()) {
    await applyPage(store, {
      changes: [{ table: 'documents', row_id: row.id, op: 'upsert', payload: row }],
      cursor: index + 1,
      has_more: index < rows.length - 1,
      server_time: row.created_at,
      user: TEST_USER,
    } as PullResponse);
  }

  expect(listReplayLengths()).toEqual([3]);
});
