import {
  calculateDependentText,
  changeLineCurrency,
  createLineSchema,
  type LineFormValues,
} from './line-form';
import { createQuantityField, formatQuantity } from './quantity';

function buildLine(overrides: Partial<LineFormValues>): LineFormValues {
  return {
    product_id: 'shampoo',
    qty: '1',
    price: '',
    total: '',
    typedField: 'price',
    ...overrides,
  };
}

test.each([
  { qty: '3', price: '2,50', expected: '7.50' },
  { qty: '0.5', price: '$0.05', expected: '0.03' },
  { qty: '1,000', price: '0.045', expected: '45.00' },
  { qty: '', price: '2.50', expected: '' },
  { qty: '2', price: '-1', expected: '' },
])('$qty at a price of $price totals "$expected"', ({ expected, ...values }) => {
  expect(calculateDependentText(buildLine(values), 'USD', 'en-US')).toBe(expected);
});

test.each([
  { qty: '4', total: '10', expected: '2.50' },
  { qty: '1000', total: '4.50', expected: '0.0045' },
])('$qty for a total of $total has a price of $expected', ({ expected, ...values }) => {
  const line = buildLine({ ...values, typedField: 'total' });

  expect(calculateDependentText(line, 'USD', 'en-US')).toBe(expected);
});

test('a line keeps its typed total when the unit price does not divide it', () => {
  const line = buildLine({ qty: '3', price: '3.33333', total: '10.00', typedField: 'total' });

  expect(createLineSchema('USD', 'en-US').parse(line)).toMatchObject({
    price_minor: 333,
    total_minor: 1000,
  });
});

test.each([
  { text: '1,000', locale: 'en-US', expected: '1000' },
  { text: '1,000', locale: 'de-DE', expected: '1' },
  { text: ' 0,25 ', locale: 'en-US', expected: '0.25' },
])('the quantity "$text" in $locale is $expected', ({ text, locale, expected }) => {
  expect(createQuantityField(locale).parse(text)).toBe(expected);
});

test.each([
  { text: 'two', expected: 'Enter a number, such as 3 or 0.5.' },
  { text: '0', expected: 'Enter a quantity above zero.' },
  { text: '0.0001', expected: 'Use at most 3 decimals.' },
  { text: '1000000000', expected: 'That quantity is too large.' },
])('the quantity "$text" is refused', ({ text, expected }) => {
  const { error } = createQuantityField('en-US').safeParse(text);

  expect(error?.issues).toMatchObject([{ message: expected }]);
});

test.each([
  { qtyMilli: 8000, unit: 'bottle', expected: '8 bottles' },
  { qtyMilli: -1000, unit: 'jar', expected: '−1 jar' },
  { qtyMilli: 1_000_125, unit: 'oz', expected: '1,000.125 oz' },
])('a quantity is formatted as $expected', ({ qtyMilli, unit, expected }) => {
  expect(formatQuantity(qtyMilli, unit, 'en-US')).toBe(expected);
});

test.each([
  { price: '28.00', previousCurrency: 'CAD', currency: 'USD', expected: { price: '', total: '' } },
  {
    price: '',
    previousCurrency: 'USD',
    currency: 'CAD',
    expected: { price: '28.00', total: '56.00' },
  },
  { price: '20', previousCurrency: 'CAD', currency: 'USD', expected: { price: '20' } },
])(
  'for a product at 28.00 CAD, "$price" $previousCurrency becomes $expected in $currency',
  ({ price, expected, ...currencies }) => {
    const product = { currency: 'CAD', sale_price_minor: 2800 };
    const change = { kind: 'sale', ...currencies } as const;

    const line = changeLineCurrency(buildLine({ qty: '2', price }), product, change, 'en-US');

    expect(line).toMatchObject(expected);
  },
);
