import type { Profile } from '@/lib/db/schema/profiles';
import { toPlainSpaces } from '@/lib/text/plain-spaces';
import type { Instant } from '@/lib/time/instant';
import { toSupportedTimeZone } from '@/lib/time/supported-time-zone';

/** Writes {date} and {time} as the server does: in the business's time zone and locale. */
export function formatStartValues(
  startAt: Instant,
  { locale, time_zone }: Pick<Profile, 'locale' | 'time_zone'>,
): { date: string; time: string } {
  const formatStart = (options: Intl.DateTimeFormatOptions): string =>
    new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: toSupportedTimeZone(time_zone),
    }).format(Date.parse(startAt));
  return {
    date: formatStart({ weekday: 'short', month: 'short', day: 'numeric' }),
    time: toPlainSpaces(formatStart({ timeStyle: 'short' })),
  };
}
