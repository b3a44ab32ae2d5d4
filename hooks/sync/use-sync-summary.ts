import { useStore } from 'zustand';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useWorkspace } from '@/hooks/use-workspace';
import { syncOps } from '@/lib/db/schema/sync';
import type { SyncStatus } from '@/lib/sync/engine';
import { countOps, type OpCounts } from '@/lib/sync/op-queue';

export type SyncCondition = 'rejected' | 'offline' | 'error' | 'pending' | 'synced';

export interface SyncSummary extends OpCounts {
  condition: SyncCondition;
}

function getSyncCondition(counts: OpCounts, failure: SyncStatus['failure']): SyncCondition {
  if (failure) return failure;
  if (counts.pendingOpCount > 0) return 'pending';
  return counts.rejectedOpCount > 0 ? 'rejected' : 'synced';
}

export function useSyncSummary(): SyncSummary {
  const failure = useStore(useWorkspace().syncEngine.status, (status) => status.failure);
  const { data: counts = { pendingOpCount: 0, rejectedOpCount: 0 } } = useLocalQuery({
    key: ['sync', 'opCounts'],
    tables: [syncOps],
    read: countOps,
  });
  return { ...counts, condition: getSyncCondition(counts, failure) };
}
