import {
  buildInterval,
  insertAppointment,
  openCalendarWorkspace,
} from '@/dev/testing/calendar-workspace';

import { listCalendarDays } from './calendar-days';
import {
  buildTimelineColumns,
  getInitialOffset,
  listHourOffsets,
  proposeBooking,
} from './timeline-layout';

async function loadColumns({
  timeZone = 'UTC',
  startDate = '2027-02-01',
  dayCount = 1,
  appointments = [],
  events = [],
}) {
  const { store } = await openCalendarWorkspace({ profile: { time_zone: timeZone } });
  for (const appointment of appointments) await insertAppointment(store, appointment);
  return buildTimelineColumns(
    await listCalendarDays(store.db, { startDate, dayCount }),
    events,
    timeZone,
  );
}

test('overlapping blocks share the width, and a later block has all of it', async () => {
  const starts = ['2027-02-01T09:00', '2027-02-01T09:30', '2027-02-01T10:00', '2027-02-01T11:00'];

  const [column] = await loadColumns({ appointments: starts.map((start) => buildInterval(start)) });

  expect(column.blocks.map(({ laneIndex, laneCount }) => `${laneIndex}/${laneCount}`)).toEqual([
    '0/2',
    '1/2',
    '0/2',
    '0/1',
  ]);
});

test('a block that is enlarged to fit its text does not cover the next one', async () => {
  const appointments = [buildInterval('2027-02-01T09:00', 5), buildInterval('2027-02-01T09:05', 5)];

  const [column] = await loadColumns({ appointments });

  expect(column.blocks).toMatchObject([{ laneIndex: 0 }, { laneIndex: 1 }]);
});

test('an appointment past midnight has a block on both days', async () => {
  const appointments = [buildInterval('2027-02-01T18:00', 90)];

  const columns = await loadColumns({ timeZone: 'Asia/Kolkata', dayCount: 2, appointments });

  expect(columns.map((column) => column.blocks)).toMatchObject([
    [{ startMin: 1410, endMin: 1440 }],
    [{ startMin: 0, endMin: 60 }],
  ]);
});

test('a cancelled appointment has no block', async () => {
  const [column] = await loadColumns({ appointments: [{ status: 'cancelled' }] });

  expect(column.blocks).toEqual([]);
});

test('a timed event is an all-day event on the days that it covers', async () => {
  const events = [buildInterval('2027-02-01T20:00', 36 * 60)];

  const columns = await loadColumns({ dayCount: 3, events });

  expect(columns.map((column) => column.allDayEvents.length)).toEqual([0, 1, 0]);
  expect(columns.map((column) => column.blocks.length)).toEqual([1, 0, 1]);
});

test.each([
  ['America/New_York', '2027-03-14', ['00:00', '01:00', '03:00', '04:00']],
  ['America/New_York', '2027-11-07', ['00:00', '01:00', '01:00', '02:00']],
  ['America/St_Johns', '2027-03-14', ['00:00', '01:00', '03:00', '04:00']],
  ['Australia/Lord_Howe', '2027-10-03', ['00:00', '01:00', '03:00', '04:00']],
  ['America/Havana', '2027-03-14', ['01:00', '02:00', '03:00', '04:00']],
])('a day in %s on %s starts with the hours %j', async (timeZone, startDate, expected) => {
  const [{ axis }] = await loadColumns({ timeZone, startDate });

  expect(listHourOffsets(axis).slice(0, 4).map(axis.toWallTime)).toEqual(expected);
});

test('in a week, 10:00 on a DST day is level with 10:00 on other days', async () => {
  const appointments = [buildInterval('2027-03-14T14:00'), buildInterval('2027-03-15T14:00')];

  const columns = await loadColumns({
    timeZone: 'America/New_York',
    startDate: '2027-03-14',
    dayCount: 7,
    appointments,
  });

  expect(columns.flatMap((column) => column.blocks)).toMatchObject([
    { startMin: 600 },
    { startMin: 600 },
  ]);
});

test('a tap below a short appointment proposes its end', async () => {
  const [column] = await loadColumns({ appointments: [buildInterval('2027-02-01T09:00', 15)] });

  expect(proposeBooking(column, { startMin: 540, endMin: 570 }).startAt).toBe(
    '2027-02-01T09:15:00.000Z',
  );
});

test.each([
  ['today opens before the current time', '2027-02-01T15:00:00.000Z', '12:20'],
  ['another day opens before its working hours', '2027-01-13T15:00:00.000Z', '08:40'],
])('%s', async (_name, now, expected) => {
  const columns = await loadColumns({});

  expect(columns[0].axis.toWallTime(getInitialOffset(columns, now, 160))).toBe(expected);
});
