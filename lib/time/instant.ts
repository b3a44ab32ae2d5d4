import { millisecondsInMinute } from 'date-fns/constants';

/** ISO 8601 in UTC with milliseconds. Instants compare and sort as strings. */
export type Instant = string;

/** The half-open interval [start_at, end_at). */
export interface Interval {
  start_at: Instant;
  end_at: Instant;
}

export function getCurrentInstant(): Instant {
  return new Date().toISOString();
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return new Date(Date.parse(instant) + minutes * millisecondsInMinute).toISOString();
}

export function getDurationMin({ start_at, end_at }: Interval): number {
  return (Date.parse(end_at) - Date.parse(start_at)) / millisecondsInMinute;
}
