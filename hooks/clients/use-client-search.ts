import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useProfile } from '@/hooks/use-profile';
import { searchClients } from '@/lib/clients/queries';
import { type Client, clients } from '@/lib/db/schema/clients';

const PAGE_SIZE = 50;

interface ClientSearchResult {
  result: UseQueryResult<Client[]>;
  loadMore: () => void;
}

export function useClientSearch(query: string, isArchived = false): ClientSearchResult {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const search = { query, isArchived, limit, region: useProfile().region };
  const result = useLocalQuery({
    key: ['clients', 'search', search],
    tables: [clients],
    read: (db) => searchClients(db, search),
    keepsPreviousData: true,
  });
  return {
    result,
    loadMore() {
      if (result.data?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
