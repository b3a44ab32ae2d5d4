import { buildAppointment, buildService, insertRow } from '@/dev/testing/factories';
import { addTransaction, createTestFormatter } from '@/dev/testing/finance-fixture';
import { buildProduct, openStockFixture } from '@/dev/testing/stock-fixture';
import { getSettlementsReport } from '@/lib/balances/settlements-report';
import { appointments } from '@/lib/db/schema/appointments';
import { services } from '@/lib/db/schema/services';
import { products } from '@/lib/db/schema/stock';
import { ALL_TIME } from '@/lib/finance/period';
import { getBreakdownReport } from '@/lib/reports/breakdown-report';
import { listDocuments } from '@/lib/stock/document-queries';
import { getProductSalesReport, getSalesProfitReport } from '@/lib/stock/sales-report';
import { getTurnoverReport } from '@/lib/stock/turnover-report';

import { buildPriceList } from './price-list';
import { buildAppointmentReceipt, buildSaleReceipt } from './receipt';
import { renderCsv } from './render-csv';
import {
  buildBreakdownTables,
  buildProductSalesTables,
  buildProfitTables,
  buildSettlementsTables,
  buildTurnoverTables,
} from './report-tables';
import { buildStatement } from './statement';

const formatter = createTestFormatter();
const toLines = ({ tables }) => renderCsv({ tables }, 'en-US').trim().split('\r\n');

let store, client, sale, saveSale, buildPayment;

// Ten bottles are bought for 20.00. Ana buys two for 12.00 and pays 5.00.
beforeEach(async () => {
  const fixture = await openStockFixture();
  ({ store, client, saveSale, buildPayment } = fixture);
  await fixture.savePurchase('10', 2000);
  sale = await saveSale('2', 1200, { client_id: client.id, payment: buildPayment(500) });
});

test.each([
  [getSalesProfitReport, buildProfitTables, '2027-02-01,12.00,4.00,8.00,USD'],
  [getProductSalesReport, buildProductSalesTables, 'Shampoo,bottles,2,12.00,4.00,8.00,USD'],
  [getTurnoverReport, buildTurnoverTables, 'Shampoo,bottles,0,10,2,8,0.00,20.00,4.00,16.00,USD'],
  [getSettlementsReport, buildSettlementsTables, 'Ana,0.00,12.00,5.00,7.00,USD'],
])('exports the row of %p', async (loadReport, buildTables, expectedLine) => {
  const tables = buildTables(await loadReport(store.db, ALL_TIME, 'USD'), 'USD');

  expect(toLines({ tables })[1]).toBe(expectedLine);
});

test('a breakdown export lists unconverted amounts after the total', async () => {
  await addTransaction(store, { currency: 'JPY', amount_minor: 300 });

  const report = await getBreakdownReport(store.db, { period: ALL_TIME }, 'USD', 'category');

  expect(toLines({ tables: buildBreakdownTables(report, 'USD') }).slice(-4)).toEqual([
    'Total,,20.00,USD',
    '',
    'Not in the total: no exchange rate,Amount,Currency',
    'Expense,300,JPY',
  ]);
});

test('a sale receipt shows what was paid and what went on the balance', async () => {
  const [summary] = await listDocuments(store.db, { documentId: sale.id }, 1);

  expect(toLines(await buildSaleReceipt(store.db, summary, formatter)).slice(1)).toEqual([
    'Shampoo,2 bottles × $6.00,12.00,USD',
    'Total,,12.00,USD',
    'Paid,,5.00,USD',
    'Charged to your balance,,7.00,USD',
    'Your balance due today,,7.00,USD',
  ]);
});

test('the receipt of a sale that credit covered shows the remaining credit', async () => {
  await saveSale('1', 600, { client_id: client.id, payment: buildPayment(5000) });
  const { id } = await saveSale('1', 600, { client_id: client.id, payment: null });
  const [summary] = await listDocuments(store.db, { documentId: id }, 1);

  const receipt = await buildSaleReceipt(store.db, summary, formatter);

  expect(toLines(receipt).at(-1)).toBe('Your credit today,,31.00,USD');
});

test('an appointment receipt shows a changed price as an adjustment', async () => {
  const { id } = await insertRow(store, services, buildService());
  const prices = { service_ids: [id], service_prices_minor: { [id]: 2500 }, price_minor: 2000 };
  const appointment = await insertRow(store, appointments, buildAppointment(prices));

  const receipt = await buildAppointmentReceipt(store.db, appointment, formatter);

  expect(toLines(receipt).slice(1, 4)).toEqual([
    'Haircut,,25.00,USD',
    'Price adjustment,,-5.00,USD',
    'Total,,20.00,USD',
  ]);
});

test('a statement carries earlier entries as its opening balance', async () => {
  await saveSale('1', 600, { client_id: client.id, date: '2027-03-05', payment: null });
  const march = { startDate: '2027-03-01', endDate: '2027-03-31' };

  expect(toLines(await buildStatement(store.db, client.id, march, formatter)).slice(1)).toEqual([
    ',Opening balance,,7.00,USD',
    '2027-03-05,Sale · Shampoo,6.00,13.00,USD',
    ',Amount due,,13.00,USD',
  ]);
});

test('the price list omits archived items and materials', async () => {
  await insertRow(store, services, buildService({ archived: true }));
  await insertRow(store, products, buildProduct({ name: 'Developer', sale_price_minor: 0 }));

  expect(toLines(await buildPriceList(store.db, '2027-02-01', formatter))).toEqual([
    'Product,Price,Currency',
    'Shampoo · 1 bottle,6.00,USD',
  ]);
});
