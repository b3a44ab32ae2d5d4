import { range } from 'es-toolkit';

import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { workSchedules } from '@/lib/db/schema/schedules';
import type { NewRow } from '@/lib/db/synced-columns';
import { PERSONAL_CALENDARS_SETTING } from '@/lib/personal-calendars/personal-events';
import type { DeviceEvent } from '@/lib/ports/personal-calendars';
import type { Store } from '@/lib/sync/store';
import { addMinutes, type Interval } from '@/lib/time/instant';

import { buildAppointment, insertRow } from './factories';
import type { TestStoreOptions } from './test-store';
import { openTestWorkspace, type TestWorkspace } from './test-workspace';

type NewSchedule = NewRow<typeof workSchedules>;

export const SCHEDULE_ID = buildAppointment().schedule_id;

/** Monday to Friday, from 09:00 to 12:00. */
export function buildSchedule(overrides: Partial<NewSchedule> = {}): NewSchedule {
  return {
    name: 'Studio',
    slot_step_min: 60,
    weekly_hours: range(1, 6).map((weekday) => ({ weekday, start: '09:00', end: '12:00' })),
    ...overrides,
  };
}

/** `start` is `YYYY-MM-DDTHH:MM` in UTC. */
export function buildInterval(start: string, durationMin = 60): Interval {
  const start_at = `${start}:00.000Z`;
  return { start_at, end_at: addMinutes(start_at, durationMin) };
}

/** Opens a workspace with one schedule, whose id is SCHEDULE_ID. */
export async function openCalendarWorkspace(options?: TestStoreOptions): Promise<TestWorkspace> {
  const workspace = await openTestWorkspace(options);
  await insertRow(workspace.store, workSchedules, buildSchedule({ id: SCHEDULE_ID }));
  return workspace;
}

export function insertAppointment(
  store: Store,
  overrides?: Partial<Appointment>,
): Promise<Appointment> {
  return insertRow(store, appointments, buildAppointment(overrides));
}

/** Grants the calendar permission, and chooses a calendar that holds `events`. */
export function enablePersonalEvents(
  workspace: TestWorkspace,
  events: DeviceEvent[],
): Promise<void> {
  const { personalCalendars } = workspace.ports;
  personalCalendars.permission.status = 'granted';
  personalCalendars.eventsByCalendarId.personal = events;
  return workspace.deviceSettings.setValue(PERSONAL_CALENDARS_SETTING, {
    isEnabled: true,
    calendarIds: ['personal'],
  });
}
