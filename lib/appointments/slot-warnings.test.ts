import overlapCases from '@/cases/overlap.json';
import {
  buildInterval,
  enablePersonalEvents,
  insertAppointment,
  openCalendarWorkspace,
  SCHEDULE_ID,
} from '@/dev/testing/calendar-workspace';
import { insertRow, updateRow } from '@/dev/testing/factories';
import { clients } from '@/lib/db/schema/clients';
import { scheduleOverrides, workSchedules } from '@/lib/db/schema/schedules';

import { findConflict } from './conflicts';
import { checkSlots, listSlotWarnings } from './slot-warnings';

function buildSlot(start: string, durationMin?: number) {
  return { ...buildInterval(start, durationMin), schedule_id: SCHEDULE_ID };
}

test.each(overlapCases.cases)('$name: $expected', async (overlapCase) => {
  const workspace = await openCalendarWorkspace();
  const client = await insertRow(workspace.store, clients, { name: 'Ana' });
  await insertAppointment(workspace.store, {
    client_id: client.id,
    start_at: overlapCase.existing[0],
    end_at: overlapCase.existing[1],
    status: overlapCase.status,
    schedule_id: overlapCase.is_same_schedule ? SCHEDULE_ID : 'home',
  });
  const slot = {
    schedule_id: SCHEDULE_ID,
    start_at: overlapCase.new[0],
    end_at: overlapCase.new[1],
  };

  const conflict = await findConflict(workspace.store.db, slot);
  const warnings = await listSlotWarnings(workspace, slot);

  expect(conflict !== undefined).toBe(overlapCase.expected === 'conflict');
  expect(warnings.includes('Overlaps Ana in another schedule')).toBe(
    overlapCase.expected === 'warning',
  );
});

test.each([
  ['UTC', '2027-02-01T11:00', []],
  ['UTC', '2027-02-01T11:15', ['Outside working hours']],
  ['Asia/Kolkata', '2027-02-01T03:30', []],
  ['Asia/Kolkata', '2027-02-01T03:00', ['Outside working hours']],
  ['Pacific/Auckland', '2027-01-31T20:00', []],
])('in %s, an hour from %s UTC has the warnings %j', async (time_zone, start, expected) => {
  const workspace = await openCalendarWorkspace({ profile: { time_zone } });

  expect(await listSlotWarnings(workspace, buildSlot(start))).toEqual(expected);
});

test('working hours continue across midnight into the next day', async () => {
  const workspace = await openCalendarWorkspace();
  const weekly_hours = [
    { weekday: 1, start: '20:00', end: '24:00' },
    { weekday: 2, start: '00:00', end: '02:00' },
  ];
  await updateRow(workspace.store, workSchedules, SCHEDULE_ID, { weekly_hours });

  expect(await listSlotWarnings(workspace, buildSlot('2027-02-01T23:30'))).toEqual([]);
});

test('names an overlapping personal event', async () => {
  const workspace = await openCalendarWorkspace();
  await enablePersonalEvents(workspace, [
    { title: 'Gym', isBusy: true, isAllDay: false, ...buildInterval('2027-02-01T09:30') },
  ]);

  expect(await listSlotWarnings(workspace, buildSlot('2027-02-01T10:00'))).toEqual([
    'Overlaps your event “Gym”',
  ]);
});

test('reports a conflict and time off only for the slots that have them', async () => {
  const workspace = await openCalendarWorkspace();
  const { id } = await insertAppointment(workspace.store, buildInterval('2027-02-08T10:30'));
  await insertRow(workspace.store, scheduleOverrides, {
    schedule_id: SCHEDULE_ID,
    start_date: '2027-02-15',
    end_date: '2027-02-19',
    working_intervals: [],
  });
  const slots = ['2027-02-01', '2027-02-08', '2027-02-15'].map((date) =>
    buildSlot(`${date}T10:00`),
  );

  expect(await checkSlots(workspace, slots)).toMatchObject([
    { conflict: undefined, isTimeOff: false, warnings: [] },
    { conflict: { id }, isTimeOff: false, warnings: [] },
    { conflict: undefined, isTimeOff: true, warnings: ['During your time off'] },
  ]);
});
