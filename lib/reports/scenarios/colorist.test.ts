import { buildService, insertRow } from '@/dev/testing/factories';
import { enterCheckout, enterSettlement } from '@/dev/testing/scenario/client-entries';
import {
  readAccountBalances,
  readBreakdown,
  readProductSales,
  readProfit,
  readSettlements,
  readTurnover,
} from '@/dev/testing/scenario/read-reports';
import { addProduct, enterAdjustment, enterDocument } from '@/dev/testing/scenario/stock-entries';
import {
  addAccount,
  addClient,
  addRootNode,
  enterTransaction,
  openEmptyBusiness,
} from '@/dev/testing/scenario/test-business';
import type { Account } from '@/lib/db/schema/finance';
import { services } from '@/lib/db/schema/services';
import type { Product } from '@/lib/db/schema/stock';
import type { Store } from '@/lib/sync/store';

let store: Store;
let cash: Account;
let bank: Account;
let anaId: string;
let benId: string;
let color: Product;
let shampoo: Product;
let mask: Product;

async function enterPurchases() {
  await enterAdjustment(store, shampoo, {
    reason: 'opening',
    date: '2027-01-31',
    qty: '4',
    unit_cost: '7',
  });
  await enterDocument(store, 'purchase', {
    date: '2027-02-01',
    account: bank,
    lines: [
      [color, '1,000', '0.045'],
      [shampoo, '6', '8.25'],
      [mask, '3', '11'],
    ],
  });
  await enterDocument(store, 'purchase', {
    date: '2027-02-17',
    account: bank,
    lines: [[mask, '4', '12.50']],
  });
}

async function enterAppointments() {
  const materials = [{ product_id: color.id, qty: '60' }];
  const service = await insertRow(store, services, buildService({ price_minor: 9000, materials }));
  await enterCheckout(store, {
    date: '2027-02-03',
    client_id: anaId,
    service,
    account: cash,
    payment: { amount: '100', excess: 'tip' },
  });
  await enterCheckout(store, {
    date: '2027-02-10',
    client_id: benId,
    service,
    account: cash,
    materialQty: '75',
    payment: { timing: 'later' },
  });
}

async function enterSales() {
  await enterDocument(store, 'sale', {
    date: '2027-02-03',
    client_id: anaId,
    account: cash,
    lines: [[shampoo, '1']],
  });
  await enterDocument(store, 'sale', {
    date: '2027-02-10',
    client_id: benId,
    account: cash,
    lines: [
      [shampoo, '2'],
      [mask, '1'],
    ],
    payment: { timing: 'later' },
  });
  await enterDocument(store, 'sale', { date: '2027-02-15', account: cash, lines: [[mask, '3']] });
}

async function enterMonthEnd() {
  await enterSettlement(store, {
    date: '2027-02-20',
    client_id: benId,
    account: bank,
    payment: { amount: '100' },
  });
  await enterAdjustment(store, shampoo, { reason: 'write_off', date: '2027-02-22', qty: '1' });
  await enterAdjustment(store, color, { reason: 'count', date: '2027-02-28', qty: '850' });
  await enterTransaction(store, {
    date: '2027-02-25',
    account: bank,
    amount: '300',
    splits: [
      {
        amount: '260',
        category_id: await addRootNode(store, 'expense', 'Rent'),
        place_id: await addRootNode(store, 'place', 'Studio'),
      },
      {
        amount: '40',
        category_id: await addRootNode(store, 'expense', 'Advertising'),
        project_id: await addRootNode(store, 'project', 'Spring offer'),
      },
    ],
  });
}

beforeAll(async () => {
  store = await openEmptyBusiness('USD');
  cash = await addAccount(store, 'Cash', 'USD', '100');
  bank = await addAccount(store, 'Bank', 'USD', '500');
  anaId = await addClient(store, 'Ana');
  benId = await addClient(store, 'Ben');
  color = await addProduct(store, { name: 'Color', sale_price_minor: 0, currency: 'USD' });
  shampoo = await addProduct(store, { name: 'Shampoo', sale_price_minor: 1800, currency: 'USD' });
  mask = await addProduct(store, { name: 'Mask', sale_price_minor: 2500, currency: 'USD' });
  await enterPurchases();
  await enterAppointments();
  await enterSales();
  await enterMonthEnd();
});

test('by category, a part payment covers the unpaid sale before the service', async () => {
  expect(await readBreakdown(store, 'USD', 'category')).toEqual({
    income: [
      ['Product sales', 15_400], // 18 + 75 + 61
      ['Services', 12_900], // 90 + 39
      ['Tips', 1000],
    ],
    expense: [
      ['Rent', 26_000],
      ['Purchases', 17_750], // 45 + 49.50 + 33 + 50
      ['Advertising', 4000],
    ],
  });
});

test('by project, only one split line is assigned', async () => {
  expect(await readBreakdown(store, 'USD', 'project')).toEqual({
    income: [['No project', 29_300]],
    expense: [
      ['No project', 43_750],
      ['Spring offer', 4000],
    ],
  });
});

test('by place, only the other split line is assigned', async () => {
  expect(await readBreakdown(store, 'USD', 'place')).toEqual({
    income: [['No place', 29_300]],
    expense: [
      ['Studio', 26_000],
      ['No place', 21_750],
    ],
  });
});

test('profit on sales costs a sale beyond stock at the next purchase price', async () => {
  expect(await readProfit(store, 'USD')).toEqual([
    ['2027-02-03', 1800, 775, 1025], // (28 + 49.50) ÷ 10
    ['2027-02-10', 6100, 2650, 3450], // 2 × 7.75 + 11
    ['2027-02-15', 7500, 3450, 4050], // 2 × 11 + 12.50
  ]);
});

test('the product sales list excludes materials and write-offs', async () => {
  expect(await readProductSales(store, 'USD')).toEqual([
    ['Mask', '4', 10_000, 4550, 5450],
    ['Shampoo', '3', 5400, 2325, 3075],
  ]);
});

test('warehouse turnover includes materials, the write-off and the count', async () => {
  expect(await readTurnover(store, 'USD')).toEqual([
    ['Color', '0', '1000', '150', '850', 0, 4500, 675, 3825], // 2.70 + 3.38 + 0.67
    ['Mask', '0', '7', '4', '3', 0, 8300, 4550, 3750],
    ['Shampoo', '4', '6', '4', '6', 2800, 4950, 3100, 4650],
  ]);
});

test('client settlements exclude the tip and the sale without a client', async () => {
  expect(await readSettlements(store, 'USD')).toEqual([
    ['Ben', 0, 15_100, 10_000, 5100],
    ['Ana', 0, 10_800, 10_800, 0],
  ]);
});

test('account balances include the opening balances and the tip', async () => {
  expect(await readAccountBalances(store)).toEqual({
    Cash: 29_300, // 100 + 100 + 18 + 75
    Bank: 12_250, // 500 − 127.50 − 50 + 100 − 300
  });
});
