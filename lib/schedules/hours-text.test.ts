import { createFormatter } from '@/lib/format/formatter';

import { formatWeeklyHours } from './hours-text';

const formatter = createFormatter({
  locale: 'en-GB',
  uses24HourClock: true,
  firstWeekday: 1,
  timeZone: 'UTC',
  region: 'GB',
});

test('joins only consecutive days with equal hours', () => {
  const hours = [0, 1, 2, 3].map((weekday) => ({ weekday, start: '09:00', end: '18:00' }));

  expect(formatWeeklyHours(hours, formatter)).toBe('Mon–Wed 09:00 – 18:00 · Sun 09:00 – 18:00');
});
