import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { type SyncState, syncState } from '@/lib/db/schema/sync';
import { getSyncState } from '@/lib/sync/sync-state';

/** Includes `user`, the account as of the latest pull. */
export function useSyncState(): UseQueryResult<SyncState> {
  return useLocalQuery({ key: ['sync', 'state'], tables: [syncState], read: getSyncState });
}
