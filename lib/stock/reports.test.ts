import { updateRow } from '@/dev/testing/factories';
import { insertRate, openStockFixture, type StockFixture } from '@/dev/testing/stock-fixture';
import { products } from '@/lib/db/schema/stock';

import { getProductSalesReport, getSalesProfitReport } from './sales-report';
import { getTurnoverReport } from './turnover-report';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

let fixture: StockFixture;

beforeEach(async () => {
  fixture = await openStockFixture();
  await fixture.savePurchase('10', 2000, { date: '2027-01-31' });
  await fixture.savePurchase('10', 4000, { date: '2027-02-01' });
  await fixture.saveSale('5', 3000, {
    date: '2027-02-28',
    client_id: fixture.client.id,
    payment: null,
  });
  await fixture.saveSale('1', 600, { date: '2027-03-01' });
});

describe('sales reports', () => {
  test('profit counts the unpaid sale of the period less its cost', async () => {
    const { rows } = await getSalesProfitReport(fixture.store.db, FEBRUARY, 'USD');

    expect(rows).toEqual([
      { date: '2027-02-28', revenueMinor: 3000, costMinor: 1500, profitMinor: 1500 },
    ]);
  });

  test('an archived product stays in the product list', async () => {
    await updateRow(fixture.store, products, fixture.product.id, { archived: true });

    const { rows } = await getProductSalesReport(fixture.store.db, FEBRUARY, 'USD');

    expect(rows).toMatchObject([{ product: { name: 'Shampoo' }, qtyMilli: 5000 }]);
  });

  test.each([getSalesProfitReport, getProductSalesReport])(
    '%p converts each sale at the rate of its date',
    async (getReport) => {
      await insertRate(fixture.store, { currency: 'EUR', date: '2027-01-15', per_usd: '0.9' });
      await insertRate(fixture.store, { currency: 'EUR', date: '2027-02-10', per_usd: '0.5' });
      await fixture.saveSale('1', 900, { currency: 'EUR', date: '2027-02-05' });
      await fixture.saveSale('1', 900, { currency: 'EUR', date: '2027-02-10' });

      const { totals } = await getReport(fixture.store.db, FEBRUARY, 'USD');

      expect(totals).toEqual({ revenueMinor: 5800, costMinor: 2100, profitMinor: 3700 });
    },
  );

  test('a sale without a rate is listed as unconverted', async () => {
    await fixture.saveSale('1', 900, { currency: 'EUR' });

    const report = await getSalesProfitReport(fixture.store.db, FEBRUARY, 'USD');

    expect(report).toMatchObject({
      totals: { revenueMinor: 3000, costMinor: 1500 },
      unconvertedAmounts: [{ currency: 'EUR', amountMinor: 900 }],
    });
  });
});

describe('warehouse turnover', () => {
  test('a row has opening, incoming, outgoing and closing stock', async () => {
    const { rows } = await getTurnoverReport(fixture.store.db, FEBRUARY, 'USD');

    expect(rows).toMatchObject([
      {
        openingQtyMilli: 10_000,
        incomingQtyMilli: 10_000,
        outgoingQtyMilli: 5000,
        closingQtyMilli: 15_000,
        openingMinor: 2000,
        increaseMinor: 4000,
        decreaseMinor: 1500,
        closingMinor: 4500,
      },
    ]);
  });

  test('stock that did not move in the period is listed', async () => {
    const april = { startDate: '2027-04-01', endDate: '2027-04-30' };

    const { rows } = await getTurnoverReport(fixture.store.db, april, 'USD');

    expect(rows).toMatchObject([{ openingQtyMilli: 14_000, closingQtyMilli: 14_000 }]);
  });

  test('converted values still add up', async () => {
    await insertRate(fixture.store, { currency: 'JPY', date: '2027-02-01', per_usd: '150.037' });

    const { totals } = await getTurnoverReport(fixture.store.db, FEBRUARY, 'JPY');

    expect(totals).toEqual({
      currency: 'JPY',
      openingMinor: 3001,
      increaseMinor: 6001,
      decreaseMinor: 2250,
      closingMinor: 6752,
    });
  });

  test('a value without a rate keeps its currency and is left out of the totals', async () => {
    const report = await getTurnoverReport(fixture.store.db, FEBRUARY, 'EUR');

    expect(report).toMatchObject({
      rows: [{ currency: 'USD', closingMinor: 4500 }],
      totals: { closingMinor: 0 },
    });
  });
});
