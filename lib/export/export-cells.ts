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

/** Chooses the format from the column's name and the value's type, so a new table needs no code. */
export function buildCell(row: ExportRow, column: string, context: ExportContext): CsvCell {
  const value = row[column];
  if (value === null || value === undefined) return null;
  if (column.endsWith('_minor'))
    return buildAmountCell(value, getCurrency(row, column, context), context);
  if (typeof value === 'boolean') return t(value ? 'settings.export.yes' : 'settings.export.no');
  if (typeof value === 'number') {
    const weekday = column === 'weekday' ? WEEKDAYS[value] : null;
    return weekday ? t(`settings.export.weekdays.${weekday}`) : value;
  }
  if (typeof value === 'string') {
    if (column.endsWith('_at')) return context.formatInstant(value);
    return DECIMAL_COLUMN_PATTERN.test(column) ? { decimal: value } : value;
  }
  if (Array.isArray(value)) return value.map((item) => findName(item, context) ?? item).join(', ');
  return JSON.stringify(value);
}
