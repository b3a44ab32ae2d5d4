import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useToday } from '@/hooks/use-now';
import { formatDateRange } from '@/lib/calendar/labels';
import type { CalendarView } from '@/lib/calendar/periods';
import {
  addDays,
  getMonthStart,
  getWeekStart,
  getYear,
  isSameYear,
  type PlainDate,
} from '@/lib/time/plain-date';

export function usePeriodTitle(view: CalendarView, date: PlainDate): string {
  const formatter = useFormatter();
  const today = useToday();
  // In a narrow window, a month's full name does not fit beside the header's actions.
  const isNarrow = useIsNarrowWindow();
  const year = getYear(date);
  if (view === 'year') return year;

  const weekStart = getWeekStart(date, formatter.firstWeekday);
  const weekEnd = addDays(weekStart, 6);
  const fitsDateRange = !isNarrow || getMonthStart(weekStart) === getMonthStart(weekEnd);
  if (view === 'week' && fitsDateRange && isSameYear(date, today)) {
    return formatDateRange(weekStart, weekEnd, formatter);
  }
  return isNarrow
    ? `${formatter.formatDate(date, 'month')} ${year}`
    : formatter.formatDate(date, 'monthYear');
}
