import { type SQL, sql } from 'drizzle-orm';

import type { RowOf, SyncedTable } from '@/lib/db/synced-columns';
import type { Store } from '@/lib/sync/store';
import type { PlainDate } from '@/lib/time/plain-date';

/** The generated values of one step. */
export interface ActionValues {
  rowIndex: number;
  amountMinor: number;
  qty: string;
  date: PlainDate;
}

export interface ActionContext extends ActionValues {
  store: Store;
}

export type OwnerActions = Record<string, (context: ActionContext) => Promise<unknown>>;

/** The device has no row for the action, so the step does nothing. */
export class NoMatchingRowError extends Error {}

export async function pickRow<T extends SyncedTable>(
  { store, rowIndex }: ActionContext,
  table: T,
  filter?: SQL,
): Promise<RowOf<T>> {
  const rows = await store.db
    .select()
    .from(table as SyncedTable)
    .where(filter)
    .orderBy(sql`rowid`);
  const row = rows[rowIndex % rows.length];
  if (!row) throw new NoMatchingRowError();
  return row;
}
