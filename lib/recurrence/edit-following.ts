import { isEqual, maxBy, pick } from 'es-toolkit';

import { type AppointmentInput, saveAppointment } from '@/lib/appointments/save-appointment';
import { isOpenStatus } from '@/lib/appointments/status';
import { getDayOfMonth } from '@/lib/calendar/periods';
import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { getProfile } from '@/lib/profile/profile';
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

import { listFollowingAppointments } from './queries';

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
export async function planFollowingUpdates(
  db: Db,
  previous: Appointment,
  input: AppointmentInput,
): Promise<FollowingUpdate[]> {
  if (!isOpenStatus(previous.status)) return [];
  const following = await listFollowingAppointments(db, previous);
  const { time_zone: timeZone } = await getProfile(db);
  const changedFields = FIELD_GROUPS.filter((fields) =>
    fields.some((field) => !isEqual(previous[field], input[field])),
  ).flat();
  const isDurationChanged = getDurationMin(previous) !== getDurationMin(input);
  const moveStart = createStartMover({ previous, input, following, timeZone });

  return following.flatMap((row) => {
    const stored = pick(row, [...FIELD_GROUPS.flat(), 'start_at', 'end_at']);
    const start_at = moveStart(row.start_at);
    const end_at = addMinutes(start_at, getDurationMin(isDurationChanged ? input : row));
    const updated = { ...stored, ...pick(input, changedFields), start_at, end_at };
    return isEqual(stored, updated) ? [] : [{ appointmentId: row.id, input: updated }];
  });
}

/**
 * Plans the updates inside the write, because a pull can change the series while the owner answers
 * a dialog. Call it before saving `editedInput`. The caller has confirmed any overlap.
 */
export async function editFollowing(
  writer: Writer,
  editedId: string,
  editedInput: AppointmentInput,
): Promise<void> {
  const previous = await findRow(writer.db, appointments, editedId);
  if (!previous) return;
  const updates = await planFollowingUpdates(writer.db, previous, editedInput);
  for (const { appointmentId, input } of updates) {
    await saveAppointment(writer, input, { appointmentId, allowsOverlap: true });
  }
}
