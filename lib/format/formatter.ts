import { memoize } from 'es-toolkit';

import { formatPhone } from '@/lib/clients/phone';
import { t } from '@/lib/i18n';
import { getMinorUnitDigits, toMajorUnits } from '@/lib/money/currency';
import type { Instant, Interval } from '@/lib/time/instant';
import type { PlainDate } from '@/lib/time/plain-date';
import { toMinuteOfDay, type WallTime } from '@/lib/time/wall-time';
import { toWallClock } from '@/lib/time/zoned-time';

const DATE_STYLES = {
  weekdayNarrow: { weekday: 'narrow' },
  weekday: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  medium: { month: 'short', day: 'numeric', year: 'numeric' },
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** The device decides the notation; the business's profile decides `timeZone` and `region`. */
export interface FormatSettings {
  locale: string;
  uses24HourClock: boolean;
  firstWeekday: number;
  timeZone: string;
  region: string;
}

export interface Formatter extends FormatSettings {
  formatDate(date: PlainDate, style?: DateStyle): string;
  formatWallTime(time: WallTime): string;
  formatTime(instant: Instant): string;
  formatTimeRange(interval: Interval): string;
  formatDateTime(instant: Instant, style?: DateStyle): string;
  formatDuration(durationMin: number): string;
  formatMoney(amountMinor: number, currency: string): string;
  formatPhone(phone: string): string;
}

export function createFormatter(settings: FormatSettings): Formatter {
  const { locale, timeZone, uses24HourClock } = settings;
  // Wall clock values are formatted as UTC, so the device's zone cannot shift them.
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  const getMoneyFormat = memoize((currency: string) => {
    const digits = getMinorUnitDigits(currency);
    return new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  });

  const formatDate = (date: PlainDate, style: DateStyle = 'medium'): string =>
    getDateFormat(style).format(Date.parse(date));
  // The no-break space keeps AM or PM on the line of its time.
  const formatWallTime = (time: WallTime): string =>
    timeFormat.format(Date.UTC(2000, 0, 1, 0, toMinuteOfDay(time))).replaceAll(' ', '\u00a0');
  const formatTime = (instant: Instant): string =>
    formatWallTime(toWallClock(instant, timeZone).time);

  return {
    ...settings,
    formatDate,
    formatWallTime,
    formatTime,
    formatTimeRange({ start_at, end_at }) {
      const [start, end] = [formatTime(start_at), formatTime(end_at)];
      const dayPeriod = /\s\D+$/.exec(end)?.[0];
      const shortStart =
        dayPeriod && start.endsWith(dayPeriod) ? start.replace(dayPeriod, '') : start;
      return `${shortStart} – ${end}`;
    },
    formatDateTime(instant, style) {
      const { date, time } = toWallClock(instant, timeZone);
      return `${formatDate(date, style)}, ${formatWallTime(time)}`;
    },
    formatDuration(durationMin) {
      const [hours, minutes] = [Math.floor(durationMin / 60), durationMin % 60];
      if (hours < 2) return t('common.duration.minutes', { minutes: durationMin });
      if (minutes === 0) return t('common.duration.hours', { hours });
      return t('common.duration.hoursAndMinutes', { hours, minutes });
    },
    formatMoney(amountMinor, currency) {
      // A double holds 15 significant digits, so this conversion displays every digit unchanged.
      const amount = toMajorUnits(Math.abs(amountMinor), currency).toNumber();
      return `${amountMinor < 0 ? '−' : ''}${getMoneyFormat(currency).format(amount)}`;
    },
    formatPhone: (phone) => formatPhone(phone, settings.region),
  };
}
