import { daysInYear, monthsInYear } from 'date-fns/constants';
import { isEqual, pick } from 'es-toolkit';

import { type AppointmentInput, saveAppointment } from '@/lib/appointments/save-appointment';
import { isOpenStatus } from '@/lib/appointments/status';
import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import { type Appointment, appointments, type SeriesFrequency } from '@/lib/db/schema/appointments';
import { getProfile } from '@/lib/profile/profile';
import type { Writer } from '@/lib/sync/writer';
import { addMinutes, getDurationMin, type Instant } from '@/lib/time/instant';
import { addDays, addMonths, countDaysBetween, type PlainDate } from '@/lib/time/plain-date';
import { toInstant, toWallClock } from '@/lib/time/zoned-time';

import { listFollowingAppointments } from './queries';
import { getSeriesFrequency } from './series-frequency';

const AVERAGE_DAYS_PER_MONTH = daysInYear / monthsInYear;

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
  frequency: SeriesFrequency;
  timeZone: string;
}

export interface FollowingUpdate {
  appointmentId: string;
  input: AppointmentInput;
}

/**
 * Counts by the dates that the rule generated, so an appointment that was moved into another month
 * keeps its position. Rounding does the same for a row without a `series_date`.
 */
function countSeriesMonths(first: Appointment, second: Appointment, timeZone: string): number {
  const getSeriesDate = (row: Appointment): PlainDate =>
    row.series_date ?? toWallClock(row.start_at, timeZone).date;
  const dayCount = countDaysBetween(getSeriesDate(first), getSeriesDate(second));
  return Math.round(dayCount / AVERAGE_DAYS_PER_MONTH);
}

/** Moves the start of a following `row` as the edit moved its own. */
function moveStart(
  row: Appointment,
  { previous, input, frequency, timeZone }: SeriesEdit,
): Instant {
  const oldStart = toWallClock(previous.start_at, timeZone);
  const newStart = toWallClock(input.start_at, timeZone);
  if (isEqual(oldStart, newStart)) return row.start_at;

  const rowStart = toWallClock(row.start_at, timeZone);
  const time = oldStart.time === newStart.time ? rowStart.time : newStart.time;
  if (oldStart.date === newStart.date) return toInstant(rowStart.date, time, timeZone);

  const monthCount = countSeriesMonths(previous, row, timeZone);
  // A row that was postponed beyond the edited one must not return to its earlier month.
  const date =
    frequency === 'monthly' && monthCount > 0
      ? addMonths(newStart.date, monthCount)
      : addDays(newStart.date, countDaysBetween(oldStart.date, rowStart.date));
  return toInstant(date, time, timeZone);
}

/** Applies only what the edit changed to each following appointment, and omits unaffected ones. */
export async function planFollowingUpdates(
  db: Db,
  previous: Appointment,
  input: AppointmentInput,
): Promise<FollowingUpdate[]> {
  if (!isOpenStatus(previous.status)) return [];
  const following = await listFollowingAppointments(db, previous);
  if (following.length === 0) return [];
  const { time_zone: timeZone } = await getProfile(db);
  const changedFields = FIELD_GROUPS.filter((fields) =>
    fields.some((field) => !isEqual(previous[field], input[field])),
  ).flat();
  const isDurationChanged = getDurationMin(previous) !== getDurationMin(input);
  const frequency = await getSeriesFrequency(db, previous, timeZone);

  return following.flatMap((row) => {
    const stored = pick(row, [...FIELD_GROUPS.flat(), 'start_at', 'end_at']);
    const start_at = moveStart(row, { previous, input, frequency, timeZone });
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
