import { useTranslation } from 'react-i18next';

import type { Instant } from '@/lib/time/instant';
import { addDays, isSameYear, type PlainDate } from '@/lib/time/plain-date';
import { toWallClock } from '@/lib/time/zoned-time';

import { useFormatter } from './use-formatter';
import { useToday } from './use-now';

/** Returns a function that writes Today, Tomorrow, Yesterday, or the date, with its year if needed. */
export function useRelativeDate(): (date: PlainDate) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const namesByDate = new Map([
    [today, t('common.today')],
    [addDays(today, 1), t('common.tomorrow')],
    [addDays(today, -1), t('common.yesterday')],
  ]);
  return (date) =>
    namesByDate.get(date) ??
    formatDate(date, isSameYear(date, today) ? 'weekdayMonthDay' : 'medium');
}

/** Returns a function that writes text such as "Tomorrow, 10:30 AM". */
export function useRelativeDateTime(): (instant: Instant) => string {
  const { formatWallTime, timeZone } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  return (instant) => {
    const { date, time } = toWallClock(instant, timeZone);
    return `${formatRelativeDate(date)}, ${formatWallTime(time)}`;
  };
}
