import { isEqual, omit } from 'es-toolkit';

import type { SyncedRow, SyncedTable } from '@/lib/db/synced-columns';

import { getTableConfig } from './registry';

const NON_EDITABLE_COLUMNS = ['archived', 'created_at', 'updated_at'];

/** Compares two versions of a row, ignoring the columns that saving an editor cannot overwrite. */
export function hasEditableChanges(
  table: SyncedTable,
  previousRow: SyncedRow,
  currentRow: SyncedRow,
): boolean {
  const { serverOwnedColumns = [], localOnlyColumns = [] } = getTableConfig(table);
  const ignoredColumns = [...NON_EDITABLE_COLUMNS, ...serverOwnedColumns, ...localOnlyColumns];
  return !isEqual(omit(previousRow, ignoredColumns), omit(currentRow, ignoredColumns));
}
