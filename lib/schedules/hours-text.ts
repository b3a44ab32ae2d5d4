import { range } from 'es-toolkit';

import type { WeeklyInterval, WorkingInterval } from '@/lib/db/schema/schedules';
import type { DateStyle, Formatter } from '@/lib/format/formatter';
import { t } from '@/lib/i18n';
import { addDays } from '@/lib/time/plain-date';

const REFERENCE_SUNDAY = '2024-01-07';

/** Lists the weekday numbers in the order of the device's week. */
export function listWeekdays(firstWeekday: number): number[] {
  return range(7).map((index) => (firstWeekday + index) % 7);
}

export function formatWeekday(weekday: number, style: DateStyle, formatter: Formatter): string {
  return formatter.formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

export function formatHours(intervals: WorkingInterval[], { formatWallTime }: Formatter): string {
  return intervals
    .map(({ start, end }) => `${formatWallTime(start)} – ${formatWallTime(end)}`)
    .join(', ');
}

/** Joins consecutive days with equal hours, as in "Mon–Fri 09:00 – 18:00 · Sat 10:00 – 14:00". */
export function formatWeeklyHours(weeklyHours: WeeklyInterval[], formatter: Formatter): string {
  const groups: { firstDay: string; lastDay: string; hours: string }[] = [];
  for (const weekday of listWeekdays(formatter.firstWeekday)) {
    const day = formatWeekday(weekday, 'weekday', formatter);
    const intervals = weeklyHours.filter((interval) => interval.weekday === weekday);
    const hours = formatHours(intervals, formatter);
    const previous = groups.at(-1);
    if (previous?.hours === hours) previous.lastDay = day;
    else groups.push({ firstDay: day, lastDay: day, hours });
  }
  const texts = groups
    .filter(({ hours }) => hours !== '')
    .map(({ firstDay, lastDay, hours }) =>
      firstDay === lastDay ? `${firstDay} ${hours}` : `${firstDay}–${lastDay} ${hours}`,
    );
  return texts.join(' · ') || t('schedules.noHours');
}
