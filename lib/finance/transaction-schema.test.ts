import { createTestFormatter } from '@/dev/testing/finance-fixture';

import {
  buildNewTransactionValues,
  buildTransactionFormValues,
  calculateRemainder,
  EMPTY_SPLIT,
} from './transaction-form';
import { createTransactionSchema } from './transaction-schema';

const ACCOUNTS = [
  { id: 'cash', currency: 'USD' },
  { id: 'card', currency: 'EUR' },
];
const TRANSFER = { type: 'transfer', to_account_id: 'card', to_account_currency: 'EUR' };

const toSplits = (...amounts) => amounts.map((amount) => ({ ...EMPTY_SPLIT, amount }));

function buildValues(overrides) {
  return { ...buildNewTransactionValues(ACCOUNTS[0], '2027-01-08'), amount: '100', ...overrides };
}

function parseValues(overrides, locale?) {
  const values = buildValues(overrides);
  return createTransactionSchema(values, createTestFormatter(locale)).safeParse(values);
}

test.each([
  [{ amount: '' }, 'amount', 'Enter an amount.'],
  [{ amount: '0' }, 'amount', 'Enter an amount above zero.'],
  [{ amount: '1.2345' }, 'amount', 'Use at most 2 decimals for USD.'],
  [{ usd_rate: '0,00' }, 'usd_rate', 'Enter a rate above zero, such as 0.92.'],
  [{ usd_rate: '1'.repeat(41) }, 'usd_rate', 'Use at most 20 digits.'],
  [{ date: '1899-12-31' }, 'date', 'Choose a date from 1900 to 2999.'],
  [{ type: 'transfer' }, 'to_account_id', 'Choose an account.'],
  [{ type: 'transfer', to_account_id: 'cash' }, 'to_account_id', 'Choose a different account.'],
  [TRANSFER, 'second_amount', 'Enter an amount.'],
  [{ currency: 'EUR' }, 'second_amount', 'Enter an amount.'],
  [{ splits: toSplits('', '100') }, 'splits.0.amount', 'Enter an amount.'],
  [
    { splits: toSplits('60', '30') },
    'splits.1.amount',
    'The lines add up to $90.00, but the total is $100.00.',
  ],
])('refuses %j at %s', (overrides, expectedPath, expectedMessage) => {
  const { issues } = parseValues(overrides).error;

  expect(issues.map(({ path, message }) => [path.join('.'), message])).toEqual([
    [expectedPath, expectedMessage],
  ]);
});

test('a single split takes the whole amount, whatever its hidden text', () => {
  expect(parseValues({ splits: toSplits('oops') }).data.splits).toMatchObject([
    { amount_minor: 10000 },
  ]);
});

test('a transfer in one currency ignores a leftover second amount', () => {
  const { data } = parseValues({ ...TRANSFER, to_account_currency: 'USD', second_amount: '90' });

  expect(data).toMatchObject({ account_amount_minor: 10000, to_amount_minor: 10000, splits: [] });
});

test.each([
  { splits: toSplits('60', '40') },
  { ...TRANSFER, second_amount: '90,50' },
  { currency: 'KWD', amount: '1,235', usd_rate: '1,125', second_amount: '4' },
])('reopening and saving %j changes nothing', (overrides) => {
  const { data: input } = parseValues(overrides, 'de-DE');
  const values = buildTransactionFormValues(input, ACCOUNTS, 'de-DE');

  expect(parseValues(values, 'de-DE').data).toEqual(input);
});

test('the remainder ignores a line that is still empty', () => {
  expect(calculateRemainder(buildValues({ splits: toSplits('60,5', '') }), 'en-US')).toBe(3950);
});
