import type { Formatter } from '@/lib/format/formatter';
import { t } from '@/lib/i18n';
import {
  addDays,
  addMonths,
  getMonthStart,
  getWeekStart,
  isSameYear,
  type PlainDate,
} from '@/lib/time/plain-date';

/** Both dates are inclusive. */
export interface Period {
  startDate: PlainDate;
  endDate: PlainDate;
}

/** Every date that the server accepts. */
export const ALL_TIME: Period = { startDate: '1900-01-01', endDate: '2999-12-31' };

export const PERIOD_PRESETS = [
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'thisYear',
  'lastYear',
  'allTime',
] as const;

/** A preset, which follows today's date, or fixed dates. */
export type PeriodChoice = (typeof PERIOD_PRESETS)[number] | Period;

function buildMonthsPeriod(startDate: PlainDate, monthCount: number): Period {
  return { startDate, endDate: addDays(addMonths(startDate, monthCount), -1) };
}

export function resolvePeriod(
  choice: PeriodChoice,
  today: PlainDate,
  firstWeekday: number,
): Period {
  const weekStart = getWeekStart(today, firstWeekday);
  const monthStart = getMonthStart(today);
  const monthIndex = Number(today.slice(5, 7)) - 1;
  const yearStart = addMonths(monthStart, -monthIndex);
  switch (choice) {
    case 'thisWeek':
      return { startDate: weekStart, endDate: addDays(weekStart, 6) };
    case 'thisMonth':
      return buildMonthsPeriod(monthStart, 1);
    case 'lastMonth':
      return buildMonthsPeriod(addMonths(monthStart, -1), 1);
    case 'thisQuarter':
      return buildMonthsPeriod(addMonths(monthStart, -(monthIndex % 3)), 3);
    case 'thisYear':
      return buildMonthsPeriod(yearStart, 12);
    case 'lastYear':
      return buildMonthsPeriod(addMonths(yearStart, -12), 12);
    case 'allTime':
      return ALL_TIME;
    default:
      return choice;
  }
}

export function formatPeriod({ startDate, endDate }: Period, { formatDate }: Formatter): string {
  if (startDate === ALL_TIME.startDate) return t('finance.periods.allTime');
  if (startDate === endDate) return formatDate(startDate);
  const startStyle = isSameYear(startDate, endDate) ? 'monthDay' : 'medium';
  return `${formatDate(startDate, startStyle)} – ${formatDate(endDate)}`;
}
