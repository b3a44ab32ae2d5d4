import { isNil } from 'es-toolkit';

import { t } from '@/lib/i18n';

import { type CsvCell, toAmountCell } from './csv';
import type { ExportContext } from './export-context';

export type ExportRow = Record<string, unknown>;

const DECIMAL_COLUMN_PATTERN = /(^|_)(qty|rate)$/;

/** Amounts that are in the currency of the row which another column references. */
const CURRENCY_REFERENCE_COLUMNS: Record<string, string | undefined> = {
  account_amount_minor: 'account_id',
  to_amount_minor: 'to_account_id',
  value_minor: 'product_id',
};

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export function findName(id: unknown, context: ExportContext): string | null {
  const row = context.namedRowsById.get(id);
  return row ? String(row.name) : null;
}

function getCurrency(row: ExportRow, column: string, context: ExportContext): string {
  const referenceColumn = CURRENCY_REFERENCE_COLUMNS[column];
  const referencedRow = referenceColumn ? context.namedRowsById.get(row[referenceColumn]) : null;
  return String(referencedRow?.currency ?? row.currency ?? context.baseCurrency);
}

function buildAmountCell(value: unknown, currency: string, context: ExportContext): CsvCell {
  if (typeof value === 'number') return toAmountCell(value, currency);
  return Object.entries(value as Record<string, number>)
    .map(
      ([id, amount]) => `${findName(id, context) ?? id}: ${toAmountCell(amount, currency).decimal}`,
    )
    .join(', ');
}

function buildPlainCell(value: unknown, context: ExportContext): CsvCell {
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (typeof value === 'boolean') return t(value ? 'settings.export.yes' : 'settings.export.no');
  if (Array.isArray(value)) return value.map((item) => findName(item, context) ?? item).join(', ');
  return JSON.stringify(value);
}

function buildWeekdayCell(value: unknown): CsvCell {
  const weekday = WEEKDAYS[Number(value)];
  return weekday ? t(`settings.export.weekdays.${weekday}`) : String(value);
}

function chooseFormat(
  column: string,
  context: ExportContext,
): (value: unknown, row: ExportRow) => CsvCell {
  if (column.endsWith('_minor')) {
    return (value, row) => buildAmountCell(value, getCurrency(row, column, context), context);
  }
  if (column.endsWith('_at')) return (value) => context.formatInstant(String(value));
  if (DECIMAL_COLUMN_PATTERN.test(column)) return (value) => ({ decimal: String(value) });
  return column === 'weekday' ? buildWeekdayCell : (value) => buildPlainCell(value, context);
}

/** Chooses the format from the column's name and the value's type, so a new table needs no code. */
export function createCellBuilder(
  column: string,
  context: ExportContext,
): (row: ExportRow) => CsvCell {
  const formatValue = chooseFormat(column, context);
  return (row) => (isNil(row[column]) ? null : formatValue(row[column], row));
}
