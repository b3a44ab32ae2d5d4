import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import { useWorkspace } from '@/hooks/use-workspace';
import { syncState } from '@/lib/db/schema/sync';
import { getServerTime } from '@/lib/subscription/document-usage';
import { getPlanStatus, type PlanStatus } from '@/lib/subscription/plan-status';
import { getSyncState } from '@/lib/sync/sync-state';

export function usePlanStatus(): UseQueryResult<PlanStatus> {
  const { store } = useWorkspace();
  return useLocalQuery({
    key: ['planStatus', useNow()],
    tables: [syncState],
    read: async (db) => getPlanStatus((await getSyncState(db)).user, await getServerTime(store)),
    keepsPreviousData: true,
  });
}
