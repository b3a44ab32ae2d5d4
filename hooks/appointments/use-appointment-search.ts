import { useLocalQuery } from '@/hooks/use-local-query';
import { type PagedRows, usePagedRows } from '@/hooks/use-paged-rows';
import { APPOINTMENT_SUMMARY_TABLES, type AppointmentSummary } from '@/lib/appointments/queries';
import {
  countAwaitingOutcome,
  searchAppointments,
  type SearchFilter,
} from '@/lib/appointments/search';
import { appointments } from '@/lib/db/schema/appointments';
import { getCurrentInstant } from '@/lib/time/instant';

export function useAppointmentSearch(
  query: string,
  filter: SearchFilter,
): PagedRows<AppointmentSummary> {
  return usePagedRows({
    key: ['appointments', 'search', query, filter],
    tables: APPOINTMENT_SUMMARY_TABLES,
    read: (db, limit) => searchAppointments(db, { query, filter, limit, now: getCurrentInstant() }),
  });
}

export function useAwaitingOutcomeCount(): number {
  const { data: count = 0 } = useLocalQuery({
    key: ['appointments', 'awaitingOutcomeCount'],
    tables: [appointments],
    read: (db) => countAwaitingOutcome(db, getCurrentInstant()),
  });
  return count;
}
