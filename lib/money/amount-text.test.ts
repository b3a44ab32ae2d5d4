import fc from 'fast-check';

import { cases } from '@/cases/amounts.json';

import { formatAmountInput, parseAmount } from './amount-text';
import { MAX_AMOUNT_MINOR } from './currency';

test.each(cases)('parses $text as $expected_minor in $currency, $locale', (example) => {
  const { amountMinor } = parseAmount(example.text, example.currency, example.locale);

  expect(amountMinor).toBe(example.expected_minor);
});

test.each([
  ['1,23,456.50', 'INR', 'en-IN', 12345650],
  ['1’234.50', 'CHF', 'de-CH', 123450],
  ['1.234.567', 'EUR', 'en-US', 123456700],
  ['40 usd', 'USD', 'en-US', 4000],
  ['٢٥٫٥', 'EGP', 'ar-EG', 2550],
  ['４５００', 'JPY', 'ja-JP', 4500],
  ['−$5.00', 'USD', 'en-US', -500],
  ['0,500', 'KWD', 'en-US', 500],
  ['12 50', 'USD', 'en-US', null],
])('parses %s in %s, %s as %s', (text, currency, locale, expected) => {
  expect(parseAmount(text, currency, locale).amountMinor).toBe(expected);
});

test('parses every formatted amount back to the same value', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -MAX_AMOUNT_MINOR, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom('USD', 'JPY', 'KWD'),
      fc.constantFrom('en-US', 'de-DE', 'ar-EG'),
      (amountMinor, currency, locale) => {
        const text = formatAmountInput(amountMinor, currency, locale);
        expect(parseAmount(text, currency, locale).amountMinor).toBe(amountMinor);
      },
    ),
  );
});
