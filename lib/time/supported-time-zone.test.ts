import { formatStartValues } from '@/lib/reminders/start-text';

import { isSupportedTimeZone, toSupportedTimeZone } from './supported-time-zone';
import { toWallClock } from './zoned-time';

const INSTANT = '2027-07-01T09:00:00.000Z';

afterEach(() => {
  jest.restoreAllMocks();
  toSupportedTimeZone.cache.clear();
});

test('a device that has a recent zone uses it', () => {
  expect(toSupportedTimeZone('America/Ciudad_Juarez')).toBe('America/Ciudad_Juarez');
});

describe('on a device that lacks Europe/Kyiv', () => {
  beforeEach(() => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
      return new DateTimeFormat(locale, options);
    });
  });

  test('an instant converts to that zone', () => {
    expect(toWallClock(INSTANT, 'Europe/Kyiv')).toEqual({ date: '2027-07-01', time: '12:00' });
  });

  test('a reminder shows the time in that zone', () => {
    const { time } = formatStartValues(INSTANT, { locale: 'en-GB', time_zone: 'Europe/Kyiv' });

    expect(time).toBe('12:00');
  });

  test('that zone counts as supported', () => {
    expect(isSupportedTimeZone('Europe/Kyiv')).toBe(true);
  });
});
