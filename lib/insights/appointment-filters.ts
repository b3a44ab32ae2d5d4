import { and, eq, gt, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';

import { appointments, appointmentServices } from '@/lib/db/schema/appointments';
import type { Interval } from '@/lib/time/instant';
import type { PlainDate } from '@/lib/time/plain-date';
import { toInstant } from '@/lib/time/zoned-time';

const { status, start_at, fee_minor } = appointments;

const FIGURE_CONDITIONS = {
  visits: eq(status, 'completed'),
  fees: and(inArray(status, ['no_show', 'cancelled']), gt(fee_minor, 0)),
  bookedTime: inArray(status, ['booked', 'completed', 'no_show']),
  noShows: eq(status, 'no_show'),
};

export type AppointmentFigure = keyof typeof FIGURE_CONDITIONS;

/** Matches the appointments that `figure` counts. An appointment belongs to the date of its start. */
export function matchFigure(figure: AppointmentFigure, interval: Interval): SQL | undefined {
  return and(
    gte(start_at, interval.start_at),
    lt(start_at, interval.end_at),
    FIGURE_CONDITIONS[figure],
  );
}

/** Includes all of `today`, so a booking stays upcoming until its checkout makes it revenue. */
export function matchUpcoming(today: PlainDate, timeZone: string): SQL | undefined {
  return and(eq(status, 'booked'), gte(start_at, toInstant(today, '00:00', timeZone)));
}

export function matchServiceVisits(serviceId: string, interval: Interval): SQL | undefined {
  const link = and(
    eq(appointmentServices.appointment_id, appointments.id),
    eq(appointmentServices.service_id, serviceId),
  );
  return and(
    matchFigure('visits', interval),
    sql`exists (select 1 from ${appointmentServices} where ${link})`,
  );
}
