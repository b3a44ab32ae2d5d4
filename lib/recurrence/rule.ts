import { range } from 'es-toolkit';

import {
  addDays,
  addMonths,
  getWeekday,
  getWeekStart,
  listDates,
  type PlainDate,
} from '@/lib/time/plain-date';

export const MAX_OCCURRENCE_COUNT = 104;

interface WeeklyPattern {
  frequency: 'weekly';
  weekInterval: number;
  /** 0 is Sunday. */
  weekdays: number[];
}

type RecurrencePattern = WeeklyPattern | { frequency: 'monthly' };
type RecurrenceEnd = { endKind: 'count'; count: number } | { endKind: 'date'; endDate: PlainDate };
export type RecurrenceRule = RecurrencePattern & RecurrenceEnd;

export interface RecurrenceStart {
  startDate: PlainDate;
  /** Decides which dates share the week of `startDate`. */
  firstWeekday: number;
}

export interface SeriesPlan {
  frequency: RecurrenceRule['frequency'];
  /** The dates to book, without the skipped ones. */
  dates: PlainDate[];
}

/** Lists the dates of one cycle, which is a month or `weekInterval` weeks. */
function listCycleDates(
  pattern: RecurrencePattern,
  { startDate, firstWeekday }: RecurrenceStart,
  cycleIndex: number,
): PlainDate[] {
  if (pattern.frequency === 'monthly') return [addMonths(startDate, cycleIndex)];
  const dayOffset = 7 * pattern.weekInterval * cycleIndex;
  const weekStart = addDays(getWeekStart(startDate, firstWeekday), dayOffset);
  return listDates(weekStart, 7).filter(
    (date) => date >= startDate && pattern.weekdays.includes(getWeekday(date)),
  );
}

/** Returns null when `rule` has more than MAX_OCCURRENCE_COUNT dates. */
export function listOccurrenceDates(
  rule: RecurrenceRule,
  start: RecurrenceStart,
): PlainDate[] | null {
  const dates: PlainDate[] = [];
  // The first cycle can be empty, and one further date shows whether the limit is exceeded.
  for (const cycleIndex of range(MAX_OCCURRENCE_COUNT + 2)) {
    for (const date of listCycleDates(rule, start, cycleIndex)) {
      const hasEnded = rule.endKind === 'count' ? dates.length === rule.count : date > rule.endDate;
      if (hasEnded) return dates;
      if (dates.length === MAX_OCCURRENCE_COUNT) return null;
      dates.push(date);
    }
  }
  return dates;
}
