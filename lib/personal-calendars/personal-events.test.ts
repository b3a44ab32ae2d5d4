import { buildInterval, enablePersonalEvents } from '@/dev/testing/calendar-workspace';
import { openTestWorkspace } from '@/dev/testing/test-workspace';

import { listPersonalEvents, PERSONAL_CALENDARS_SETTING } from './personal-events';

const DAY = buildInterval('2027-02-01T00:00', 1440);
const GYM = { title: 'Gym', isBusy: true, isAllDay: false, ...buildInterval('2027-02-01T09:00') };

test('lists the events of chosen calendars that intersect the interval', async () => {
  const workspace = await openTestWorkspace();
  await enablePersonalEvents(workspace, [GYM, { ...GYM, ...buildInterval('2027-02-02T00:00') }]);
  workspace.ports.personalCalendars.eventsByCalendarId.family = [{ ...GYM, title: 'School' }];

  expect(await listPersonalEvents(workspace, DAY)).toMatchObject([GYM]);
});

test("an all-day event spans its dates in the business's zone", async () => {
  const workspace = await openTestWorkspace({ profile: { time_zone: 'Asia/Kolkata' } });
  await enablePersonalEvents(workspace, [
    { title: 'Trip', isBusy: true, isAllDay: true, startDate: '2027-02-01', endDate: '2027-02-02' },
  ]);

  expect(await listPersonalEvents(workspace, DAY)).toMatchObject([
    { start_at: '2027-01-31T18:30:00.000Z', end_at: '2027-02-02T18:30:00.000Z' },
  ]);
});

test('lists nothing after the permission is revoked', async () => {
  const workspace = await openTestWorkspace();
  await enablePersonalEvents(workspace, [GYM]);
  workspace.ports.personalCalendars.permission.status = 'denied';

  expect(await listPersonalEvents(workspace, DAY)).toEqual([]);
});

test('lists nothing while the setting is off', async () => {
  const workspace = await openTestWorkspace();
  await enablePersonalEvents(workspace, [GYM]);
  await workspace.deviceSettings.setValue(PERSONAL_CALENDARS_SETTING, {
    isEnabled: false,
    calendarIds: ['personal'],
  });

  expect(await listPersonalEvents(workspace, DAY)).toEqual([]);
});

test('does not query a calendar that was removed from the device', async () => {
  const workspace = await openTestWorkspace();
  await enablePersonalEvents(workspace, [GYM]);
  workspace.ports.personalCalendars.calendars = [];

  expect(await listPersonalEvents(workspace, DAY)).toEqual([]);
});
