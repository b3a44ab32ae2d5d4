import type { AppointmentStatus } from '@/lib/db/schema/appointments';

/** An open appointment has no outcome yet. Only an open one occupies its time. */
export function isOpenStatus(status: AppointmentStatus): boolean {
  return status === 'booked' || status === 'pending_online';
}
