import type { Money } from '@/lib/money/money';
import type { PlainDate } from '@/lib/time/plain-date';

/** Cells keep their type, so that a PDF can format what a CSV file leaves as a number or date. */
export type PrintoutCell =
  | string
  | Money
  | { qtyMilli: number }
  | { date: PlainDate }
  | { name: string; ancestorNames: string[] };

export interface PrintoutTable {
  headers: string[];
  /** The number of leading columns that hold text. The others are right-aligned. Default 1. */
  textColumnCount?: number;
  rows: PrintoutCell[][];
  totalRows?: PrintoutCell[][];
}

/** The content of an exported report, receipt, statement or price list. */
export interface Printout {
  title: string;
  /** Lines under the title. The first one also goes into the file name. */
  details: string[];
  tables: PrintoutTable[];
}

export function toMoneyCells(currency: string, ...amountsMinor: number[]): Money[] {
  return amountsMinor.map((amountMinor) => ({ amountMinor, currency }));
}
