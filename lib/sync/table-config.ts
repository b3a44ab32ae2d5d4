import { getTableColumns, type Table } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import type { SyncedTable } from '@/lib/db/synced-columns';

type RefreshDerivedRows = (db: Db, rowIds: string[]) => Promise<void>;

export interface TableConfig {
  table: SyncedTable;
  /** A pull applies these even to a newer local row. */
  serverOwnedColumns?: string[];
  /** Never pushed or pulled. Each needs a default. */
  localOnlyColumns?: string[];
  /** Pushed only when a write sets them, so an unrelated edit cannot revert a remote change. */
  explicitColumns?: string[];
  /** Runs once per transaction, with the ids of the rows that it wrote or deleted. */
  refreshDerivedRows?: RefreshDerivedRows;
  /**
   * Runs at the end of every write and on the last page of every pull, for work too costly to
   * repeat per page. Returns the tables that it changed.
   */
  finalizeDerivedRows?: (db: Db) => Promise<Table[]>;
}

export function listSyncedColumns({ table, localOnlyColumns = [] }: TableConfig): string[] {
  return difference(Object.keys(getTableColumns(table)), localOnlyColumns);
}

export function chainRefreshes(...refreshes: RefreshDerivedRows[]): RefreshDerivedRows {
  return async (db, rowIds) => {
    for (const refreshRows of refreshes) await refreshRows(db, rowIds);
  };
}
