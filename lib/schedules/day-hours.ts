import { z } from 'zod';

import type { WorkingInterval } from '@/lib/db/schema/schedules';
import { t } from '@/lib/i18n';
import { mergeIntervals } from '@/lib/time/intervals';
import { fromMinuteOfDay, toMinuteOfDay } from '@/lib/time/wall-time';

/** The server's limit. */
const MAX_INTERVALS_PER_DAY = 24;
export const END_OF_DAY = '24:00';
export const DEFAULT_HOURS: WorkingInterval = { start: '09:00', end: '18:00' };

function mergeHours(hours: WorkingInterval[]): WorkingInterval[] {
  // Wall times sort as strings, as instants do.
  const merged = mergeIntervals(hours.map(({ start, end }) => ({ start_at: start, end_at: end })));
  return merged.map(({ start_at, end_at }) => ({ start: start_at, end: end_at }));
}

/** Validates one day's intervals, and joins those that overlap or touch. */
export const dayHoursField = z
  .array(z.object({ start: z.string(), end: z.string() }))
  .refine((hours) => hours.every(({ start, end }) => start < end), t('schedules.endBeforeStart'))
  .transform(mergeHours);

/** Proposes two hours after a break of one, or null when the day has no room for more. */
export function proposeNextInterval(hours: WorkingInterval[]): WorkingInterval | null {
  const last = hours.at(-1);
  if (!last) return DEFAULT_HOURS;
  const dayEndMin = toMinuteOfDay(END_OF_DAY);
  const startMin = toMinuteOfDay(last.end) + 60;
  if (startMin >= dayEndMin || hours.length >= MAX_INTERVALS_PER_DAY) return null;
  return {
    start: fromMinuteOfDay(startMin),
    end: fromMinuteOfDay(Math.min(startMin + 120, dayEndMin)),
  };
}
