import { useLocalQuery } from '@/hooks/use-local-query';
import { findDuplicateClient, type Identity } from '@/lib/clients/duplicates';
import { type Client, clients } from '@/lib/db/schema/clients';

export function useDuplicateClient(identity: Identity, excludedId?: string): Client | null {
  const { data = null } = useLocalQuery({
    key: ['clients', 'duplicate', identity, excludedId],
    tables: [clients],
    read: (db) => findDuplicateClient(db, identity, excludedId),
    keepsPreviousData: true,
  });
  return data;
}
