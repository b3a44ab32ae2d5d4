import { isEqual, maxBy, pick } from 'es-toolkit';

import { type AppointmentInput, saveAppointment } from '@/lib/appointments/save-appointment';
import { getDayOfMonth } from '@/lib/calendar/periods';
import type { Appointment } from '@/lib/db/schema/appointments';
import type { Writer } from '@/lib/sync/writer';
import { addMinutes, getDurationMin, type Instant } from '@/lib/time/instant';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  type PlainDate,
} from '@/lib/time/plain-date';
import { toInstant, toWallClock } from '@/lib/time/zoned-time';

/** The fields of a group depend on each other, so a change to one copies them all. */
const FIELD_GROUPS = [
  ['client_id'],
  ['schedule_id'],
  ['note'],
  ['service_ids', 'service_prices_minor', 'price_minor', 'currency'],
] as const;

interface SeriesEdit {
  /** The edited appointment as it is stored. */
  previous: Appointment;
  input: AppointmentInput;
  following: Appointment[];
  timeZone: string;
}

export interface FollowingUpdate {
  appointmentId: string;
  input: AppointmentInput;
}

/** Whether `dates` share one day of the month, which is the last day in a shorter month. */
function isMonthly(dates: [PlainDate, ...PlainDate[]]): boolean {
  const anchor = maxBy(dates, getDayOfMonth);
  return dates.every((date) => date === addMonths(anchor, countMonthsBetween(anchor, date)));
}

/** Returns a function that moves a following start as the edit moved its own. */
function createStartMover(edit: SeriesEdit): (start: Instant) => Instant {
  const { timeZone } = edit;
  const oldStart = toWallClock(edit.previous.start_at, timeZone);
  const newStart = toWallClock(edit.input.start_at, timeZone);
  if (isEqual(oldStart, newStart)) return (start) => start;
  const followingDates = edit.following.map((row) => toWallClock(row.start_at, timeZone).date);
  const changesDayOfMonth =
    oldStart.date !== newStart.date && isMonthly([oldStart.date, ...followingDates]);

  return (start) => {
    const { date, time } = toWallClock(start, timeZone);
    const movedDate = changesDayOfMonth
      ? addMonths(newStart.date, countMonthsBetween(oldStart.date, date))
      : addDays(newStart.date, countDaysBetween(oldStart.date, date));
    return toInstant(movedDate, oldStart.time === newStart.time ? time : newStart.time, timeZone);
  };
}

/** Applies only what the edit changed to each following appointment, and omits unaffected ones. */
export function planFollowingUpdates(edit: SeriesEdit): FollowingUpdate[] {
  const { previous, input, following } = edit;
  const changedFields = FIELD_GROUPS.filter((fields) =>
    fields.some((field) => !isEqual(previous[field], input[field])),
  ).flat();
  const isDurationChanged = getDurationMin(previous) !== getDurationMin(input);
  const moveStart = createStartMover(edit);

  return following.flatMap((row) => {
    const stored = pick(row, [...FIELD_GROUPS.flat(), 'start_at', 'end_at']);
    const start_at = moveStart(row.start_at);
    const end_at = addMinutes(start_at, getDurationMin(isDurationChanged ? input : row));
    const updated = { ...stored, ...pick(input, changedFields), start_at, end_at };
    return isEqual(stored, updated) ? [] : [{ appointmentId: row.id, input: updated }];
  });
}

/** The caller has confirmed any overlap. */
export async function saveFollowingUpdates(
  writer: Writer,
  updates: FollowingUpdate[],
): Promise<void> {
  for (const { appointmentId, input } of updates) {
    await saveAppointment(writer, input, { appointmentId, allowsOverlap: true });
  }
}
