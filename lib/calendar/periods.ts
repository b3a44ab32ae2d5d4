import { chunk, range } from 'es-toolkit';

import {
  addDays,
  addMonths,
  getMonthStart,
  getWeekday,
  getWeekStart,
  getYearStart,
  listDates,
  type PlainDate,
} from '@/lib/time/plain-date';

export const CALENDAR_VIEWS = ['day', 'week', 'month', 'year'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export function addPeriods(date: PlainDate, view: CalendarView, periodCount: number): PlainDate {
  switch (view) {
    case 'day':
      return addDays(date, periodCount);
    case 'week':
      return addDays(date, 7 * periodCount);
    case 'month':
      return addMonths(date, periodCount);
    case 'year':
      return addMonths(date, 12 * periodCount);
  }
}

export function getPeriodStart(
  date: PlainDate,
  view: CalendarView,
  firstWeekday: number,
): PlainDate {
  switch (view) {
    case 'day':
      return date;
    case 'week':
      return getWeekStart(date, firstWeekday);
    case 'month':
      return getMonthStart(date);
    case 'year':
      return getYearStart(date);
  }
}

export function listWeekDates(date: PlainDate, firstWeekday: number): PlainDate[] {
  return listDates(getWeekStart(date, firstWeekday), 7);
}

export function listMonthDates(date: PlainDate): PlainDate[] {
  const monthStart = getMonthStart(date);
  return listDates(monthStart, 31).filter((day) => getMonthStart(day) === monthStart);
}

export function listMonthStarts(year: string): PlainDate[] {
  return range(12).map((index) => addMonths(`${year}-01-01`, index));
}

/** Returns the month's weeks, each of seven cells. A cell outside the month is null. */
export function buildMonthGrid(date: PlainDate, firstWeekday: number): (PlainDate | null)[][] {
  const dates = listMonthDates(date);
  const leadingCount = (getWeekday(getMonthStart(date)) - firstWeekday + 7) % 7;
  const cellCount = Math.ceil((leadingCount + dates.length) / 7) * 7;
  const cells = range(cellCount).map((index) => dates[index - leadingCount] ?? null);
  return chunk(cells, 7);
}
