import Papa from 'papaparse';

import { getMinorUnitDigits, toMajorUnits } from '@/lib/money/currency';
import { formatDecimalInput, getDecimalSeparator } from '@/lib/money/decimal-text';

/** Without it, Excel reads the file in the system's code page instead of UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Text that a spreadsheet would evaluate. A negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

/** A `number` is an integer, such as a count. `decimal` is written with a point, as in the API. */
export type CsvCell = string | number | { decimal: string } | null;

export function toAmountCell(amountMinor: number, currency: string): { decimal: string } {
  return { decimal: toMajorUnits(amountMinor, currency).toFixed(getMinorUnitDigits(currency)) };
}

function formatCell(cell: CsvCell, locale: string): string | number | null {
  return cell !== null && typeof cell === 'object'
    ? formatDecimalInput(cell.decimal, locale)
    : cell;
}

/** Where `locale` has a decimal comma, Excel expects that comma and semicolons between cells. */
export function formatCsvRows(rows: CsvCell[][], locale: string): string {
  const text = Papa.unparse(
    rows.map((row) => row.map((cell) => formatCell(cell, locale))),
    { delimiter: getDecimalSeparator(locale) === ',' ? ';' : ',', escapeFormulae: FORMULA_PATTERN },
  );
  return `${text}\r\n`;
}

/** Returns a whole file, or the start of one that `formatCsvRows` continues. */
export function formatCsv(rows: CsvCell[][], locale: string): string {
  return BYTE_ORDER_MARK + formatCsvRows(rows, locale);
}
