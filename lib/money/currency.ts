import Big from 'big.js';
import { data as currencyRecords } from 'currency-codes';

/** Fourteen digits, so that sums of amounts remain exact integers. */
export const MAX_AMOUNT_MINOR = 10 ** 14 - 1;

const DIGITS_BY_CURRENCY = new Map(currencyRecords.map(({ code, digits }) => [code, digits]));

export function isKnownCurrency(currency: string): boolean {
  return DIGITS_BY_CURRENCY.has(currency);
}

/** Follows ISO 4217. `Intl` differs from it for HUF, IDR and others. */
export function getMinorUnitDigits(currency: string): number {
  return DIGITS_BY_CURRENCY.get(currency) ?? 2;
}

export function toMajorUnits(amountMinor: number, currency: string): Big {
  return new Big(`${amountMinor}e-${getMinorUnitDigits(currency)}`);
}

/** Rounds half away from zero. */
export function toMinorUnits(amount: Big, currency: string): number {
  return amount
    .times(10 ** getMinorUnitDigits(currency))
    .round(0, Big.roundHalfUp)
    .toNumber();
}
