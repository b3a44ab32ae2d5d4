import type { UseQueryResult } from '@tanstack/react-query';

import { useFormatter } from '@/hooks/use-formatter';
import {
  type CalendarDay,
  type CalendarRange,
  countAppointmentsByDate,
  listCalendarDays,
} from '@/lib/calendar/calendar-days';
import { listPersonalEvents, type PersonalEvent } from '@/lib/personal-calendars/personal-events';
import { addDays, type PlainDate } from '@/lib/time/plain-date';
import { getDateInterval } from '@/lib/time/zoned-time';

import { useCalendarQuery } from './use-calendar-query';

/** One instance, so that an empty result does not render the calendar again. */
const NO_EVENTS: PersonalEvent[] = [];

export function useCalendarDays(range: CalendarRange): UseQueryResult<CalendarDay[]> {
  return useCalendarQuery(['days', range], ({ store }) => listCalendarDays(store.db, range));
}

export function useAppointmentCounts(
  range: CalendarRange,
): UseQueryResult<Record<PlainDate, number>> {
  return useCalendarQuery(['counts', range], ({ store }) =>
    countAppointmentsByDate(store.db, range),
  );
}

/** A separate query, so that a slow or failing device calendar never hides appointments. */
export function usePersonalEvents({ startDate, dayCount }: CalendarRange): PersonalEvent[] {
  const { timeZone } = useFormatter();
  const interval = getDateInterval(startDate, addDays(startDate, dayCount - 1), timeZone);
  const { data } = useCalendarQuery(['personalEvents', interval], (workspace) =>
    listPersonalEvents(workspace, interval),
  );
  return data?.length ? data : NO_EVENTS;
}
