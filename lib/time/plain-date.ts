import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit';

/** `YYYY-MM-DD`, without a time zone. Plain dates compare and sort as strings. */
export type PlainDate = string;

function toPlainDate(date: Date): PlainDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addDays(date: PlainDate, dayCount: number): PlainDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonths(date: PlainDate, monthCount: number): PlainDate {
  return toPlainDate(addMonthsToDate(parseISO(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: PlainDate, endDate: PlainDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Counts calendar months, whatever the days. Negative when `endDate` is in an earlier month. */
export function countMonthsBetween(startDate: PlainDate, endDate: PlainDate): number {
  return differenceInCalendarMonths(parseISO(endDate), parseISO(startDate));
}

/** 0 is Sunday. */
export function getWeekday(date: PlainDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: PlainDate, firstWeekday: number): PlainDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getMonthStart(date: PlainDate): PlainDate {
  return `${date.slice(0, 7)}-01`;
}

export function getDayOfMonth(date: PlainDate): number {
  return Number(date.slice(8));
}

/** Returns `YYYY`. */
export function getYear(date: PlainDate): string {
  return date.slice(0, 4);
}

export function getYearStart(date: PlainDate): PlainDate {
  return `${getYear(date)}-01-01`;
}

export function isSameYear(first: PlainDate, second: PlainDate): boolean {
  return getYear(first) === getYear(second);
}

export function listDates(startDate: PlainDate, dayCount: number): PlainDate[] {
  return range(dayCount).map((offset) => addDays(startDate, offset));
}
