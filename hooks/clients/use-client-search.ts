import { type PagedRows, usePagedRows } from '@/hooks/use-paged-rows';
import { useProfile } from '@/hooks/use-profile';
import { type ClientSearch, searchClients } from '@/lib/clients/queries';
import { appointments } from '@/lib/db/schema/appointments';
import { type Client, clients } from '@/lib/db/schema/clients';

export function useClientSearch(
  query: string,
  { filter, sortOrder }: Pick<ClientSearch, 'filter' | 'sortOrder'> = {},
): PagedRows<Client> {
  const { region } = useProfile();
  return usePagedRows({
    key: ['clients', 'search', query, region, filter?.labelKey, sortOrder],
    tables: [clients, appointments, ...(filter?.tables ?? [])],
    read: (db, limit) => searchClients(db, { query, region, limit, filter, sortOrder }),
  });
}
