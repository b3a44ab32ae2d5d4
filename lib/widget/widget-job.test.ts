import { buildAppointment, buildService, insertRow } from '@/dev/testing/factories';
import { openTestWorkspace } from '@/dev/testing/test-workspace';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { services } from '@/lib/db/schema/services';
import { PERSONAL_CALENDARS_SETTING } from '@/lib/personal-calendars/personal-events';
import { addMinutes } from '@/lib/time/instant';
import { toInstant } from '@/lib/time/zoned-time';

import { HIDES_CLIENT_NAMES_SETTING } from './agenda-items';
import { findCurrentRows } from './rows';
import { widgetJob } from './widget-job';

const TIME_ZONE = 'America/New_York';
/** Daylight saving time starts on the next day. */
const NOW = '2027-03-13 09:00';

let workspace;

const parseLocalTime = (text) => toInstant(...text.split(' '), TIME_ZONE);

beforeEach(async () => {
  workspace = await openTestWorkspace({
    profile: { time_zone: TIME_ZONE },
    getDeviceTime: () => Date.parse(parseLocalTime(NOW)),
  });
});

async function addAppointment(name, localTime, overrides = {}) {
  const { store } = workspace;
  const client = await insertRow(store, clients, { name });
  const service = await insertRow(store, services, buildService());
  const start_at = parseLocalTime(localTime);
  const values = { client_id: client.id, service_ids: [service.id], ...overrides };
  const row = buildAppointment({ start_at, end_at: addMinutes(start_at, 30), ...values });
  return insertRow(store, appointments, row);
}

async function addPersonalEvent(event) {
  const { personalCalendars } = workspace.ports;
  personalCalendars.permission.status = 'granted';
  personalCalendars.eventsByCalendarId = { personal: [{ isBusy: true, ...event }] };
  const selection = { isEnabled: true, calendarIds: ['personal'] };
  await workspace.deviceSettings.setValue(PERSONAL_CALENDARS_SETTING, selection);
}

/** The timeline is always written at NOW. */
async function getRowsAt(localTime) {
  await widgetJob.run(workspace);
  return findCurrentRows(
    workspace.ports.homeWidget.timeline,
    Date.parse(parseLocalTime(localTime)),
  );
}

async function getTitlesAt(localTime) {
  return (await getRowsAt(localTime)).map((row) => row.title);
}

test.each([
  [NOW, ['Today', 'Ana', 'Tomorrow', 'Ben']],
  ['2027-03-13 10:30', ['Today', 'Nothing more today', 'Tomorrow', 'Ben']],
  ['2027-03-14 00:00', ['Today', 'Ben', 'Tomorrow', 'Chloe']],
  ['2027-03-15 00:00', ['Today', 'Chloe', 'Tomorrow', 'Nothing planned']],
  ['2027-03-19 23:59', ['Today', 'Nothing planned', 'Tomorrow', 'Nothing planned']],
  ['2027-03-20 00:00', ['Tallyday', 'Open Tallyday to see your appointments.']],
])('without another run, the widget at %s shows %j', async (localTime, expectedTitles) => {
  await addAppointment('Ana', '2027-03-13 10:00');
  await addAppointment('Ben', '2027-03-14 23:00');
  await addAppointment('Chloe', '2027-03-15 00:15');

  expect(await getTitlesAt(localTime)).toEqual(expectedTitles);
});

test('an appointment row has the time, the service and a link to the appointment', async () => {
  const { id } = await addAppointment('Ana', '2027-03-13 10:00');

  expect((await getRowsAt(NOW))[1]).toEqual({
    kind: 'item',
    time: expect.stringMatching(/^10:00\sAM$/),
    title: 'Ana',
    detail: 'Haircut',
    color: '#4E9A62',
    url: `tallyday://appointments/${id}`,
  });
});

test('omits a cancelled appointment', async () => {
  await addAppointment('Ana', '2027-03-13 10:00', { status: 'cancelled' });

  expect(await getTitlesAt(NOW)).not.toContain('Ana');
});

test('orders personal events among the appointments', async () => {
  await addAppointment('Ana', '2027-03-13 10:00');
  await addAppointment('Ben', '2027-03-13 15:00');
  const [start_at, end_at] = ['2027-03-13 12:00', '2027-03-13 13:00'].map(parseLocalTime);
  await addPersonalEvent({ title: 'Dentist', isAllDay: false, start_at, end_at });

  expect((await getTitlesAt(NOW)).slice(1, 4)).toEqual(['Ana', 'Dentist', 'Ben']);
});

test('shows an all-day event on each of its days', async () => {
  const dates = { startDate: '2027-03-12', endDate: '2027-03-14' };
  await addPersonalEvent({ title: 'Trip', isAllDay: true, ...dates });

  const eventRow = { title: 'Trip', time: 'All day' };
  expect(await getRowsAt(NOW)).toMatchObject([{}, eventRow, {}, eventRow]);
});

test('hiding client names replaces them with the service', async () => {
  await addAppointment('Ana', '2027-03-13 10:00');
  await workspace.deviceSettings.setValue(HIDES_CLIENT_NAMES_SETTING, true);

  expect((await getRowsAt(NOW))[1]).toMatchObject({ title: 'Haircut', detail: '' });
});

test('sign-out replaces the timeline with a message', async () => {
  await widgetJob.run(workspace);

  await widgetJob.clear(workspace);

  expect(workspace.ports.homeWidget.timeline).toMatchObject([
    { rows: [{ title: 'Tallyday' }, { title: 'Sign in to see your appointments.' }] },
  ]);
});
