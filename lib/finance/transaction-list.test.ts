import { range } from 'es-toolkit';

import { insertRow } from '@/dev/testing/factories';
import {
  addTransaction,
  buildTransaction,
  JANUARY,
  openFinanceStore,
} from '@/dev/testing/finance-fixture';
import { clients } from '@/lib/db/schema/clients';
import { places, transactions } from '@/lib/db/schema/finance';
import { documents } from '@/lib/db/schema/stock';

import { labelTransaction } from './label-transaction';
import { UNASSIGNED_KEY } from './split-totals';
import { listTransactions, sumSelectedSplits, TRANSACTION_PAGE_SIZE } from './transaction-list';

let store;
beforeEach(async () => (store = await openFinanceStore()));

const listEntries = (filter = {}, cursor?) =>
  listTransactions(store.db, { period: JANUARY, ...filter }, cursor);
const listIds = async (filter?) => (await listEntries(filter)).map(({ id }) => id);

test('lists the dates in the period, newest first', async () => {
  for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) {
    await addTransaction(store, { id: date, date });
  }

  expect(await listIds()).toEqual(['2027-01-31', '2027-01-01']);
});

test('pages through rows that share a date and creation time without repeating any', async () => {
  const rowCount = TRANSACTION_PAGE_SIZE + 5;
  const inputs = range(rowCount).map(() => buildTransaction());
  await store.write((writer) => writer.insertRows(transactions, inputs));

  const firstPage = await listEntries();
  const secondPage = await listEntries({}, firstPage.at(-1));

  expect(secondPage).toHaveLength(5);
  expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(rowCount);
});

test('the account filter includes transfers into the account', async () => {
  await addTransaction(store);
  const transfer = { id: 'transfer', type: 'transfer', to_account_id: 'EUR', to_amount_minor: 900 };
  await addTransaction(store, transfer);

  expect(await listIds({ accountId: 'EUR' })).toEqual(['transfer']);
});

test.each([
  ['CAFE', ['note']],
  ['олена', ['client']],
  ['market', ['place']],
  ['muller', ['supplier']],
  ['12,50', ['amount']],
  ['%', []],
])('searching for %s finds %j', async (query, expectedIds) => {
  const client = await insertRow(store, clients, { name: 'Олена' });
  const place = await insertRow(store, places, { name: 'Corner Market' });
  const purchase = { kind: 'purchase', date: '2027-01-08', currency: 'USD', lines: [] };
  const document = await insertRow(store, documents, { ...purchase, supplier_name: 'Müller' });
  await addTransaction(store, { id: 'note', note: 'Lunch at the café' });
  await addTransaction(store, { id: 'client', type: 'settlement', client_id: client.id });
  await addTransaction(store, { id: 'place', splits: [{ place_id: place.id, amount_minor: 1 }] });
  await addTransaction(store, { id: 'supplier', document_id: document.id });
  await addTransaction(store, { id: 'amount', amount_minor: 1250 });

  expect(await listIds({ search: { query, locale: 'en-US' } })).toEqual(expectedIds);
});

test('a report row lists only its own part of a split transaction', async () => {
  const selection = { kind: 'expense', dimension: 'project', nodeIds: [UNASSIGNED_KEY] };
  const projectSplit = { project_id: 'course', amount_minor: 60 };
  await addTransaction(store, { splits: [projectSplit, { amount_minor: 40 }] });
  await addTransaction(store, { splits: [projectSplit] });
  await addTransaction(store, { type: 'income' });

  const entries = await listEntries({ selection });

  expect(entries.map((entry) => sumSelectedSplits(entry, selection))).toEqual([40]);
});

test('a labeled payment appears under its project', async () => {
  const { id } = await addTransaction(store, { type: 'settlement' });

  await store.write((writer) => labelTransaction(writer, id, 'project', 'weddings'));

  const selection = { kind: 'income', dimension: 'project', nodeIds: ['weddings'] };
  expect(await listIds({ selection })).toEqual([id]);
});

test('drops the link to a document that another device deleted', async () => {
  await addTransaction(store, { document_id: 'deleted' });

  expect(await listEntries()).toMatchObject([{ document_id: null }]);
});

test.each([
  [{}, 'Expense', 'USD wallet'],
  [{ note: 'Rent\nfor May', scope: 'personal' }, 'Rent', 'Expense · USD wallet · Personal'],
  [{ type: 'settlement', client_id: 'deleted' }, 'Deleted client', 'Payment · USD wallet'],
  [
    { type: 'transfer', to_account_id: 'EUR', to_amount_minor: 900 },
    'USD wallet to EUR wallet',
    'Transfer',
  ],
])('describes %j as %s', async (overrides, title, subtitle) => {
  await addTransaction(store, overrides);

  expect(await listEntries()).toMatchObject([{ title, subtitle }]);
});
