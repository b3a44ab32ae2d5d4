import { intersection, partition, pick, union, uniq, upperFirst } from 'es-toolkit';

import type { CsvCell } from './csv';
import { buildCell, type ExportRow, findName } from './export-cells';
import type { ExportContext } from './export-context';

/** Each nested row repeats these columns of its parent, so that its sheet can be read alone. */
const INHERITED_COLUMNS = ['name', 'date', 'start_at', 'kind', 'type', 'currency'];
const LEADING_NESTED_COLUMNS = [
  'name',
  'date',
  'start_at',
  'weekday',
  'start',
  'product_id',
  'category_id',
];
const TECHNICAL_COLUMN_PATTERN = /^(id|.+_id|archived|created_at|updated_at)$/;

export interface Sheet {
  name: string;
  columns: SheetColumn[];
  rows: ExportRow[];
}

interface SheetColumn {
  header: string;
  getCell(row: ExportRow): CsvCell;
}

function formatHeader(column: string): string {
  const words = column
    .replace(/_minor$/, '')
    .replace(/_ids$/, 's')
    .replace(/_min$/, ' (minutes)')
    .replaceAll('_', ' ');
  return upperFirst(words.replace(/\b(id|sms|usd)\b/g, (word) => word.toUpperCase()));
}

/** A reference shows the name of its row. Ids and timestamps follow the readable columns. */
function listSheetColumns(
  columns: string[],
  rows: ExportRow[],
  context: ExportContext,
): SheetColumn[] {
  const createValueColumn = (column: string): SheetColumn => ({
    header: formatHeader(column),
    getCell: (row) => buildCell(row, column, context),
  });
  const createNameColumn = (column: string): SheetColumn => ({
    header: formatHeader(column.replace(/_id$/, '')),
    getCell: (row) => findName(row[column], context),
  });
  const isTechnical = (column: string): boolean => TECHNICAL_COLUMN_PATTERN.test(column);
  const hasNames = (column: string): boolean =>
    column.endsWith('_id') && rows.some((row) => context.namedRowsById.has(row[column]));

  const readableColumns = columns.flatMap((column) => {
    if (hasNames(column)) return createNameColumn(column);
    return isTechnical(column) ? [] : createValueColumn(column);
  });
  return [...readableColumns, ...columns.filter(isTechnical).map(createValueColumn)];
}

function hasNestedRows(value: unknown): value is ExportRow[] {
  return Array.isArray(value) && typeof value[0] === 'object';
}

function listNestedRows(parentRows: ExportRow[], column: string): ExportRow[] {
  return parentRows.flatMap((parent) => {
    const nestedRows = parent[column];
    if (!hasNestedRows(nestedRows)) return [];
    return nestedRows.map((row) => ({ ...pick(parent, INHERITED_COLUMNS), ...row, id: parent.id }));
  });
}

/** PostgreSQL orders the keys of stored JSON by length, which would put `end` before `start`. */
function listNestedColumns(rows: ExportRow[]): string[] {
  const columns = uniq(rows.flatMap(Object.keys));
  return union(intersection(LEADING_NESTED_COLUMNS, columns), columns);
}

/** Returns the sheet of `rows`, and one more for each column that holds a list of objects. */
export function buildSheets(
  name: string,
  columns: string[],
  rows: ExportRow[],
  context: ExportContext,
): Sheet[] {
  const [nestedColumns, flatColumns] = partition(columns, (column) =>
    rows.some((row) => hasNestedRows(row[column])),
  );
  const sheetColumns = listSheetColumns(flatColumns, rows, context);
  const nestedSheets = nestedColumns.flatMap((column) => {
    const nestedRows = listNestedRows(rows, column);
    return buildSheets(`${name}_${column}`, listNestedColumns(nestedRows), nestedRows, context);
  });
  return [{ name, columns: sheetColumns, rows }, ...nestedSheets];
}
