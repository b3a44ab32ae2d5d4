import type { UseQueryResult } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import { useState } from 'react';

import type { Db } from '@/lib/db/database';

import { useLocalQuery } from './use-local-query';

const PAGE_SIZE = 50;

interface PagedRowsOptions<Row> {
  key: unknown[];
  tables: Table[];
  read: (db: Db, limit: number) => Promise<Row[]>;
}

export interface PagedRows<Row> {
  query: UseQueryResult<Row[]>;
  loadMore: () => void;
}

/** A local query whose limit grows by a page on `loadMore`, and resets when `key` changes. */
export function usePagedRows<Row>({ key, tables, read }: PagedRowsOptions<Row>): PagedRows<Row> {
  const keyText = JSON.stringify(key);
  const [paging, setPaging] = useState({ keyText, limit: PAGE_SIZE });
  if (paging.keyText !== keyText) setPaging({ keyText, limit: PAGE_SIZE });
  const { limit } = paging;
  const query = useLocalQuery({
    key: [...key, limit],
    tables,
    read: (db) => read(db, limit),
    keepsPreviousData: true,
  });
  // loadMore does not depend on the key, so a search keystroke does not render the old rows again.
  const isPageFull = query.data?.length === limit;
  const loadMore = (): void => {
    if (isPageFull) setPaging((current) => ({ ...current, limit: limit + PAGE_SIZE }));
  };
  return { query, loadMore };
}
