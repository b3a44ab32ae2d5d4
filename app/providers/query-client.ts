import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { isUnexpectedError } from '@/lib/errors/describe-error';
import type { StoreChange } from '@/lib/sync/store';

export function createQueryClient(reportError: (error: unknown) => void): QueryClient {
  const onError = (error: unknown): void => {
    if (isUnexpectedError(error)) reportError(error);
  };
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // The default network mode would pause local queries while offline. Unobserved results are
      // dropped at once, so an editor never takes its default values from an outdated row.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function invalidateChangedQueries(
  queryClient: QueryClient,
  change: StoreChange,
): Promise<void> {
  const filters: Parameters<QueryClient['cancelQueries']>[0] = {
    predicate: (query) => query.meta?.tables.some((table) => change.tables.has(table)) ?? false,
  };
  // Invalidation alone would reuse a first fetch that is in flight, and keep its outdated result.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
