import { useWindowDimensions } from 'react-native';

import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { formatDateRange } from '@/lib/calendar/labels';
import type { CalendarView } from '@/lib/calendar/periods';
import { addDays, getMonthStart, getWeekStart, type PlainDate } from '@/lib/time/plain-date';

/** Below this width, a month's full name does not fit beside the header's actions. */
const FULL_TITLE_MIN_WIDTH = 375;

export function usePeriodTitle(view: CalendarView, date: PlainDate): string {
  const formatter = useFormatter();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_TITLE_MIN_WIDTH;
  const year = date.slice(0, 4);
  if (view === 'year') return year;

  const weekStart = getWeekStart(date, formatter.firstWeekday);
  const weekEnd = addDays(weekStart, 6);
  const fitsDateRange = !isNarrow || getMonthStart(weekStart) === getMonthStart(weekEnd);
  if (view === 'week' && fitsDateRange && today.startsWith(year)) {
    return formatDateRange(weekStart, weekEnd, formatter);
  }
  return isNarrow
    ? `${formatter.formatDate(date, 'month')} ${year}`
    : formatter.formatDate(date, 'monthYear');
}
