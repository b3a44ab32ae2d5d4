import { buildService, insertRow } from '@/dev/testing/factories';
import {
  enterCheckout,
  enterNoShowFee,
  enterSettlement,
} from '@/dev/testing/scenario/client-entries';
import {
  readAccountBalances,
  readBreakdown,
  readProductSales,
  readProfit,
  readSettlements,
  readTurnover,
} from '@/dev/testing/scenario/read-reports';
import { addProduct, enterDocument } from '@/dev/testing/scenario/stock-entries';
import {
  addAccount,
  addClient,
  addRootNode,
  enterTransaction,
  openEmptyBusiness,
} from '@/dev/testing/scenario/test-business';
import type { Account } from '@/lib/db/schema/finance';
import type { Service } from '@/lib/db/schema/services';
import { services } from '@/lib/db/schema/services';
import type { Product } from '@/lib/db/schema/stock';
import type { Store } from '@/lib/sync/store';

let store: Store;
let account: Account;
let service: Service;
let workbook: Product;

/** Prepays four lessons in January. A workbook takes 15.00 of that, so the last lesson is short. */
async function enterMiaLessons() {
  const entry = { client_id: await addClient(store, 'Mia'), service, account };
  await enterSettlement(store, { ...entry, date: '2027-01-29', payment: { amount: '160' } });
  for (const date of ['2027-02-01', '2027-02-08', '2027-02-15']) {
    await enterCheckout(store, { ...entry, date });
  }
  await enterDocument(store, 'sale', { ...entry, date: '2027-02-15', lines: [[workbook, '1']] });
  await enterCheckout(store, {
    ...entry,
    date: '2027-02-22',
    payment: { amount: '20', excess: 'tip' },
  });
  await enterSettlement(store, { ...entry, date: '2027-02-26', payment: { amount: '160' } });
}

/** Prepays 100.00, misses a lesson, and pays the 30.00 that the last checkout proposes. */
async function enterNoahLessons() {
  const entry = { client_id: await addClient(store, 'Noah'), service, account };
  await enterSettlement(store, { ...entry, date: '2027-02-01', payment: { amount: '100' } });
  await enterCheckout(store, { ...entry, date: '2027-02-02' });
  await enterCheckout(store, { ...entry, date: '2027-02-09' });
  await enterNoShowFee(store, { ...entry, date: '2027-02-16', fee: '10' });
  await enterCheckout(store, { ...entry, date: '2027-02-23' });
}

/** Prepays three lessons, takes one, and gets the rest back. */
async function enterZoeLessons() {
  const entry = { client_id: await addClient(store, 'Zoe'), service, account };
  await enterSettlement(store, { ...entry, date: '2027-02-03', payment: { amount: '120' } });
  await enterCheckout(store, { ...entry, date: '2027-02-04' });
  await enterSettlement(store, {
    ...entry,
    date: '2027-02-12',
    direction: 'refund',
    payment: { amount: '80' },
  });
}

async function enterExpenses() {
  await enterDocument(store, 'purchase', {
    date: '2027-02-01',
    account,
    lines: [[workbook, '5', '9']],
  });
  const split = {
    category_id: await addRootNode(store, 'expense', 'Video calls'),
    project_id: await addRootNode(store, 'project', 'Exam course'),
    place_id: await addRootNode(store, 'place', 'Online'),
  };
  await enterTransaction(store, { date: '2027-02-05', account, amount: '12.99', splits: [split] });
  await enterTransaction(store, { date: '2027-02-06', account, amount: '60', scope: 'personal' });
}

beforeAll(async () => {
  store = await openEmptyBusiness('GBP');
  account = await addAccount(store, 'Bank', 'GBP');
  service = await insertRow(store, services, buildService({ price_minor: 4000, currency: 'GBP' }));
  workbook = await addProduct(store, { name: 'Workbook', sale_price_minor: 1500, currency: 'GBP' });
  await enterExpenses();
  await enterMiaLessons();
  await enterNoahLessons();
  await enterZoeLessons();
});

test('by category, a prepayment is income when received and a refund reduces it', async () => {
  expect(await readBreakdown(store, 'GBP', 'category')).toEqual({
    income: [
      ['Services', 33_000], // Mia 15 + 145, Noah 100 + 30, Zoe 120 − 80
      ['Product sales', 1500],
      ['Tips', 500],
    ],
    expense: [
      ['Purchases', 4500],
      ['Video calls', 1299],
    ],
  });
});

test('by project, the personal expense is excluded', async () => {
  expect(await readBreakdown(store, 'GBP', 'project')).toEqual({
    income: [['No project', 35_000]],
    expense: [
      ['No project', 4500],
      ['Exam course', 1299],
    ],
  });
});

test('by place, the personal expense is excluded', async () => {
  expect(await readBreakdown(store, 'GBP', 'place')).toEqual({
    income: [['No place', 35_000]],
    expense: [
      ['No place', 4500],
      ['Online', 1299],
    ],
  });
});

test('profit on sales includes a sale paid from credit', async () => {
  expect(await readProfit(store, 'GBP')).toEqual([['2027-02-15', 1500, 900, 600]]);
});

test('the product sales list includes a sale paid from credit', async () => {
  expect(await readProductSales(store, 'GBP')).toEqual([['Workbook', '1', 1500, 900, 600]]);
});

test('warehouse turnover values the unsold workbooks at cost', async () => {
  expect(await readTurnover(store, 'GBP')).toEqual([
    ['Workbook', '0', '5', '1', '4', 0, 4500, 900, 3600],
  ]);
});

test('client settlements show prepaid credit as a negative balance', async () => {
  expect(await readSettlements(store, 'GBP')).toEqual([
    ['Noah', 0, 13_000, 13_000, 0],
    ['Zoe', 0, 4000, 4000, 0],
    ['Mia', -16_000, 17_500, 17_500, -16_000],
  ]);
});

test('the account balance includes January and the personal expense', async () => {
  expect(await readAccountBalances(store)).toEqual({ Bank: 39_201 }); // 160 + 350 − 57.99 − 60
});
