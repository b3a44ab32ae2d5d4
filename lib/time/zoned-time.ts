import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

import type { Instant, Interval } from './instant';
import type { PlainDate } from './plain-date';
import { toSupportedTimeZone } from './supported-time-zone';
import { toMinuteOfDay, type WallTime } from './wall-time';

export interface WallClock {
  date: PlainDate;
  time: WallTime;
}

const getNumericFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: toSupportedTimeZone(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    }),
);

/**
 * Uses only `format` with a `timeZone`, which Hermes implements on both platforms. @date-fns/tz
 * needs a DateTimeFormat polyfill there, which would replace the device's locale data.
 */
function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const fields = getNumericFormat(timeZone).format(timeMs).split(/\D+/).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  // With hour12 off, some engines write midnight as hour 24.
  const wallTimeMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallTimeMs - Math.floor(timeMs / millisecondsInMinute) * millisecondsInMinute;
}

/** Returns a cached offset lookup. Pass it only UTC midnights, so that it keeps one entry a day. */
const getMidnightOffsetLookup = memoize((timeZone: string) =>
  memoize((midnightMs: number) => getUtcOffsetMs(midnightMs, timeZone)),
);

/** An Intl call is slow, and is needed for each time only on a day when the offset changes. */
function getCachedUtcOffsetMs(timeMs: number, timeZone: string): number {
  const getMidnightOffsetMs = getMidnightOffsetLookup(timeZone);
  const midnightMs = Math.floor(timeMs / millisecondsInDay) * millisecondsInDay;
  const offsetMs = getMidnightOffsetMs(midnightMs);
  const isOffsetConstant = offsetMs === getMidnightOffsetMs(midnightMs + millisecondsInDay);
  return isOffsetConstant ? offsetMs : getUtcOffsetMs(timeMs, timeZone);
}

export function toWallClock(instant: Instant, timeZone: string): WallClock {
  const timeMs = Date.parse(instant);
  const wallText = new Date(timeMs + getCachedUtcOffsetMs(timeMs, timeZone)).toISOString();
  return { date: wallText.slice(0, 10), time: wallText.slice(11, 16) };
}

/** A wall time in a DST gap moves forward by the gap; a repeated one is its first occurrence. */
export function toInstant(date: PlainDate, time: WallTime, timeZone: string): Instant {
  const midnightMs = Date.parse(date);
  const wallTimeMs = midnightMs + toMinuteOfDay(time) * millisecondsInMinute;
  const getMidnightOffsetMs = getMidnightOffsetLookup(timeZone);
  const earlierOffsetMs = getMidnightOffsetMs(midnightMs - millisecondsInDay);
  const laterOffsetMs = getMidnightOffsetMs(midnightMs + 2 * millisecondsInDay);
  if (earlierOffsetMs === laterOffsetMs) return new Date(wallTimeMs - laterOffsetMs).toISOString();

  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(wallTimeMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(wallTimeMs - (validOffsetMs ?? earlierOffsetMs)).toISOString();
}

/** Returns the interval from the start of `startDate` to the end of `endDate`. */
export function getDateInterval(
  startDate: PlainDate,
  endDate: PlainDate,
  timeZone: string,
): Interval {
  return {
    start_at: toInstant(startDate, '00:00', timeZone),
    end_at: toInstant(endDate, '24:00', timeZone),
  };
}
