import { minutesInDay } from 'date-fns/constants';
import { clamp } from 'es-toolkit';

import { addMinutes, getDurationMin, type Instant, type Interval } from '@/lib/time/instant';
import type { PlainDate } from '@/lib/time/plain-date';
import { fromMinuteOfDay, toMinuteOfDay, type WallTime } from '@/lib/time/wall-time';
import { toInstant, toWallClock } from '@/lib/time/zoned-time';

type Day = Interval & { date: PlainDate };

/** Maps one day's instants to offsets, in minutes from the top of a timeline. */
export interface TimeAxis {
  lengthMin: number;
  /** An instant outside the day maps to the nearer end. */
  toOffset(instant: Instant): number;
  toInstant(offsetMin: number): Instant;
  toWallTime(offsetMin: number): WallTime;
}

/** Shows every elapsed hour, so a DST day has 23 or 25. */
export function createElapsedAxis(day: Day, timeZone: string): TimeAxis {
  const lengthMin = getDurationMin(day);
  return {
    lengthMin,
    toOffset: (instant) =>
      clamp(getDurationMin({ start_at: day.start_at, end_at: instant }), 0, lengthMin),
    toInstant: (offsetMin) => addMinutes(day.start_at, offsetMin),
    toWallTime: (offsetMin) =>
      lengthMin === minutesInDay
        ? fromMinuteOfDay(offsetMin)
        : toWallClock(addMinutes(day.start_at, offsetMin), timeZone).time,
  };
}

/** Always has 24 hours, so that a DST day can share its hour labels with other days. */
export function createWallClockAxis(day: Day, timeZone: string): TimeAxis {
  if (getDurationMin(day) === minutesInDay) return createElapsedAxis(day, timeZone);
  return {
    lengthMin: minutesInDay,
    toOffset(instant) {
      if (instant < day.start_at) return 0;
      if (instant >= day.end_at) return minutesInDay;
      return toMinuteOfDay(toWallClock(instant, timeZone).time);
    },
    toInstant: (offsetMin) => toInstant(day.date, fromMinuteOfDay(offsetMin), timeZone),
    toWallTime: fromMinuteOfDay,
  };
}
