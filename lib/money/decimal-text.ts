import Big from 'big.js';
import { memoize } from 'es-toolkit';

/** The zero of each digit script that phones use: Arabic, Persian, Devanagari, Bengali, Myanmar. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;

export const getDecimalSeparator = memoize((locale: string): '.' | ',' =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
);

/** Converts digits of other scripts and widths to ASCII, and no-break spaces to spaces. */
export function normalizeDigits(text: string): string {
  const convertDigit = (character: string): string => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  };
  return text.normalize('NFKC').replace(ARABIC_DECIMAL_SEPARATOR, '.').replace(/\D/g, convertDigit);
}

function findDecimalIndex(text: string, locale: string): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index === -1 || !GROUPED_INTEGER.test(text)) return index;
  // One separator before exactly three digits is ambiguous, so the locale decides.
  return text.indexOf(getDecimalSeparator(locale)) === index ? index : -1;
}

/** Parses an unsigned number with either decimal separator. Returns null for any other text. */
export function parseDecimal(input: string, locale: string): Big | null {
  const text = normalizeDigits(input).trim();
  const decimalIndex = findDecimalIndex(text, locale);
  const integerText = decimalIndex === -1 ? text : text.slice(0, decimalIndex);
  const fractionText = decimalIndex === -1 ? '' : text.slice(decimalIndex + 1);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  const isSeparatorRepeated =
    decimalIndex !== -1 && integerText.includes(text.charAt(decimalIndex));
  if (!/\d/.test(text) || !isIntegerValid || isSeparatorRepeated || /\D/.test(fractionText)) {
    return null;
  }
  return new Big(`0${integerText.replace(/\D/g, '')}.${fractionText}0`);
}

/** Writes an API decimal string as editable text that `parseDecimal` reads back unchanged. */
export function formatDecimalInput(decimal: string, locale: string): string {
  return decimal.replace('.', getDecimalSeparator(locale));
}
