import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import type { RowOf, SyncedTable } from '@/lib/db/synced-columns';

import { useWorkspace } from './use-workspace';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: Table[] };
  }
}

interface LocalQueryOptions<Data> {
  key: unknown[];
  /** The query runs again after a change to any of these. Name source tables, not derived ones. */
  tables: Table[];
  read: (db: Db) => Promise<Data>;
  enabled?: boolean;
  /** Shows the previous key's data while a new key loads. */
  keepsPreviousData?: boolean;
}

export function useLocalQuery<Data>(options: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { store } = useWorkspace();
  return useQuery({
    queryKey: options.key,
    queryFn: () => options.read(store.db),
    meta: { tables: options.tables },
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** The data is null when `id` is absent or matches no row. */
export function useRow<T extends SyncedTable>(
  table: T,
  id: string | null | undefined,
): UseQueryResult<RowOf<T> | null> {
  return useLocalQuery({
    key: [getTableName(table), 'row', id],
    tables: [table],
    read: async (db) => (id ? findRow(db, table, id) : null),
  });
}
