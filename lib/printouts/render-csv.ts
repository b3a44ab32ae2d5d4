import { type CsvCell, formatCsv, toAmountCell } from '@/lib/export/csv';
import { t } from '@/lib/i18n';
import type { Money } from '@/lib/money/money';
import { fromMilli } from '@/lib/stock/quantity';

import type { Printout, PrintoutCell, PrintoutTable } from './printout';

function isMoney(cell: PrintoutCell): cell is Money {
  return typeof cell === 'object' && 'currency' in cell;
}

function toCsvCell(cell: PrintoutCell): CsvCell {
  if (typeof cell === 'string') return cell;
  if (isMoney(cell)) return toAmountCell(cell.amountMinor, cell.currency);
  if ('qtyMilli' in cell) return { decimal: fromMilli(cell.qtyMilli) };
  return 'date' in cell ? cell.date : [...cell.ancestorNames, cell.name].join(' / ');
}

function toCsvRows({ headers, rows, totalRows = [] }: PrintoutTable): CsvCell[][] {
  return [
    [...headers, t('common.currency')],
    ...[...rows, ...totalRows].map((row) => [
      ...row.map(toCsvCell),
      row.find(isMoney)?.currency ?? null,
    ]),
  ];
}

/** An empty row separates the tables. Amounts are bare numbers, so each row ends in its currency. */
export function renderCsv({ tables }: Printout, locale: string): string {
  return formatCsv(tables.flatMap((table) => [[], ...toCsvRows(table)]).slice(1), locale);
}
