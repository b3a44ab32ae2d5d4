import type {
  DeviceEvent,
  PersonalCalendar,
  PersonalCalendars,
} from '@/lib/ports/personal-calendars';

import { FakePermission } from './fake-permission';

export class FakePersonalCalendars implements PersonalCalendars {
  readonly permission = new FakePermission();
  calendars: PersonalCalendar[] = [
    { id: 'personal', title: 'Personal', accountName: 'maya@juniper.example' },
    { id: 'family', title: 'Family', accountName: 'maya@juniper.example' },
  ];
  eventsByCalendarId: Record<string, DeviceEvent[]> = {};

  async listCalendars(): Promise<PersonalCalendar[]> {
    return this.calendars;
  }

  async listEvents(calendarIds: string[]): Promise<DeviceEvent[]> {
    return calendarIds.flatMap((id) => this.eventsByCalendarId[id] ?? []);
  }
}
