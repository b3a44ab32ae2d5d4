import { eq, type Table } from 'drizzle-orm';
import { chunk, isUndefined, omitBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import { syncOps } from '@/lib/db/schema/sync';
import { isAnyOf } from '@/lib/db/sql';
import type { NewRow, RowChanges, RowOf, SyncedRow, SyncedTable } from '@/lib/db/synced-columns';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { Instant } from '@/lib/time/instant';

import type { ChangeSet } from './change-set';
import { enqueueDeletes, enqueueInserts, enqueueMerge, enqueueUpdate } from './op-queue';

/** Keeps an INSERT of the widest table below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/** Stores rows together with their SyncOps, inside the transaction that `Store.write` opened. */
export class Writer {
  constructor(
    readonly db: Db,
    private readonly changes: ChangeSet,
    /** The device time, corrected by the server's clock offset. */
    readonly now: Instant,
    readonly generateId: () => string,
  ) {}

  async insertRow<T extends SyncedTable>(table: T, values: NewRow<T>): Promise<RowOf<T>> {
    const [row] = await this.insertRows(table, [values]);
    return row as RowOf<T>;
  }

  async insertRows<T extends SyncedTable>(table: T, valuesList: NewRow<T>[]): Promise<RowOf<T>[]> {
    const insertedRows: SyncedRow[] = [];
    for (const batch of chunk(valuesList, ROWS_PER_STATEMENT)) {
      const newRows = batch.map((values) => ({
        ...values,
        id: values.id ?? this.generateId(),
        created_at: this.now,
        updated_at: this.now,
      }));
      const statement = this.db.insert<SyncedTable>(table).values(newRows).returning();
      const rows = (await statement) as SyncedRow[];
      await enqueueInserts(this.db, table, rows);
      this.recordRows(
        table,
        rows.map((row) => row.id),
      );
      insertedRows.push(...rows);
    }
    return insertedRows;
  }

  async updateRow<T extends SyncedTable>(
    table: T,
    id: string,
    changes: RowChanges<T>,
  ): Promise<RowOf<T>> {
    const previousRow = (await findRow(this.db, table, id)) as SyncedRow | null;
    if (!previousRow) throw new UserFacingError(t('errors.rowDeleted'));
    const updatedAtMs = Math.max(Date.parse(this.now), Date.parse(previousRow.updated_at) + 1);
    const values = {
      ...omitBy(changes, isUndefined),
      updated_at: new Date(updatedAtMs).toISOString(),
    };
    await this.db.update<SyncedTable>(table).set(values).where(eq(table.id, id));
    await enqueueUpdate(this.db, table, previousRow, values);
    this.recordRows(table, [id]);
    return { ...previousRow, ...values };
  }

  /** Updates the row `id`, or inserts a new row when `id` is undefined. */
  saveRow<T extends SyncedTable>(
    table: T,
    id: string | undefined,
    values: NewRow<T>,
  ): Promise<RowOf<T>> {
    return id ? this.updateRow(table, id, values as RowChanges<T>) : this.insertRow(table, values);
  }

  async deleteRows(table: SyncedTable, ids: string[]): Promise<void> {
    for (const batch of chunk(ids, ROWS_PER_STATEMENT)) {
      await this.db.delete(table).where(isAnyOf(table.id, batch));
      await enqueueDeletes(this.db, table, batch, this.now);
      this.recordRows(table, batch);
    }
  }

  /** Deletes `row`, and has the server move whatever still refers to it to `targetId`. */
  async deleteMergedRow(table: SyncedTable, row: SyncedRow, targetId: string): Promise<void> {
    await this.db.delete(table).where(eq(table.id, row.id));
    await enqueueMerge(this.db, table, { ...row, updated_at: this.now }, targetId);
    this.recordRows(table, [row.id]);
  }

  /** Invalidates the queries over a local-only `table` that was written through `db`. */
  markTableChanged(table: Table): void {
    this.changes.addTable(table);
  }

  private recordRows(table: SyncedTable, ids: string[]): void {
    this.changes.addRows(table, ids);
    this.changes.addTable(syncOps);
  }
}
