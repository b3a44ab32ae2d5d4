import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import { APPOINTMENT_SUMMARY_TABLES, type AppointmentSummary } from '@/lib/appointments/queries';
import {
  countAwaitingOutcome,
  searchAppointments,
  type SearchFilter,
} from '@/lib/appointments/search';
import { appointments } from '@/lib/db/schema/appointments';

const PAGE_SIZE = 50;

interface AppointmentSearchResult {
  result: UseQueryResult<AppointmentSummary[]>;
  loadMore: () => void;
}

export function useAppointmentSearch(query: string, filter: SearchFilter): AppointmentSearchResult {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const search = { query, filter, limit, now: useNow() };
  const result = useLocalQuery({
    key: ['appointments', 'search', search],
    tables: APPOINTMENT_SUMMARY_TABLES,
    read: (db) => searchAppointments(db, search),
    keepsPreviousData: true,
  });
  return {
    result,
    loadMore() {
      if (result.data?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}

export function useAwaitingOutcomeCount(): number {
  const now = useNow();
  const { data: count = 0 } = useLocalQuery({
    key: ['appointments', 'awaitingOutcomeCount', now],
    tables: [appointments],
    read: (db) => countAwaitingOutcome(db, now),
    keepsPreviousData: true,
  });
  return count;
}
