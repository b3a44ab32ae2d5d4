import { compact, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { deleteRow, updateRow } from '@/dev/testing/factories';
import { addTransaction, buildTransaction, openFinanceStore } from '@/dev/testing/finance-fixture';
import { accounts, transactions } from '@/lib/db/schema/finance';

import { createAccountSchema } from './account-form';
import { findDefaultAccount, listAccounts, saveAccount } from './accounts';
import { saveTransaction } from './save-transaction';

const SIGNS = { income: 1, settlement: 1, expense: -1, transfer: -1 };

const inputArbitrary = fc
  .record({
    type: fc.constantFrom(...Object.keys(SIGNS)),
    accountIds: fc.shuffledSubarray(['USD', 'EUR', 'JPY'], { minLength: 2 }),
    account_amount_minor: fc.integer({ min: 1 }),
    to_amount_minor: fc.integer({ min: 1 }),
  })
  .map(({ accountIds: [account_id, to_account_id], to_amount_minor, ...values }) =>
    buildTransaction({
      ...values,
      account_id,
      to_account_id: values.type === 'transfer' ? to_account_id : null,
      to_amount_minor: values.type === 'transfer' ? to_amount_minor : null,
    }),
  );

/** Saves `input` as the transaction at `index`, or deletes that one when `input` is null. */
const writeArbitrary = fc.record({
  index: fc.nat(3),
  input: fc.option(inputArbitrary),
});

function getMovement(input, accountId) {
  if (input.account_id === accountId) return SIGNS[input.type] * input.account_amount_minor;
  return input.to_account_id === accountId ? input.to_amount_minor : 0;
}

test('a balance always equals the opening balance plus the movements', async () => {
  const property = fc.asyncProperty(
    fc.integer(),
    fc.array(writeArbitrary),
    async (opening_balance_minor, writes) => {
      const store = await openFinanceStore();
      await updateRow(store, accounts, 'USD', { opening_balance_minor });
      const rows = [];
      for (const { index, input } of writes) {
        const storedId = rows[index]?.id;
        if (storedId && !input) await deleteRow(store, transactions, storedId);
        rows[index] =
          input && (await store.write((writer) => saveTransaction(writer, input, storedId)));
      }

      for (const account of await listAccounts(store.db)) {
        const movedMinor = sumBy(compact(rows), (row) => getMovement(row, account.id));
        expect(account.balanceMinor).toBe(account.opening_balance_minor + movedMinor);
      }
    },
  );
  await fc.assert(property, { numRuns: 50 });
});

test('refuses to change the currency of an account that has transactions', async () => {
  const store = await openFinanceStore();
  await addTransaction(store);
  const input = { name: 'Cash', currency: 'EUR', opening_balance_minor: 0 };

  await expect(store.write((writer) => saveAccount(writer, input, 'USD'))).rejects.toThrow(
    'The currency can’t change',
  );
});

test('an account whose only transaction is deleted has no history, as on a new device', async () => {
  const store = await openFinanceStore();

  await deleteRow(store, transactions, (await addTransaction(store)).id);

  expect((await listAccounts(store.db)).filter((account) => account.hasHistory)).toEqual([]);
});

test('does not default to the last account once it is archived', () => {
  const allAccounts = [
    { id: 'old', archived: true },
    { id: 'new', archived: false },
  ];

  expect(findDefaultAccount(allAccounts, 'old').id).toBe('new');
});

test.each([
  ['', false, 0],
  ['50', true, -5000],
  ['-50', false, -5000],
  ['-50', true, -5000],
])('reads the opening balance %j with is_debt %s as %s', (opening_balance, is_debt, expected) => {
  const values = { name: 'Card', currency: 'USD', opening_balance, is_debt };

  expect(createAccountSchema('USD', 'en-US').parse(values).opening_balance_minor).toBe(expected);
});
