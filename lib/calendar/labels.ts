import type { Formatter } from '@/lib/format/formatter';
import { getDayOfMonth, getMonthStart, type PlainDate } from '@/lib/time/plain-date';
import type { WallTime } from '@/lib/time/wall-time';

const LAST_NUMBER = /\d+(?=\D*$)/;

/** Returns text such as "9 AM" or "09:00". */
export function formatHour(time: WallTime, formatter: Formatter): string {
  const text = formatter.formatWallTime(time);
  return formatter.uses24HourClock ? text : text.replace(/[:.]00/, '');
}

/** Returns a time without its day period, which its position on the timeline shows. */
export function formatShortTime(time: WallTime, formatter: Formatter): string {
  const text = formatter.formatWallTime(time);
  return /\d+[:.]\d+/.exec(text)?.[0] ?? text;
}

/** Returns text such as "Jan 10 – 16", "10 – 16 Jan" or "Jan 31 – Feb 6". */
export function formatDateRange(
  startDate: PlainDate,
  endDate: PlainDate,
  { formatDate }: Formatter,
): string {
  const startText = formatDate(startDate, 'monthDay');
  if (startDate === endDate) return startText;
  if (getMonthStart(startDate) === getMonthStart(endDate) && LAST_NUMBER.test(startText)) {
    return startText.replace(LAST_NUMBER, `$& – ${getDayOfMonth(endDate)}`);
  }
  return `${startText} – ${formatDate(endDate, 'monthDay')}`;
}
