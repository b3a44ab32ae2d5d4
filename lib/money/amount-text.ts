import { getMinorUnitDigits, MAX_AMOUNT_MINOR, toMajorUnits, toMinorUnits } from './currency';
import { formatDecimalInput, parseDecimal } from './decimal-text';

export type AmountError = 'required' | 'invalid' | 'tooManyDecimals' | 'tooLarge';
export type ParsedAmount =
  { amountMinor: number; error?: undefined } | { amountMinor: null; error: AmountError };

const CURRENCY_SYMBOLS = /[$¢£¤¥֏฿\u20a0-\u20c0￥]/g;
const MINUS_SIGN = /^[-−]/;

/** Parses typed or pasted text, which may have a minus sign and a currency symbol or code. */
export function parseAmount(input: string, currency: string, locale: string): ParsedAmount {
  if (input.trim() === '') return { amountMinor: null, error: 'required' };
  const text = input.toUpperCase().replace(currency, ' ').replace(CURRENCY_SYMBOLS, ' ').trim();
  const amount = parseDecimal(text.replace(MINUS_SIGN, ''), locale);
  if (!amount) return { amountMinor: null, error: 'invalid' };
  if (!amount.round(getMinorUnitDigits(currency)).eq(amount)) {
    return { amountMinor: null, error: 'tooManyDecimals' };
  }
  const amountMinor = toMinorUnits(amount, currency);
  if (amountMinor > MAX_AMOUNT_MINOR) return { amountMinor: null, error: 'tooLarge' };
  return { amountMinor: MINUS_SIGN.test(text) && amountMinor > 0 ? -amountMinor : amountMinor };
}

/** Writes an amount as editable text that `parseAmount` reads back unchanged. */
export function formatAmountInput(amountMinor: number, currency: string, locale: string): string {
  const decimal = toMajorUnits(amountMinor, currency).toFixed(getMinorUnitDigits(currency));
  return formatDecimalInput(decimal, locale);
}
