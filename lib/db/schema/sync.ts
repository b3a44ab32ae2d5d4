import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { User } from '@/lib/api/types';
import type { SyncedRow } from '@/lib/db/synced-columns';

/** The push queue. An op with an `error` was rejected, and stays outside the queue. */
export const syncOps = sqliteTable(
  'sync_ops',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    table: text().notNull(),
    row_id: text().notNull(),
    op: text({ enum: ['upsert', 'delete'] }).notNull(),
    payload: text({ mode: 'json' }).$type<SyncedRow>(),
    created_at: text().notNull(),
    error: text({ enum: ['invalid', 'over_limit'] }),
    error_detail: text(),
  },
  (table) => [
    uniqueIndex('sync_ops_row').on(table.table, table.row_id),
    index('sync_ops_error').on(table.error),
  ],
);

/** One row. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: integer().notNull().default(0),
  /** Changes each time the server is restored from a backup. */
  epoch: integer().notNull().default(0),
  clock_offset_ms: integer().notNull().default(0),
  /** The synced tables and columns that existed while `cursor` advanced. */
  schema_signature: text().notNull(),
  user: text({ mode: 'json' }).$type<User>().notNull(),
  last_synced_at: text(),
});

/** Local only: the synced rows that were deleted, to push again after a server restore. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    table: text().notNull(),
    row_id: text().notNull(),
    /** The delete op's payload, which only a merge has. */
    payload: text({ mode: 'json' }).$type<SyncedRow>(),
  },
  (table) => [primaryKey({ columns: [table.table, table.row_id] })],
);

export type SyncOp = typeof syncOps.$inferSelect;
export type SyncState = typeof syncState.$inferSelect;
