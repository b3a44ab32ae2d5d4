import { createFormatter } from '@/lib/format/formatter';

import { formatDateRange } from './labels';

test.each([
  ['en-US', '2027-01-16', 'Jan 10 – 16'],
  ['en-GB', '2027-01-16', '10 – 16 Jan'],
  ['ja-JP', '2027-01-16', '1月10 – 16日'],
  ['en-US', '2027-02-06', 'Jan 10 – Feb 6'],
  ['en-US', '2027-01-10', 'Jan 10'],
])('in %s, January 10 to %s is %s', (locale, endDate, expected) => {
  const formatter = createFormatter({
    locale,
    uses24HourClock: false,
    firstWeekday: 0,
    timeZone: 'UTC',
    region: 'US',
  });

  expect(formatDateRange('2027-01-10', endDate, formatter)).toBe(expected);
});
