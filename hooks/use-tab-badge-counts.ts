import { usePendingRequestCount } from './booking/use-pending-requests';
import { useSyncSummary } from './sync/use-sync-summary';

/** Returns the count that each tab's badge shows, by route name. */
export function useTabBadgeCounts(): Record<string, number> {
  return { Calendar: usePendingRequestCount(), More: useSyncSummary().rejectedOpCount };
}
