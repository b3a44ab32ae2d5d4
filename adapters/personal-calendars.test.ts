import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { personalCalendars } from './personal-calendars';

jest.mock('expo-calendar', () => ({
  Availability: { BUSY: 'busy', FREE: 'free', UNAVAILABLE: 'unavailable' },
  EventStatus: { CANCELED: 'canceled' },
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

const INTERVAL = { start_at: '2027-02-01T00:00:00.000Z', end_at: '2027-02-03T00:00:00.000Z' };

function convertEvent(overrides: object) {
  const event = { title: 'Trip', startDate: INTERVAL.start_at, endDate: INTERVAL.end_at };
  Calendar.listEvents.mockResolvedValue([{ ...event, ...overrides }]);
  return personalCalendars.listEvents(['personal'], INTERVAL);
}

afterEach(() => jest.restoreAllMocks());

test('reads an all-day event on Android from UTC midnights', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await convertEvent({ allDay: true })).toMatchObject([
    { startDate: '2027-02-01', endDate: '2027-02-02' },
  ]);
});

test("reads an all-day event on iOS in the device's zone", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const startDate = new Date(2027, 1, 1).toISOString();
  const endDate = new Date(2027, 1, 2, 23, 59, 59).toISOString();

  expect(await convertEvent({ allDay: true, startDate, endDate })).toMatchObject([
    { startDate: '2027-02-01', endDate: '2027-02-02' },
  ]);
});

test.each([
  { allDay: false, availability: 'notSupported', isBusy: true },
  { allDay: false, availability: 'free', isBusy: false },
  { allDay: true, availability: 'notSupported', isBusy: false },
  { allDay: true, availability: 'busy', isBusy: true },
])(
  'allDay $allDay with availability $availability has isBusy $isBusy',
  async ({ isBusy, ...event }) => {
    expect(await convertEvent(event)).toMatchObject([{ isBusy }]);
  },
);

test('omits a cancelled event', async () => {
  expect(await convertEvent({ status: 'canceled' })).toEqual([]);
});

test('reads a date that Android writes in Arabic digits', async () => {
  expect(await convertEvent({ startDate: '٢٠٢٧-٠٢-٠١T٠٩:٣٠:٠٠.٠٠٠Z' })).toMatchObject([
    { start_at: '2027-02-01T09:30:00.000Z' },
  ]);
});

test('omits a calendar that is hidden on Android', async () => {
  const source = { name: 'ana@example.com' };
  Calendar.getCalendars.mockResolvedValue([
    { id: '1', title: 'Family', source },
    { id: '2', title: 'Holidays', source, isVisible: false },
  ]);

  expect(await personalCalendars.listCalendars()).toEqual([
    { id: '1', title: 'Family', accountName: 'ana@example.com' },
  ]);
});
