import { lightFormat } from 'date-fns/lightFormat';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { normalizeDigits } from '@/lib/money/decimal-text';
import type { DeviceEvent, PersonalCalendars } from '@/lib/ports/personal-calendars';
import type { PlainDate } from '@/lib/time/plain-date';

/** Android bounds an all-day event by midnights in UTC, and iOS by those of the device's zone. */
function toAllDayDate(timeMs: number): PlainDate {
  if (Platform.OS === 'android') return new Date(timeMs).toISOString().slice(0, 10);
  return lightFormat(timeMs, 'yyyy-MM-dd');
}

/** On Android, expo-calendar writes ISO 8601 with the digits of the device's language. */
function parseEventDate(value: string | Date): Date {
  return new Date(typeof value === 'string' ? normalizeDigits(value) : value);
}

function toDeviceEvent(event: Calendar.ExpoCalendarEvent): DeviceEvent {
  const { BUSY, FREE, UNAVAILABLE } = Calendar.Availability;
  const { title, availability } = event;
  const [start, end] = [parseEventDate(event.startDate), parseEventDate(event.endDate)];
  if (!event.allDay) {
    const interval = { start_at: start.toISOString(), end_at: end.toISOString() };
    return { title, isBusy: availability !== FREE, isAllDay: false, ...interval };
  }
  return {
    title,
    // Birthday and holiday calendars report no availability, and must not block a whole day.
    isBusy: availability === BUSY || availability === UNAVAILABLE,
    isAllDay: true,
    startDate: toAllDayDate(start.getTime()),
    endDate: toAllDayDate(Math.max(start.getTime(), end.getTime() - 1)),
  };
}

export const personalCalendars: PersonalCalendars = {
  permission: {
    getStatus: async () => (await Calendar.getCalendarPermissions()).status,
    request: async () => (await Calendar.requestCalendarPermissions()).status,
  },
  async listCalendars() {
    const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
    // Android returns no events for a calendar that is hidden in the system's calendar app.
    return calendars
      .filter((calendar) => calendar.isVisible !== false)
      .map(({ id, title, source }) => ({ id, title, accountName: source.name }));
  },
  async listEvents(calendarIds, { start_at, end_at }) {
    const events = await Calendar.listEvents(calendarIds, new Date(start_at), new Date(end_at));
    return events
      .filter(({ status }) => status !== Calendar.EventStatus.CANCELED)
      .map(toDeviceEvent);
  },
};
