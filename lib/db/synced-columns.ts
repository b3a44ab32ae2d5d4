import { integer, type SQLiteColumn, type SQLiteTable, text } from 'drizzle-orm/sqlite-core';

/** Column names equal the API's field names, so a row is its own sync payload. */
export const syncedColumns = {
  id: text().primaryKey(),
  created_at: text().notNull(),
  updated_at: text().notNull(),
};

export const archivableColumns = {
  ...syncedColumns,
  archived: integer({ mode: 'boolean' }).notNull().default(false),
};

export type SyncedTable = SQLiteTable & Record<keyof typeof syncedColumns, SQLiteColumn>;
export type ArchivableTable = SyncedTable & { archived: SQLiteColumn };
export type SyncedRow = Record<keyof typeof syncedColumns, string> & Record<string, unknown>;

export type RowOf<Table extends SyncedTable> = Table['$inferSelect'];
export type NewRow<Table extends SyncedTable> = Omit<
  Table['$inferInsert'],
  keyof typeof syncedColumns
> & { id?: string };
export type RowChanges<Table extends SyncedTable> = Partial<
  Omit<Table['$inferInsert'], 'id' | 'updated_at'>
>;
