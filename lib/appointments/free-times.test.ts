import slotCases from '@/cases/slots.json';
import {
  buildInterval,
  enablePersonalEvents,
  insertAppointment,
  openCalendarWorkspace,
  SCHEDULE_ID,
} from '@/dev/testing/calendar-workspace';
import { insertRow, updateRow } from '@/dev/testing/factories';
import type { TestWorkspace } from '@/dev/testing/test-workspace';
import { scheduleOverrides, workSchedules } from '@/lib/db/schema/schedules';
import { mergeIntervals } from '@/lib/time/intervals';
import { toInstant } from '@/lib/time/zoned-time';

import { findFreeTimes, type FreeTimeSearch, listFreeStarts } from './free-times';

const SEARCH = {
  scheduleId: SCHEDULE_ID,
  date: '2027-02-01',
  durationMin: 60,
  now: '2027-01-13T00:00:00.000Z',
};

// Padding is a setting of online booking only.
const unpaddedCases = slotCases.cases.filter((slotCase) => slotCase.slot_padding_min === 0);

test.each(unpaddedCases)('$name', (slotCase) => {
  const toInterval = ([start, end]: string[]) => ({
    start_at: toInstant(slotCase.date, start, slotCase.time_zone),
    end_at: toInstant(slotCase.date, end, slotCase.time_zone),
  });

  const starts = listFreeStarts({
    workingIntervals: mergeIntervals(slotCase.working_intervals.map(toInterval)),
    busyIntervals: slotCase.appointments.map(toInterval),
    durationMin: slotCase.duration_min,
    stepMin: slotCase.slot_step_min,
  });

  expect(starts).toEqual(slotCase.expected);
});

describe('findFreeTimes', () => {
  let workspace: TestWorkspace;

  beforeEach(async () => {
    workspace = await openCalendarWorkspace();
  });

  async function listTimes(overrides: Partial<FreeTimeSearch> = {}) {
    const freeTimes = await findFreeTimes(workspace, { ...SEARCH, ...overrides });
    return freeTimes?.starts.map((start) => start.slice(11, 16));
  }

  test('omits times that have passed', async () => {
    expect(await listTimes({ now: '2027-02-01T09:01:00.000Z' })).toEqual(['10:00', '11:00']);
  });

  test('omits a time that is booked in another schedule', async () => {
    await insertAppointment(workspace.store, {
      ...buildInterval('2027-02-01T10:00'),
      schedule_id: 'home',
    });

    expect(await listTimes()).toEqual(['09:00', '11:00']);
  });

  test('offers the time of the appointment being edited', async () => {
    const { id } = await insertAppointment(workspace.store, buildInterval('2027-02-01T10:00'));

    expect(await listTimes({ excludedId: id })).toContain('10:00');
  });

  test('omits the time of a personal event only when it is busy', async () => {
    await enablePersonalEvents(workspace, [
      { title: 'Gym', isBusy: true, isAllDay: false, ...buildInterval('2027-02-01T09:00') },
      { title: 'Parcel', isBusy: false, isAllDay: false, ...buildInterval('2027-02-01T10:00') },
    ]);

    expect(await listTimes()).toEqual(['10:00', '11:00']);
  });

  test('continues with the next date when the day is full', async () => {
    await insertAppointment(workspace.store, buildInterval('2027-02-01T09:00', 180));

    expect(await findFreeTimes(workspace, SEARCH)).toMatchObject({ date: '2027-02-02' });
  });

  test('skips time off and the weekend after it', async () => {
    await insertRow(workspace.store, scheduleOverrides, {
      schedule_id: SCHEDULE_ID,
      start_date: '2027-01-25',
      end_date: '2027-02-05',
      working_intervals: [],
    });

    expect(await findFreeTimes(workspace, SEARCH)).toMatchObject({ date: '2027-02-08' });
  });

  test('finds nothing in a schedule without hours', async () => {
    await updateRow(workspace.store, workSchedules, SCHEDULE_ID, { weekly_hours: [] });

    expect(await findFreeTimes(workspace, SEARCH)).toBeNull();
  });
});
