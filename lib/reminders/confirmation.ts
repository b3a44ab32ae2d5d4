import type { Appointment } from '@/lib/db/schema/appointments';

/** A confirmation lapses when the appointment gets another start or client. */
export function isConfirmed({ status, confirmation, client_id, start_at }: Appointment): boolean {
  return (
    status === 'booked' &&
    confirmation?.client_id === client_id &&
    confirmation.start_at === start_at
  );
}
