import { intersection, sortBy } from 'es-toolkit';

import { t } from '@/lib/i18n';
import type { DeviceEvent } from '@/lib/ports/personal-calendars';
import { getProfile } from '@/lib/profile/profile';
import type { DeviceSetting } from '@/lib/settings/device-settings';
import { addMinutes, type Interval } from '@/lib/time/instant';
import { hasOverlap } from '@/lib/time/intervals';
import { getDateInterval } from '@/lib/time/zoned-time';
import type { Workspace } from '@/lib/workspace/types';

/** The device stores an all-day event in a zone that is at most this far from the business's. */
const MAX_ZONE_DIFFERENCE_MIN = 26 * 60;

export interface PersonalCalendarSelection {
  isEnabled: boolean;
  calendarIds: string[];
}

export const PERSONAL_CALENDARS_SETTING: DeviceSetting<PersonalCalendarSelection> = {
  key: 'personalCalendars',
  defaultValue: { isEnabled: false, calendarIds: [] },
};

/** An all-day event runs between midnights of the business's time zone. */
export interface PersonalEvent extends Interval {
  /** Unique within one result of `listPersonalEvents`. */
  id: string;
  title: string;
  isAllDay: boolean;
  /** False for an event that its calendar shows as free. */
  isBusy: boolean;
}

function toPersonalEvent(event: DeviceEvent, index: number, timeZone: string): PersonalEvent {
  const { start_at, end_at } = event.isAllDay
    ? getDateInterval(event.startDate, event.endDate, timeZone)
    : event;
  return {
    id: `personal-${index}`,
    title: event.title || t('personalCalendars.untitledEvent'),
    isAllDay: event.isAllDay,
    isBusy: event.isBusy,
    start_at,
    end_at,
  };
}

/** Lists the chosen calendars' events that intersect `interval`. Without permission, lists none. */
export async function listPersonalEvents(
  { deviceSettings, ports, store }: Pick<Workspace, 'deviceSettings' | 'ports' | 'store'>,
  interval: Interval,
): Promise<PersonalEvent[]> {
  const { personalCalendars } = ports;
  const selection = deviceSettings.getValue(PERSONAL_CALENDARS_SETTING);
  if (!selection.isEnabled) return [];
  if ((await personalCalendars.permission.getStatus()) !== 'granted') return [];

  const existingIds = (await personalCalendars.listCalendars()).map((calendar) => calendar.id);
  const calendarIds = intersection(selection.calendarIds, existingIds);
  if (calendarIds.length === 0) return [];

  const { time_zone } = await getProfile(store.db);
  const deviceEvents = await personalCalendars.listEvents(calendarIds, {
    start_at: addMinutes(interval.start_at, -MAX_ZONE_DIFFERENCE_MIN),
    end_at: addMinutes(interval.end_at, MAX_ZONE_DIFFERENCE_MIN),
  });
  const events = deviceEvents
    .map((event, index) => toPersonalEvent(event, index, time_zone))
    .filter((event) => hasOverlap(event, interval));
  return sortBy(events, ['start_at']);
}
