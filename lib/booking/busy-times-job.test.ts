import { randomUUID } from 'node:crypto';

import { insertRow, updateRow } from '@/dev/testing/factories';
import { openTestWorkspace } from '@/dev/testing/test-workspace';
import { findRow } from '@/lib/db/find-row';
import { bookingSettings, personalBusyTimes } from '@/lib/db/schema/booking';
import { PERSONAL_CALENDARS_SETTING } from '@/lib/personal-calendars/personal-events';

import { busyTimesJob } from './busy-times-job';

const INTERVAL = { start_at: '2027-02-02T10:00:00.000Z', end_at: '2027-02-02T11:00:00.000Z' };

async function openWorkspaceWithEvent({ isBusy = true } = {}) {
  const clock = { now: '2027-02-01T12:00:00.000Z' };
  const workspace = await openTestWorkspace({ getDeviceTime: () => Date.parse(clock.now) });
  const { deviceSettings, ports, store } = workspace;
  await insertRow(store, bookingSettings, {
    id: store.userId,
    enabled: true,
    schedule_id: randomUUID(),
  });
  await deviceSettings.setValue(PERSONAL_CALENDARS_SETTING, {
    isEnabled: true,
    calendarIds: ['personal'],
  });
  ports.personalCalendars.permission.status = 'granted';
  ports.personalCalendars.eventsByCalendarId = {
    personal: [{ ...INTERVAL, title: 'Dentist', isAllDay: false, isBusy }],
  };
  const runJob = async () => {
    await busyTimesJob.run(workspace);
    return store.db.select().from(personalBusyTimes);
  };
  return { clock, store, runJob };
}

test('publishes the times of busy events without titles', async () => {
  const { runJob } = await openWorkspaceWithEvent();

  expect((await runJob()).map((row) => row.intervals)).toEqual([[INTERVAL]]);
});

test('ignores an event that is shown as free', async () => {
  const { runJob } = await openWorkspaceWithEvent({ isBusy: false });

  expect(await runJob()).toEqual([]);
});

test('writes nothing while the events are unchanged', async () => {
  const { runJob } = await openWorkspaceWithEvent();
  const rows = await runJob();

  expect(await runJob()).toEqual(rows);
});

test('removes the times when booking is turned off', async () => {
  const { store, runJob } = await openWorkspaceWithEvent();
  await runJob();

  await updateRow(store, bookingSettings, store.userId, { enabled: false });

  expect(await runJob()).toMatchObject([{ intervals: [] }]);
});

test.each([
  { now: '2027-03-02T12:00:00.000Z', expected: [INTERVAL] },
  { now: '2027-03-04T12:00:00.000Z', expected: [] },
])('keeps the times of another device for 30 days: $now', async ({ now, expected }) => {
  const { clock, store, runJob } = await openWorkspaceWithEvent();
  const { id } = await insertRow(store, personalBusyTimes, { intervals: [INTERVAL] });

  clock.now = now;
  await runJob();

  expect((await findRow(store.db, personalBusyTimes, id))?.intervals).toEqual(expected);
});
