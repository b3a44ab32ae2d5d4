import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import { workSchedules } from '@/lib/db/schema/schedules';
import { t } from '@/lib/i18n';
import { listPersonalEvents } from '@/lib/personal-calendars/personal-events';
import { getProfile } from '@/lib/profile/profile';
import { listOverrides } from '@/lib/schedules/queries';
import { getWorkingIntervals } from '@/lib/schedules/working-hours';
import { containsInterval, mergeIntervals } from '@/lib/time/intervals';
import { addDays } from '@/lib/time/plain-date';
import { toWallClock } from '@/lib/time/zoned-time';
import type { Workspace } from '@/lib/workspace/types';

import type { Slot } from './conflicts';
import { findOverlappingAppointments } from './queries';

async function isWithinWorkingHours(db: Db, slot: Slot): Promise<boolean> {
  const schedule = await findRow(db, workSchedules, slot.schedule_id);
  if (!schedule) return false;
  const { time_zone } = await getProfile(db);
  const startDate = toWallClock(slot.start_at, time_zone).date;
  const nextDate = addDays(startDate, 1);
  const overrides = await listOverrides(db, startDate, nextDate);
  const intervals = [startDate, nextDate].flatMap((date) =>
    getWorkingIntervals(schedule, overrides, date, time_zone),
  );
  return mergeIntervals(intervals).some((working) => containsInterval(working, slot));
}

/** Returns the text of each problem with `slot` that does not block a save. */
export async function listSlotWarnings(
  workspace: Workspace,
  slot: Slot,
  excludedId?: string,
): Promise<string[]> {
  const { db } = workspace.store;
  const overlapping = await findOverlappingAppointments(db, slot, excludedId);
  const appointment = overlapping.find((other) => other.schedule_id !== slot.schedule_id);
  const event = (await listPersonalEvents(workspace, slot)).find(({ isBusy }) => isBusy);

  const warnings: string[] = [];
  if (appointment) {
    warnings.push(t('appointments.warnings.otherSchedule', { name: appointment.clientName }));
  }
  if (event) warnings.push(t('appointments.warnings.personalEvent', { title: event.title }));
  if (!(await isWithinWorkingHours(db, slot))) {
    warnings.push(t('appointments.warnings.outsideHours'));
  }
  return warnings;
}
