import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useProfile } from '@/hooks/use-profile';
import { type ClientSearch, searchClients } from '@/lib/clients/queries';
import { appointments } from '@/lib/db/schema/appointments';
import { type Client, clients } from '@/lib/db/schema/clients';

const PAGE_SIZE = 50;

interface ClientSearchResult {
  result: UseQueryResult<Client[]>;
  loadMore: () => void;
}

export function useClientSearch(
  query: string,
  { filter, sortOrder }: Pick<ClientSearch, 'filter' | 'sortOrder'> = {},
): ClientSearchResult {
  const { region } = useProfile();
  const [paging, setPaging] = useState({ query, limit: PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : PAGE_SIZE;
  const result = useLocalQuery({
    key: ['clients', 'search', query, region, limit, filter?.labelKey, sortOrder],
    tables: [clients, appointments, ...(filter?.tables ?? [])],
    read: (db) => searchClients(db, { query, region, limit, filter, sortOrder }),
    keepsPreviousData: true,
  });
  return {
    result,
    loadMore() {
      if (result.data?.length === limit) setPaging({ query, limit: limit + PAGE_SIZE });
    },
  };
}
