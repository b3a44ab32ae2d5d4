import {
  buildBalanceTerms,
  createPaymentSchema,
  getAmountDue,
  type PaymentFormValues,
  type PaymentTerms,
} from './payment-form';

const TERMS: PaymentTerms = { currency: 'USD', totalMinor: 8000, priorBalanceMinor: 0 };

function parsePayment(overrides: Partial<PaymentFormValues>, terms = TERMS) {
  const values: PaymentFormValues = {
    timing: 'now',
    amount: '80',
    excess: null,
    account_id: 'cash',
    account_currency: 'USD',
    account_amount: '',
    ...overrides,
  };
  return createPaymentSchema(values, terms, 'en-US').safeParse(values);
}

test.each([
  { priorBalanceMinor: 3000, expected: 8000 },
  { priorBalanceMinor: -3000, expected: 5000 },
  { priorBalanceMinor: -9000, expected: 0 },
])('$expected is due with a prior balance of $priorBalanceMinor', ({ expected, ...terms }) => {
  expect(getAmountDue({ ...TERMS, ...terms })).toBe(expected);
});

test('paying later ignores an invalid amount', () => {
  expect(parsePayment({ timing: 'later', amount: 'abc' }).data).toBeNull();
});

test('without a client the total is paid', () => {
  const terms = { ...TERMS, priorBalanceMinor: null };

  expect(parsePayment({ timing: 'later', amount: '5' }, terms).data?.amount_minor).toBe(8000);
});

test('an amount above the total needs the choice of tip or credit', () => {
  expect(parsePayment({ amount: '90' }).error?.issues).toMatchObject([{ path: ['excess'] }]);
});

test.each([
  { amount: '90', excess: 'tip', expected: 1000 },
  { amount: '90', excess: 'credit', expected: 0 },
  { amount: '70', excess: 'tip', expected: 0 },
] as const)('$amount with $excess chosen has a tip of $expected', ({ expected, ...values }) => {
  expect(parsePayment(values).data?.tip_minor).toBe(expected);
});

describe('with 30.00 of credit', () => {
  const terms = { ...TERMS, priorBalanceMinor: -3000 };

  test('an amount above the 50.00 due needs the choice of tip or credit', () => {
    expect(parsePayment({ amount: '60' }, terms).error?.issues).toMatchObject([
      { path: ['excess'] },
    ]);
  });

  test('the tip is the amount above the 50.00 due', () => {
    expect(parsePayment({ amount: '60', excess: 'tip' }, terms).data?.tip_minor).toBe(1000);
  });
});

test.each([-20_000, 0, 5000])(
  'a saved tip is unchanged by a later balance of %d',
  (balanceMinor) => {
    const savedPayment = {
      amount_minor: 6000,
      tip_minor: 1000,
      account_id: 'cash',
      account_amount_minor: 6000,
    };
    const terms = { ...TERMS, ...buildBalanceTerms(balanceMinor, 8000, savedPayment) };

    expect(parsePayment({ amount: '60', excess: 'tip' }, terms).data).toEqual(savedPayment);
  },
);

test('an account in another currency needs its own amount', () => {
  const { error } = parsePayment({ account_currency: 'JPY' });

  expect(error?.issues).toMatchObject([{ path: ['account_amount'] }]);
});

test('the account’s amount is parsed in the account’s currency', () => {
  const { data } = parsePayment({ account_currency: 'JPY', account_amount: '12,000' });

  expect(data).toMatchObject({ amount_minor: 8000, account_amount_minor: 12_000 });
});
