import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { APPOINTMENT_SUMMARY_TABLES } from '@/lib/appointments/queries';
import {
  countPendingRequests,
  listPendingRequests,
  type PendingRequest,
} from '@/lib/booking/requests';
import { appointments } from '@/lib/db/schema/appointments';
import { bookingRequests } from '@/lib/db/schema/booking';

export function usePendingRequests(): UseQueryResult<PendingRequest[]> {
  return useLocalQuery({
    key: ['booking', 'requests'],
    tables: [...APPOINTMENT_SUMMARY_TABLES, bookingRequests],
    read: listPendingRequests,
  });
}

export function usePendingRequestCount(): number {
  const query = useLocalQuery({
    key: ['booking', 'requestCount'],
    tables: [appointments],
    read: countPendingRequests,
  });
  return query.data ?? 0;
}
