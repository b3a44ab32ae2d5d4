import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '@/lib/ports/device-locale';

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    locale: locale.languageTag,
    region: locale.regionCode,
    currency: locale.currencyCode,
    timeZone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? false,
    firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
  };
}
