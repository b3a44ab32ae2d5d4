import { compact } from 'es-toolkit';

import type { ScheduleOverride, WorkSchedule } from '@/lib/db/schema/schedules';
import { t } from '@/lib/i18n';
import { listPersonalEvents, type PersonalEvent } from '@/lib/personal-calendars/personal-events';
import { getProfile } from '@/lib/profile/profile';
import { listOverrides, listSchedules } from '@/lib/schedules/queries';
import { findOverride, getWorkingIntervals } from '@/lib/schedules/working-hours';
import {
  containsInterval,
  getBoundingInterval,
  hasOverlap,
  mergeIntervals,
} from '@/lib/time/intervals';
import { listDates, type PlainDate } from '@/lib/time/plain-date';
import { toWallClock } from '@/lib/time/zoned-time';
import type { Workspace } from '@/lib/workspace/types';

import { hasConflict, type Slot } from './conflicts';
import { type AppointmentSummary, findOverlappingAppointments } from './queries';

export interface SlotCheck {
  /** The date on which the slot starts. */
  date: PlainDate;
  /** Blocks a save until the owner overrides it. */
  conflict: AppointmentSummary | undefined;
  isTimeOff: boolean;
  /** The text of each problem that does not block a save. */
  warnings: string[];
}

interface CalendarData {
  appointments: AppointmentSummary[];
  events: PersonalEvent[];
  schedules: WorkSchedule[];
  overrides: ScheduleOverride[];
  timeZone: string;
}

function isWithinWorkingHours(slot: Slot, startDate: PlainDate, data: CalendarData): boolean {
  const schedule = data.schedules.find(({ id }) => id === slot.schedule_id);
  if (!schedule) return false;
  const intervals = listDates(startDate, 2).flatMap((date) =>
    getWorkingIntervals(schedule, data.overrides, date, data.timeZone),
  );
  return mergeIntervals(intervals).some((working) => containsInterval(working, slot));
}

function checkSlot(slot: Slot, data: CalendarData): SlotCheck {
  const { date } = toWallClock(slot.start_at, data.timeZone);
  const conflict = data.appointments.find((other) => hasConflict(slot, other));
  const appointment = data.appointments.find(
    (other) => other.schedule_id !== slot.schedule_id && hasOverlap(slot, other),
  );
  const event = data.events.find((other) => other.isBusy && hasOverlap(slot, other));
  const override = findOverride(slot.schedule_id, data.overrides, date);
  const isTimeOff = override?.working_intervals.length === 0;
  const warnings = compact([
    appointment && t('appointments.warnings.otherSchedule', { name: appointment.clientName }),
    event && t('appointments.warnings.personalEvent', { title: event.title }),
    !isWithinWorkingHours(slot, date, data) &&
      t(isTimeOff ? 'appointments.warnings.timeOff' : 'appointments.warnings.outsideHours'),
  ]);
  return { date, conflict, isTimeOff, warnings };
}

/** Checks `slots` with a constant number of queries. */
export async function checkSlots(
  workspace: Workspace,
  slots: Slot[],
  excludedId?: string,
): Promise<SlotCheck[]> {
  const bounds = getBoundingInterval(slots);
  if (!bounds) return [];
  const { db } = workspace.store;
  const { time_zone: timeZone } = await getProfile(db);
  const startDate = toWallClock(bounds.start_at, timeZone).date;
  const data = {
    appointments: await findOverlappingAppointments(db, slots, [excludedId]),
    events: await listPersonalEvents(workspace, bounds),
    schedules: await listSchedules(db),
    overrides: await listOverrides(db, startDate, toWallClock(bounds.end_at, timeZone).date),
    timeZone,
  };
  return slots.map((slot) => checkSlot(slot, data));
}

export async function listSlotWarnings(
  workspace: Workspace,
  slot: Slot,
  excludedId?: string,
): Promise<string[]> {
  const checks = await checkSlots(workspace, [slot], excludedId);
  return checks.flatMap((check) => check.warnings);
}
