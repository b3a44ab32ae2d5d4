import { ALL_TIME, type Period } from '@/lib/finance/period';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getMonthStart,
  type PlainDate,
} from '@/lib/time/plain-date';

export interface ComparedPeriods {
  current: Period;
  /** Null when the business has no records that early. */
  previous: Period | null;
}

/** Moves `date` back by the length of `period`: in months when it consists of whole months. */
function subtractPeriod(date: PlainDate, { startDate, endDate }: Period): PlainDate {
  const nextStartDate = addDays(endDate, 1);
  const isWholeMonths = [startDate, nextStartDate].every((bound) => bound === getMonthStart(bound));
  return isWholeMonths
    ? addMonths(date, -countMonthsBetween(startDate, nextStartDate))
    : addDays(date, -countDaysBetween(startDate, nextStartDate));
}

/** A period that contains `today` ends there, and is compared with the same part of the previous one. */
export function getComparedPeriods(
  period: Period,
  today: PlainDate,
  firstRecordDate: PlainDate,
): ComparedPeriods {
  if (period.startDate === ALL_TIME.startDate) {
    const startDate = firstRecordDate < today ? firstRecordDate : today;
    return { current: { startDate, endDate: today }, previous: null };
  }
  const isPartial = period.startDate <= today && today < period.endDate;
  const previous = {
    startDate: subtractPeriod(period.startDate, period),
    endDate: isPartial ? subtractPeriod(today, period) : addDays(period.startDate, -1),
  };
  return {
    current: isPartial ? { ...period, endDate: today } : period,
    previous: previous.endDate < firstRecordDate ? null : previous,
  };
}
