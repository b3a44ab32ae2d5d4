import { data as currencyRecords } from 'currency-codes';

import type { Option } from './option-sheet';

/** The other codes that start with X are metals, accounting units and test codes. */
const REGIONAL_CURRENCIES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

export const CURRENCY_OPTIONS: Option<string>[] = currencyRecords
  .filter(({ code }) => !code.startsWith('X') || REGIONAL_CURRENCIES.includes(code))
  .map(({ code, currency }) => ({ value: code, label: code, description: currency }));
