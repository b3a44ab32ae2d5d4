import Big from 'big.js';
import { sum } from 'es-toolkit';
import fc from 'fast-check';

import { cases, rates } from '@/cases/conversions.json';
import { insertRow } from '@/dev/testing/factories';
import { addTransaction, JANUARY, openFinanceStore } from '@/dev/testing/finance-fixture';
import { categories, places, projects } from '@/lib/db/schema/finance';
import { getFinanceSummary } from '@/lib/finance/summary';
import { toMajorUnits, toMinorUnits } from '@/lib/money/currency';
import { storeRates } from '@/lib/rates/store-rates';

import { getBreakdownReport } from './breakdown-report';

const FILTER = { period: JANUARY };
const RATES_ON_JANUARY_8 = { USD: '1', EUR: '0.9', JPY: '150', KWD: '0.307' };
const currencyArbitrary = fc.constantFrom(...Object.keys(RATES_ON_JANUARY_8));
const amountArbitrary = fc.integer({ min: 1, max: 10 ** 10 });

async function openStoreWithRates() {
  const store = await openFinanceStore();
  await store.write((writer) => storeRates(writer, rates));
  return store;
}

const toSplits = (amounts) =>
  amounts.map((amount_minor, index) => ({ amount_minor, category_id: `category-${index}` }));

const getCategoryReport = (store, baseCurrency = 'USD', filter = FILTER) =>
  getBreakdownReport(store.db, filter, baseCurrency, 'category');

const addCategory = (store, id, values = {}) =>
  insertRow(store, categories, { id, name: id, kind: 'expense', ...values });

test.each(cases)('conversion: $name', async (example) => {
  const store = await openStoreWithRates();
  const { date, currency, usd_rate, splits_minor, expected_minor } = example;
  const splits = toSplits(splits_minor);
  for (const { category_id } of splits) await addCategory(store, category_id);
  await addTransaction(store, { date, currency, usd_rate, splits });

  const { expense } = await getCategoryReport(store, example.base_currency);

  expect(
    expense.rows.map((row) => ({ category_id: row.id, amount_minor: row.totalMinor })),
  ).toEqual(toSplits(expected_minor ?? []));
  expect(expense.unconvertedAmounts).toEqual(
    expected_minor ? [] : [{ currency, amountMinor: sum(splits_minor) }],
  );
});

test('uses the account amount when the account is in the base currency', async () => {
  const store = await openStoreWithRates();
  await addTransaction(store, { currency: 'EUR', account_id: 'USD', account_amount_minor: 1234 });

  expect((await getCategoryReport(store)).expense.totalMinor).toBe(1234);
});

test('adds an archived child to the subtotal of its parent', async () => {
  const store = await openFinanceStore();
  await addCategory(store, 'Supplies');
  await addCategory(store, 'Towels', { parent_id: 'Supplies', archived: true });
  const splits = [
    { category_id: 'Supplies', amount_minor: 100 },
    { category_id: 'Towels', amount_minor: 20 },
  ];
  await addTransaction(store, { splits });

  expect((await getCategoryReport(store)).expense.rows).toMatchObject([
    { name: 'Supplies', totalMinor: 120, children: [{ name: 'Towels', totalMinor: 20 }] },
  ]);
});

test.each([
  [null, 'No category'],
  ['deleted-id', 'Deleted category'],
])('lists the category id %s as %s', async (category_id, name) => {
  const store = await openFinanceStore();
  await addTransaction(store, { splits: [{ category_id, amount_minor: 100 }] });

  expect((await getCategoryReport(store)).expense.rows).toMatchObject([{ name, totalMinor: 100 }]);
});

test('counts settlements as income, less refunds', async () => {
  const store = await openFinanceStore();
  await addTransaction(store, { type: 'settlement', amount_minor: 2000 });
  await addTransaction(store, { type: 'settlement', amount_minor: -500 });

  expect((await getCategoryReport(store)).income.totalMinor).toBe(1500);
});

test('counts a transfer as neither income nor expense', async () => {
  const store = await openFinanceStore();
  await addTransaction(store, { type: 'transfer', to_account_id: 'EUR', to_amount_minor: 900 });

  expect(await getCategoryReport(store)).toMatchObject({
    income: { rows: [] },
    expense: { rows: [] },
  });
});

test('filters by scope', async () => {
  const store = await openFinanceStore();
  await addTransaction(store, { scope: 'business', amount_minor: 100 });
  await addTransaction(store, { scope: 'personal', amount_minor: 20 });

  const report = await getCategoryReport(store, 'USD', { ...FILTER, scope: 'personal' });

  expect(report.expense.totalMinor).toBe(20);
});

test('splits always sum to the converted total', async () => {
  const property = fc.asyncProperty(
    fc.array(amountArbitrary, { minLength: 1 }),
    currencyArbitrary,
    currencyArbitrary,
    async (amounts, currency, baseCurrency) => {
      const store = await openStoreWithRates();
      await addTransaction(store, { currency, splits: toSplits(amounts) });
      const expectedTotal = new Big(RATES_ON_JANUARY_8[baseCurrency])
        .times(toMajorUnits(sum(amounts), currency))
        .div(RATES_ON_JANUARY_8[currency]);

      const { expense } = await getCategoryReport(store, baseCurrency);

      expect(expense.totalMinor).toBe(toMinorUnits(expectedTotal, baseCurrency));
    },
  );
  await fc.assert(property, { numRuns: 50 });
});

test('the three groupings and the Finance tab always have equal totals', async () => {
  const nodeIdArbitrary = fc.constantFrom('parent', 'child', 'deleted', null);
  const splitArbitrary = fc.record({
    category_id: nodeIdArbitrary,
    project_id: nodeIdArbitrary,
    place_id: nodeIdArbitrary,
    amount_minor: amountArbitrary,
  });
  const transactionArbitrary = fc.record({
    type: fc.constantFrom('income', 'expense', 'settlement'),
    date: fc.constantFrom('2027-01-07', '2027-01-08', '2027-01-12'),
    currency: currencyArbitrary,
    account_id: currencyArbitrary,
    usd_rate: fc.constantFrom(null, '0.37'),
    splits: fc.array(splitArbitrary, { minLength: 1, maxLength: 4 }),
  });
  const property = fc.asyncProperty(
    fc.array(transactionArbitrary),
    currencyArbitrary,
    async (inputs, baseCurrency) => {
      const store = await openStoreWithRates();
      for (const table of [categories, projects, places]) {
        const parent = { id: 'parent', name: 'Parent', kind: 'expense' };
        await insertRow(store, table, parent);
        await insertRow(store, table, { ...parent, id: 'child', parent_id: 'parent' });
      }
      for (const input of inputs) await addTransaction(store, input);

      const summary = await getFinanceSummary(store.db, FILTER, baseCurrency);

      for (const dimension of ['category', 'project', 'place']) {
        expect(await getBreakdownReport(store.db, FILTER, baseCurrency, dimension)).toMatchObject({
          income: { totalMinor: summary.incomeMinor },
          expense: { totalMinor: summary.expenseMinor },
        });
      }
    },
  );
  await fc.assert(property, { numRuns: 50 });
});
