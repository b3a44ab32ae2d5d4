import {
  buildInterval,
  buildSchedule,
  insertAppointment,
  openCalendarWorkspace,
  SCHEDULE_ID,
} from '@/dev/testing/calendar-workspace';
import { insertRow } from '@/dev/testing/factories';
import { scheduleOverrides, workSchedules } from '@/lib/db/schema/schedules';

import { countOpenAppointments, overrideSchema, saveOverride } from './overrides';
import { listOverrides } from './queries';
import { findOverride } from './working-hours';

const TIME_OFF = {
  schedule_id: SCHEDULE_ID,
  start_date: '2027-02-01',
  end_date: '2027-02-05',
  working_intervals: [],
};

test('rejects an end date before the start date', () => {
  const { error } = overrideSchema.safeParse({ ...TIME_OFF, end_date: '2027-01-31' });

  expect(error?.issues[0]?.path).toEqual(['end_date']);
});

test('time off without a schedule applies to every active schedule', async () => {
  const { store } = await openCalendarWorkspace();
  const home = await insertRow(store, workSchedules, buildSchedule());
  await insertRow(store, workSchedules, buildSchedule({ archived: true }));

  await store.write((writer) => saveOverride(writer, { ...TIME_OFF, schedule_id: null }));

  const rows = await listOverrides(store.db, '2027-02-01');
  expect(new Set(rows.map((row) => row.schedule_id))).toEqual(new Set([SCHEDULE_ID, home.id]));
});

test('an edited override takes precedence over one created after it', async () => {
  let deviceTime = Date.parse('2027-01-01');
  const { store } = await openCalendarWorkspace({ getDeviceTime: () => (deviceTime += 1000) });
  const edited = await insertRow(store, scheduleOverrides, TIME_OFF);
  await insertRow(store, scheduleOverrides, TIME_OFF);
  const working_intervals = [{ start: '10:00', end: '11:00' }];

  await store.write((writer) =>
    saveOverride(writer, { ...TIME_OFF, working_intervals }, edited.id),
  );

  const rows = await listOverrides(store.db, '2027-02-01');
  expect(findOverride(SCHEDULE_ID, rows, '2027-02-01')).toMatchObject({ working_intervals });
});

test('counts only the open appointments inside time off', async () => {
  const { store } = await openCalendarWorkspace();
  await insertAppointment(store, buildInterval('2027-02-01T10:00'));
  await insertAppointment(store, { ...buildInterval('2027-02-01T11:00'), status: 'cancelled' });
  await insertAppointment(store, buildInterval('2027-02-02T10:00'));

  expect(await countOpenAppointments(store.db, buildInterval('2027-02-01T00:00', 1440), null)).toBe(
    1,
  );
});
