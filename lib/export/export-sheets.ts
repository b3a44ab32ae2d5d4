import { intersection, pick, union, upperFirst } from 'es-toolkit';

import type { CsvCell } from './csv';
import { createCellBuilder, type ExportRow, findName } from './export-cells';
import type { ExportContext } from './export-context';
import type { TableLayout } from './read-table';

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
/** The references to rows that can have a name. */
const NAMED_REFERENCE_PATTERN =
  /(account|category|client|owner|parent|place|product|project|schedule|service)_id$/;
const TECHNICAL_COLUMN_PATTERN = /^(id|.+_id|archived|created_at|updated_at)$/;

export interface Sheet {
  name: string;
  columns: SheetColumn[];
  /** Returns the sheet's rows for a batch of its table's rows. */
  listRows(tableRows: ExportRow[]): ExportRow[];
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
function listSheetColumns(columns: string[], context: ExportContext): SheetColumn[] {
  const createValueColumn = (column: string): SheetColumn => ({
    header: formatHeader(column),
    getCell: createCellBuilder(column, context),
  });
  const createNameColumn = (column: string): SheetColumn => ({
    header: formatHeader(column.replace(/_id$/, '')),
    getCell: (row) => findName(row[column], context),
  });
  const isTechnical = (column: string): boolean => TECHNICAL_COLUMN_PATTERN.test(column);

  const readableColumns = columns.flatMap((column) => {
    if (NAMED_REFERENCE_PATTERN.test(column)) return createNameColumn(column);
    return isTechnical(column) ? [] : createValueColumn(column);
  });
  return [...readableColumns, ...columns.filter(isTechnical).map(createValueColumn)];
}

function listNestedRows(parent: ExportRow, column: string): ExportRow[] {
  const nestedRows = (parent[column] ?? []) as ExportRow[];
  return nestedRows.map((row) =>
    Object.assign(pick(parent, INHERITED_COLUMNS), row, { id: parent.id }),
  );
}

/** PostgreSQL orders the keys of stored JSON by length, which would put `end` before `start`. */
function listNestedColumns(parentColumns: string[], keys: string[]): string[] {
  const columns = [...intersection(INHERITED_COLUMNS, parentColumns), ...keys, 'id'];
  return union(intersection(LEADING_NESTED_COLUMNS, columns), columns);
}

/** Returns the sheet of a table, and one more for each column that holds a list of objects. */
export function buildSheets(
  { name, columns, nestedKeysByColumn }: TableLayout,
  context: ExportContext,
): Sheet[] {
  const flatColumns = columns.filter((column) => !nestedKeysByColumn.has(column));
  const nestedSheets = [...nestedKeysByColumn].map(([column, keys]): Sheet => ({
    name: `${name}_${column}`,
    columns: listSheetColumns(listNestedColumns(columns, keys), context),
    listRows: (rows) => rows.flatMap((row) => listNestedRows(row, column)),
  }));
  return [
    { name, columns: listSheetColumns(flatColumns, context), listRows: (rows) => rows },
    ...nestedSheets,
  ];
}
