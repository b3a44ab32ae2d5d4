import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import {
  APPOINTMENT_SUMMARY_TABLES,
  type AppointmentSummary,
  findAppointmentSummary,
} from '@/lib/appointments/queries';

export function useAppointment(id: string): UseQueryResult<AppointmentSummary | null> {
  return useLocalQuery({
    key: ['appointments', 'summary', id],
    tables: APPOINTMENT_SUMMARY_TABLES,
    read: (db) => findAppointmentSummary(db, id),
  });
}
