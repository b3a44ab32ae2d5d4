import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useWorkspace } from '@/hooks/use-workspace';
import {
  listTransactions,
  TRANSACTION_LIST_TABLES,
  TRANSACTION_PAGE_SIZE,
  type TransactionCursor,
  type TransactionEntry,
  type TransactionFilter,
} from '@/lib/finance/transaction-list';

export function useTransactions(
  filter: TransactionFilter,
): UseInfiniteQueryResult<TransactionEntry[]> {
  const { store } = useWorkspace();
  return useInfiniteQuery({
    queryKey: ['transactions', 'list', filter],
    meta: { tables: TRANSACTION_LIST_TABLES },
    queryFn: ({ pageParam }) => listTransactions(store.db, filter, pageParam),
    initialPageParam: null as TransactionCursor | null,
    getNextPageParam: (page) => page[TRANSACTION_PAGE_SIZE - 1],
    select: (data) => data.pages.flat(),
    placeholderData: keepPreviousData,
  });
}
