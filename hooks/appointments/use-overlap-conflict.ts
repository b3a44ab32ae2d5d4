import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import {
  type AppointmentFormValues,
  buildInterval,
  durationField,
} from '@/lib/appointments/appointment-form';
import {
  APPOINTMENT_SUMMARY_TABLES,
  type AppointmentSummary,
  findOverlappingAppointments,
} from '@/lib/appointments/queries';

type Slot = Pick<AppointmentFormValues, 'date' | 'time' | 'duration' | 'schedule_id'>;

/** Returns the first appointment of the same schedule that `slot` overlaps. */
export function useOverlapConflict(slot: Slot, ownId?: string): AppointmentSummary | undefined {
  const durationMin = durationField.safeParse(slot.duration).data ?? 0;
  const interval = buildInterval(slot, durationMin, useFormatter().timeZone);
  const { data } = useLocalQuery({
    key: ['appointments', 'overlapping', interval, ownId],
    tables: APPOINTMENT_SUMMARY_TABLES,
    read: (db) => findOverlappingAppointments(db, interval, ownId),
  });
  return data?.find((appointment) => appointment.schedule_id === slot.schedule_id);
}
