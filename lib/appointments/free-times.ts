import { range } from 'es-toolkit';

import { findRow } from '@/lib/db/find-row';
import { workSchedules } from '@/lib/db/schema/schedules';
import { listPersonalEvents } from '@/lib/personal-calendars/personal-events';
import { getProfile } from '@/lib/profile/profile';
import { listOverrides } from '@/lib/schedules/queries';
import { getWorkingIntervals } from '@/lib/schedules/working-hours';
import { addMinutes, getDurationMin, type Instant, type Interval } from '@/lib/time/instant';
import { hasOverlap } from '@/lib/time/intervals';
import { listDates, type PlainDate } from '@/lib/time/plain-date';
import { getDateInterval, toWallClock } from '@/lib/time/zoned-time';
import type { Workspace } from '@/lib/workspace/types';

import { findOverlappingAppointments } from './queries';

export const FREE_TIME_SEARCH_DAY_COUNT = 60;

interface SlotRules {
  workingIntervals: Interval[];
  busyIntervals: Interval[];
  durationMin: number;
  stepMin: number;
}

/** Steps from the start of each working interval. A slot must fit inside it and overlap nothing. */
export function listFreeStarts(rules: SlotRules): Instant[] {
  const { workingIntervals, busyIntervals, durationMin, stepMin } = rules;
  return workingIntervals.flatMap((working) =>
    range(0, getDurationMin(working), stepMin)
      .map((offsetMin) => addMinutes(working.start_at, offsetMin))
      .filter((start_at) => {
        const slot = { start_at, end_at: addMinutes(start_at, durationMin) };
        return (
          slot.end_at <= working.end_at && !busyIntervals.some((busy) => hasOverlap(busy, slot))
        );
      }),
  );
}

export interface FreeTimeSearch {
  scheduleId: string;
  date: PlainDate;
  durationMin: number;
  now: Instant;
  /** The appointment being edited, whose own time counts as free. */
  excludedId?: string;
}

export interface FreeTimes {
  date: PlainDate;
  starts: Instant[];
}

/** Finds the first date from `search.date` that has future start times without any warning. */
export async function findFreeTimes(
  workspace: Workspace,
  search: FreeTimeSearch,
): Promise<FreeTimes | null> {
  const { db } = workspace.store;
  const schedule = await findRow(db, workSchedules, search.scheduleId);
  if (!schedule) return null;
  const { time_zone } = await getProfile(db);
  const today = toWallClock(search.now, time_zone).date;
  const startDate = search.date > today ? search.date : today;
  const overrides = await listOverrides(db, startDate);

  for (const date of listDates(startDate, FREE_TIME_SEARCH_DAY_COUNT)) {
    const workingIntervals = getWorkingIntervals(schedule, overrides, date, time_zone);
    if (workingIntervals.every((working) => getDurationMin(working) < search.durationMin)) continue;
    const day = getDateInterval(date, date, time_zone);
    const appointments = await findOverlappingAppointments(db, [day], [search.excludedId]);
    const events = await listPersonalEvents(workspace, day);
    const starts = listFreeStarts({
      workingIntervals,
      busyIntervals: [...appointments, ...events.filter((event) => event.isBusy)],
      durationMin: search.durationMin,
      stepMin: schedule.slot_step_min,
    }).filter((start) => start >= search.now);
    if (starts.length > 0) return { date, starts };
  }
  return null;
}
