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
import { addProduct, enterDocument } from '@/dev/testing/scenario/stock-entries';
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
import { storeRates } from '@/lib/rates/store-rates';
import { saveTypedRate } from '@/lib/rates/typed-rates';
import type { Store } from '@/lib/sync/store';

const DOWNLOADED_RATES = [
  { currency: 'EUR', date: '2027-02-01', per_usd: '0.9' },
  { currency: 'GBP', date: '2027-02-01', per_usd: '0.8' },
];
const TYPED_RATE = { currency: 'EUR', date: '2027-02-15', usd_rate: '0.92' };

let store: Store;
let euroAccount: Account;
let dollarAccount: Account;
let journal: Product;

async function enterEuroSessions() {
  const service = await insertRow(
    store,
    services,
    buildService({ price_minor: 8000, currency: 'EUR' }),
  );
  const entry = { client_id: await addClient(store, 'Eva'), service, account: euroAccount };
  await enterCheckout(store, { ...entry, date: '2027-02-02' });
  await enterDocument(store, 'sale', { ...entry, date: '2027-02-19', lines: [[journal, '2']] });
}

async function enterDollarSessions() {
  const service = await insertRow(store, services, buildService({ price_minor: 9555 }));
  const entry = { client_id: await addClient(store, 'Sam'), service, account: dollarAccount };
  await enterCheckout(store, { ...entry, date: '2027-02-03' });
  await enterCheckout(store, { ...entry, date: '2027-02-10', payment: { timing: 'later' } });
  await enterSettlement(store, {
    ...entry,
    date: '2027-02-17',
    currency: 'USD',
    account: euroAccount,
    payment: { amount: '95.55', account_amount: '86.40' },
  });
  await enterDocument(store, 'sale', {
    ...entry,
    date: '2027-02-18',
    lines: [[journal, '1', '22']],
  });
  await enterCheckout(store, { ...entry, date: '2027-02-24', payment: { amount: '50' } });
}

async function enterDollarSpending() {
  const account = dollarAccount;
  await enterDocument(store, 'purchase', {
    date: '2027-02-05',
    account,
    lines: [[journal, '10', '11.11']],
  });
  const project_id = await addRootNode(store, 'project', 'Certification');
  await enterTransaction(store, {
    date: '2027-02-16',
    account,
    amount: '100.01',
    currency: 'GBP',
    second_amount: '126.30',
    splits: [
      {
        amount: '66.67',
        project_id,
        category_id: await addRootNode(store, 'expense', 'Supervision'),
        place_id: await addRootNode(store, 'place', 'London'),
      },
      { amount: '33.34', project_id, category_id: await addRootNode(store, 'expense', 'Training') },
    ],
  });
  await enterTransaction(store, {
    type: 'transfer',
    date: '2027-02-26',
    account,
    amount: '100',
    to_account_id: euroAccount.id,
    to_account_currency: 'EUR',
    second_amount: '91.50',
  });
}

beforeAll(async () => {
  store = await openEmptyBusiness('EUR');
  await store.write((writer) => storeRates(writer, DOWNLOADED_RATES));
  await store.write((writer) => saveTypedRate(writer, TYPED_RATE));
  euroAccount = await addAccount(store, 'Euros', 'EUR');
  dollarAccount = await addAccount(store, 'Dollars', 'USD', '300');
  journal = await addProduct(store, { name: 'Journal', sale_price_minor: 2000, currency: 'EUR' });
  await enterDollarSpending();
  await enterEuroSessions();
  await enterDollarSessions();
});

test('by category, each transaction converts once at the rate of its date', async () => {
  expect(await readBreakdown(store, 'EUR', 'category')).toEqual({
    income: [
      ['Services', 29_840], // 80 + 95.55 × 0.9 + 86.40 received + 50 × 0.92
      ['Product sales', 6024], // 40 + 22 × 0.92
    ],
    expense: [
      ['Purchases', 9999], // 111.10 × 0.9
      ['Supervision', 7667], // With Training, 100.01 × 0.92 ÷ 0.8
      ['Training', 3834],
    ],
  });
});

test('by project, the converted splits sum to the converted transaction', async () => {
  expect(await readBreakdown(store, 'EUR', 'project')).toEqual({
    income: [['No project', 35_864]],
    expense: [
      ['Certification', 11_501],
      ['No project', 9999],
    ],
  });
});

test('by place, the transfer is neither income nor expense', async () => {
  expect(await readBreakdown(store, 'EUR', 'place')).toEqual({
    income: [['No place', 35_864]],
    expense: [
      ['No place', 13_833],
      ['London', 7667],
    ],
  });
});

test('profit on sales converts revenue at the sale date and cost at the purchase date', async () => {
  expect(await readProfit(store, 'EUR')).toEqual([
    ['2027-02-18', 2024, 1000, 1024], // 99.99 ÷ 10
    ['2027-02-19', 4000, 2000, 2000], // 2 × 89.99 ÷ 9
  ]);
});

test('the product sales list has one row for sales in both currencies', async () => {
  expect(await readProductSales(store, 'EUR')).toEqual([['Journal', '3', 6024, 3000, 3024]]);
});

test('warehouse turnover values the dollar purchase in euros', async () => {
  expect(await readTurnover(store, 'EUR')).toEqual([
    ['Journal', '0', '10', '3', '7', 0, 9999, 3000, 6999],
  ]);
});

test('client settlements convert at the rate of the last day', async () => {
  expect(await readSettlements(store, 'EUR')).toEqual([
    ['Sam', 0, 28_396, 24_205, 4191], // 308.65, 263.10 and 45.55, each × 0.92
    ['Eva', 0, 12_000, 12_000, 0],
  ]);
});

test('account balances follow what each account moved', async () => {
  expect(await readAccountBalances(store)).toEqual({
    Euros: 29_790, // 80 + 86.40 + 40 + 91.50
    Dollars: 13_015, // 300 + 95.55 + 22 + 50 − 111.10 − 126.30 − 100
  });
});
