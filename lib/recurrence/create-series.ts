import { compact, invariant } from 'es-toolkit';

import { findConflicts, listOverlappedBookingIds, type Slot } from '@/lib/appointments/conflicts';
import type { AppointmentInput } from '@/lib/appointments/save-appointment';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import { getProfile } from '@/lib/profile/profile';
import { checkDocumentLimit } from '@/lib/subscription/document-usage';
import type { Writer } from '@/lib/sync/writer';
import { addMinutes, getDurationMin } from '@/lib/time/instant';
import type { PlainDate } from '@/lib/time/plain-date';
import { toInstant, toWallClock } from '@/lib/time/zoned-time';

import type { SeriesPlan } from './rule';

/** Copies `slot` to each of `dates`, keeping its wall time and its elapsed duration. */
export function copyToDates<T extends Slot>(slot: T, dates: PlainDate[], timeZone: string): T[] {
  const start = toWallClock(slot.start_at, timeZone);
  return dates.map((date) => {
    const start_at = date === start.date ? slot.start_at : toInstant(date, start.time, timeZone);
    return { ...slot, start_at, end_at: addMinutes(start_at, getDurationMin(slot)) };
  });
}

/** Books `input` on every one of `dates` or on none, and returns the first appointment. */
export async function createSeries(
  writer: Writer,
  input: AppointmentInput,
  { frequency, dates }: SeriesPlan,
  { allowsOverlap = false } = {},
): Promise<Appointment> {
  await checkDocumentLimit(writer, dates.length);
  const { time_zone } = await getProfile(writer.db);
  const sharedValues = { ...input, series_id: writer.generateId(), series_frequency: frequency };
  const rows = copyToDates(sharedValues, dates, time_zone).map((row, index) => ({
    ...row,
    series_date: dates[index],
  }));
  const conflicts = allowsOverlap ? [] : compact(await findConflicts(writer.db, rows));
  if (conflicts.length > 0) {
    throw new UserFacingError(t('recurrence.errors.overlap', { count: conflicts.length }));
  }
  const newRows = [];
  for (const row of rows) {
    newRows.push({ ...row, known_overlap_ids: await listOverlappedBookingIds(writer.db, row) });
  }
  const [firstAppointment] = await writer.insertRows(appointments, newRows);
  invariant(firstAppointment, 'dates must not be empty');
  return firstAppointment;
}
