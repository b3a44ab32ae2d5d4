import type { Interval } from '@/lib/time/instant';
import type { PlainDate } from '@/lib/time/plain-date';

import type { Permission } from './permission';

export interface PersonalCalendar {
  id: string;
  title: string;
  accountName: string;
}

interface TimedPeriod extends Interval {
  isAllDay: false;
}

interface AllDayPeriod {
  isAllDay: true;
  startDate: PlainDate;
  /** Inclusive. */
  endDate: PlainDate;
}

export type DeviceEvent = { title: string; isBusy: boolean } & (TimedPeriod | AllDayPeriod);

/** Read access to the calendars on the device. */
export interface PersonalCalendars {
  permission: Permission;
  listCalendars(): Promise<PersonalCalendar[]>;
  /** Returns one event per occurrence. `calendarIds` must not be empty. */
  listEvents(calendarIds: string[], interval: Interval): Promise<DeviceEvent[]>;
}
