import { addDays, getWeekday, getWeekStart, type PlainDate } from '@/lib/time/plain-date';

/**
 * Returns the date `weekCount` weeks after `date`. When that is not after `today`, it counts from
 * the latest occurrence of the same weekday instead.
 */
export function getFollowUpDate(date: PlainDate, weekCount: number, today: PlainDate): PlainDate {
  const followUpDate = addDays(date, 7 * weekCount);
  if (followUpDate > today) return followUpDate;
  return addDays(getWeekStart(today, getWeekday(date)), 7 * weekCount);
}
