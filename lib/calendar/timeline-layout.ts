import { range } from 'es-toolkit';

import type { AppointmentSummary } from '@/lib/appointments/queries';
import type { PersonalEvent } from '@/lib/personal-calendars/personal-events';
import type { Instant, Interval } from '@/lib/time/instant';
import { containsInterval, hasOverlap } from '@/lib/time/intervals';

import { assignLanes, type Lane, type Span } from './assign-lanes';
import type { CalendarDay } from './calendar-days';
import { listGridOffsets, type SlotGrid } from './slot-grid';
import { createElapsedAxis, createWallClockAxis, type TimeAxis } from './time-axis';

/** The shortest span that fits a line of text. */
const MIN_BLOCK_LENGTH_MIN = 15;
/** The shortest span that can be tapped accurately. */
const MIN_CELL_LENGTH_MIN = 30;
const DEFAULT_STEP_MIN = 15;

export type AppointmentBlock = Span & Lane & { appointment: AppointmentSummary };
export type EventBlock = Span & Lane & { event: PersonalEvent };

export interface TimelineColumn {
  day: CalendarDay;
  axis: TimeAxis;
  blocks: (AppointmentBlock | EventBlock)[];
  /** Includes timed events that cover the whole day. */
  allDayEvents: PersonalEvent[];
}

function toBlockSpan(interval: Interval, axis: TimeAxis): Span {
  const startMin = axis.toOffset(interval.start_at);
  const endMin = Math.max(axis.toOffset(interval.end_at), startMin + MIN_BLOCK_LENGTH_MIN);
  return { startMin, endMin };
}

export function buildTimelineColumns(
  days: CalendarDay[],
  events: PersonalEvent[],
  timeZone: string,
): TimelineColumn[] {
  const createAxis = days.length === 1 ? createElapsedAxis : createWallClockAxis;
  return days.map((day) => {
    const axis = createAxis(day, timeZone);
    const appointmentSpans = day.appointments
      .filter(({ status }) => status !== 'cancelled')
      .map((appointment) => ({ ...toBlockSpan(appointment, axis), appointment }));
    const eventSpans = events
      .filter((event) => hasOverlap(event, day) && !containsInterval(event, day))
      .map((event) => ({ ...toBlockSpan(event, axis), event }));
    return {
      day,
      axis,
      blocks: assignLanes([...appointmentSpans, ...eventSpans]),
      allDayEvents: events.filter((event) => containsInterval(event, day)),
    };
  });
}

export function getSlotGrid({ day, axis }: TimelineColumn, scheduleId: string): SlotGrid {
  const hours = day.scheduleHours.find(({ schedule }) => schedule.id === scheduleId);
  return {
    intervalStarts: hours?.intervals.map(({ start_at }) => axis.toOffset(start_at)) ?? [],
    stepMin: hours?.schedule.slot_step_min ?? DEFAULT_STEP_MIN,
    lengthMin: axis.lengthMin,
  };
}

/** Divides the column into tappable cells, each a multiple of the shortest slot step. */
export function listCells({ day, axis }: TimelineColumn): Span[] {
  const steps = day.scheduleHours.map(({ schedule }) => schedule.slot_step_min);
  const stepMin = steps.length > 0 ? Math.min(...steps) : DEFAULT_STEP_MIN;
  const offsets = listGridOffsets({
    intervalStarts: day.workingIntervals.map(({ start_at }) => axis.toOffset(start_at)),
    stepMin: Math.ceil(MIN_CELL_LENGTH_MIN / stepMin) * stepMin,
    lengthMin: axis.lengthMin,
  });
  return offsets.map((startMin, index) => ({
    startMin,
    endMin: offsets[index + 1] ?? axis.lengthMin,
  }));
}

/**
 * Returns what a tap on `cell` proposes: a start after any appointment that ends inside the cell,
 * and the schedule that works at that time.
 */
export function proposeBooking(
  { day, axis }: TimelineColumn,
  cell: Span,
): { startAt: Instant; scheduleId?: string } {
  const [cellStart, cellEnd] = [axis.toInstant(cell.startMin), axis.toInstant(cell.endMin)];
  const previous = day.appointments.find(
    ({ status, start_at, end_at }) =>
      status !== 'cancelled' && start_at <= cellStart && cellStart < end_at && end_at < cellEnd,
  );
  const startAt = previous?.end_at ?? cellStart;
  const workingHours = day.scheduleHours.find(({ intervals }) =>
    intervals.some(({ start_at, end_at }) => start_at <= startAt && startAt < end_at),
  );
  return { startAt, scheduleId: (workingHours ?? day.scheduleHours[0])?.schedule.id };
}

/** Steps by half hours, because a DST shift can be 30 minutes. */
export function listHourOffsets(axis: TimeAxis): number[] {
  return range(0, axis.lengthMin, 30).filter((offset) => axis.toWallTime(offset).endsWith(':00'));
}

export function findCurrentColumn(
  columns: TimelineColumn[],
  now: Instant,
): TimelineColumn | undefined {
  return columns.find(({ day }) => day.start_at <= now && now < day.end_at);
}

/** Returns the offset that a timeline opens at: `leadMin` before now, or else before work starts. */
export function getInitialOffset(columns: TimelineColumn[], now: Instant, leadMin: number): number {
  const currentColumn = findCurrentColumn(columns, now);
  if (currentColumn) return Math.max(0, currentColumn.axis.toOffset(now) - leadMin);
  const starts = columns.flatMap(({ day, axis }) =>
    [...day.workingIntervals, ...day.appointments].map(({ start_at }) => axis.toOffset(start_at)),
  );
  return Math.max(0, (starts.length > 0 ? Math.min(...starts) : 9 * 60) - 20);
}
