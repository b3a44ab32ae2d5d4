import type { Db } from '@/lib/db/database';
import type { Interval } from '@/lib/time/instant';
import { hasOverlap } from '@/lib/time/intervals';

import { type AppointmentSummary, findOverlappingAppointments } from './queries';

export interface Slot extends Interval {
  schedule_id: string;
}

/** Finds, for each of `slots`, the first open appointment that overlaps it in the same schedule. */
export async function findConflicts(
  db: Db,
  slots: Slot[],
  excludedIds?: (string | undefined)[],
): Promise<(AppointmentSummary | undefined)[]> {
  const overlapping = await findOverlappingAppointments(db, slots, excludedIds);
  return slots.map((slot) => overlapping.find((other) => hasConflict(slot, other)));
}

export function hasConflict(first: Slot, second: Slot): boolean {
  return first.schedule_id === second.schedule_id && hasOverlap(first, second);
}

export async function findConflict(
  db: Db,
  slot: Slot,
  excludedId?: string,
): Promise<AppointmentSummary | undefined> {
  const [conflict] = await findConflicts(db, [slot], [excludedId]);
  return conflict;
}

/** Returns the `known_overlap_ids` of an appointment that the owner puts in `interval`. */
export async function listOverlappedBookingIds(
  db: Db,
  interval: Interval,
  excludedId?: string,
): Promise<string[]> {
  const overlapping = await findOverlappingAppointments(db, [interval], [excludedId]);
  return overlapping.filter(({ source }) => source === 'online').map(({ id }) => id);
}
