import type { Table } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import type { SyncedTable } from '@/lib/db/synced-columns';

import { TABLE_CONFIGS } from './registry';

/** Records what one transaction changed, to refresh derived rows and invalidate queries. */
export class ChangeSet {
  readonly tables = new Set<Table>();
  private readonly rowIdsByTable = new Map<SyncedTable, Set<string>>();

  addTable(table: Table): void {
    this.tables.add(table);
  }

  addRows(table: SyncedTable, rowIds: string[]): void {
    const changedIds = this.rowIdsByTable.get(table) ?? new Set();
    rowIds.forEach((id) => changedIds.add(id));
    this.rowIdsByTable.set(table, changedIds);
    this.addTable(table);
  }

  async refreshDerivedRows(db: Db): Promise<void> {
    for (const { table, refreshDerivedRows } of TABLE_CONFIGS) {
      const rowIds = this.rowIdsByTable.get(table);
      if (rowIds) await refreshDerivedRows?.(db, [...rowIds]);
    }
  }

  async finalizeDerivedRows(db: Db): Promise<void> {
    for (const { finalizeDerivedRows } of TABLE_CONFIGS) {
      const changedTables = await finalizeDerivedRows?.(db);
      changedTables?.forEach((table) => this.addTable(table));
    }
  }
}
