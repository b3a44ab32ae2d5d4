import type { Db } from '@/lib/db/database';
import type { Interval } from '@/lib/time/instant';

import { type AppointmentSummary, findOverlappingAppointments } from './queries';

export interface Slot extends Interval {
  schedule_id: string;
}

/** Finds the first open appointment that overlaps `slot` in the same schedule. */
export async function findConflict(
  db: Db,
  slot: Slot,
  excludedId?: string,
): Promise<AppointmentSummary | undefined> {
  const overlapping = await findOverlappingAppointments(db, slot, excludedId);
  return overlapping.find((other) => other.schedule_id === slot.schedule_id);
}
