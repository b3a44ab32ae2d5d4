import { invariant } from 'es-toolkit';

import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import type { NewRow } from '@/lib/db/synced-columns';
import { getInsights, type Insights } from '@/lib/insights/insights';
import type { Store } from '@/lib/sync/store';
import { addMinutes } from '@/lib/time/instant';
import type { PlainDate } from '@/lib/time/plain-date';
import type { WallTime } from '@/lib/time/wall-time';

import { buildAppointment, insertRow } from './factories';

export type VisitOptions = Partial<NewRow<typeof appointments>> & {
  /** In UTC. */
  time?: WallTime;
  durationMin?: number;
};

/** Inserts a completed appointment of 60 minutes at 25.00, unless `options` say otherwise. */
export function insertVisit(
  store: Store,
  date: PlainDate,
  { time = '10:00', durationMin = 60, ...overrides }: VisitOptions = {},
): Promise<Appointment> {
  const start_at = `${date}T${time}:00.000Z`;
  const end_at = addMinutes(start_at, durationMin);
  const values = buildAppointment({ start_at, end_at, status: 'completed', ...overrides });
  return insertRow(store, appointments, values);
}

/** Returns February 2027 against January, as seen on March 1. */
export async function getFebruaryInsights(store: Store): Promise<Insights> {
  const february = { startDate: '2027-02-01', endDate: '2027-02-28' };
  const insights = await getInsights(store.db, february, '2027-03-01');
  invariant(insights, 'store has no appointment and no document');
  return insights;
}
