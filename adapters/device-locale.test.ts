import { getCalendars, Weekday } from 'expo-localization';

import { getDeviceLocale } from './device-locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'de-DE', regionCode: 'DE', currencyCode: 'EUR' }],
}));

test.each([
  ['SUNDAY', 0],
  ['MONDAY', 1],
  ['SATURDAY', 6],
])('a week that starts on %s has firstWeekday %d', (weekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday: Weekday[weekday] }]);

  expect(getDeviceLocale().firstWeekday).toBe(expected);
});

test('calendar settings that the device omits take defaults', () => {
  getCalendars.mockReturnValue([{ timeZone: null, uses24hourClock: null, firstWeekday: null }]);

  expect(getDeviceLocale()).toMatchObject({
    timeZone: 'UTC',
    uses24HourClock: false,
    firstWeekday: 0,
  });
});
