import { groupBy, sumBy } from 'es-toolkit';

import { ALL_TIME, type Period } from '@/lib/finance/period';
import type { Formatter } from '@/lib/format/formatter';
import {
  addDays,
  addMonths,
  getDayOfMonth,
  getMonthStart,
  getYear,
  getYearStart,
  type PlainDate,
} from '@/lib/time/plain-date';

const MAX_DAILY_BUCKET_COUNT = 45;
const MAX_MONTHLY_BUCKET_COUNT = 24;

/** One position on a bar chart's horizontal axis. */
export interface BarGroup {
  axisLabel: string;
  label: string;
  /** One amount for each series. */
  amountsMinor: number[];
}

interface BucketOptions {
  period: Period;
  today: PlainDate;
  formatter: Formatter;
}

interface BucketUnit {
  getStart(date: PlainDate): PlainDate;
  getNextStart(start: PlainDate): PlainDate;
  formatLabel(start: PlainDate, formatter: Formatter): string;
  formatAxisLabel(start: PlainDate, formatter: Formatter, index: number): string;
}

const DAY: BucketUnit = {
  getStart: (date) => date,
  getNextStart: (start) => addDays(start, 1),
  formatLabel: (start, { formatDate }) => formatDate(start, 'monthDay'),
  formatAxisLabel: (start, { formatDate }, index) =>
    index === 0 ? formatDate(start, 'monthDay') : String(getDayOfMonth(start)),
};

const MONTH: BucketUnit = {
  getStart: getMonthStart,
  getNextStart: (start) => addMonths(start, 1),
  formatLabel: (start, { formatDate }) => formatDate(start, 'monthYear'),
  formatAxisLabel: (start, { formatDate }) => formatDate(start, 'month'),
};

const YEAR: BucketUnit = {
  getStart: getYearStart,
  getNextStart: (start) => addMonths(start, 12),
  formatLabel: getYear,
  formatAxisLabel: getYear,
};

function chooseUnit({ startDate, endDate }: Period): BucketUnit {
  if (endDate < addDays(startDate, MAX_DAILY_BUCKET_COUNT)) return DAY;
  return endDate < addMonths(startDate, MAX_MONTHLY_BUCKET_COUNT) ? MONTH : YEAR;
}

/** Omits the empty future, and for all time also the empty past. */
function trimPeriod(period: Period, dates: PlainDate[], today: PlainDate): Period {
  const sortedDates = [...dates, today].sort();
  const [firstDate = today, lastDate = today] = [sortedDates.at(0), sortedDates.at(-1)];
  return {
    startDate: period.startDate === ALL_TIME.startDate ? firstDate : period.startDate,
    endDate: lastDate < period.endDate ? lastDate : period.endDate,
  };
}

/** Sums `days` by day, month or year, whichever fits `period` on a phone's width. */
export function buildTimeBuckets<Key extends string>(
  days: ({ date: PlainDate } & Record<NoInfer<Key>, number>)[],
  amountKeys: Key[],
  { period, today, formatter }: BucketOptions,
): BarGroup[] {
  const dates = days.map((day) => day.date);
  const { startDate, endDate } = trimPeriod(period, dates, today);
  const unit = chooseUnit({ startDate, endDate });
  const daysByStart = groupBy(days, (day) => unit.getStart(day.date));
  const groups: BarGroup[] = [];
  for (let start = unit.getStart(startDate); start <= endDate; start = unit.getNextStart(start)) {
    groups.push({
      axisLabel: unit.formatAxisLabel(start, formatter, groups.length),
      label: unit.formatLabel(start, formatter),
      amountsMinor: amountKeys.map((key) => sumBy(daysByStart[start] ?? [], (day) => day[key])),
    });
  }
  return groups;
}
