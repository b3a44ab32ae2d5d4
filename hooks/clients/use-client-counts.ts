import { useLocalQuery } from '@/hooks/use-local-query';
import { CLIENT_FILTERS } from '@/lib/clients/filters';
import { clients } from '@/lib/db/schema/clients';

/** Returns the number of clients that match each of CLIENT_FILTERS, in the same order. */
export function useClientCounts(): number[] | undefined {
  return useLocalQuery({
    key: ['clients', 'filterCounts'],
    tables: [clients, ...CLIENT_FILTERS.flatMap((filter) => filter.tables ?? [])],
    read: (db) => Promise.all(CLIENT_FILTERS.map((filter) => db.$count(clients, filter.condition))),
  }).data;
}
