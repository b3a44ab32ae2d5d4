import { createFormatter } from './formatter';

const settings = {
  locale: 'en-US',
  uses24HourClock: false,
  firstWeekday: 0,
  timeZone: 'America/New_York',
  region: 'US',
};
const formatter = createFormatter(settings);
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  [-500, 'USD', '−$5.00'],
  [4500, 'JPY', '¥4,500'],
  [123456, 'HUF', 'HUF 1,234.56'],
  [99999999999999, 'USD', '$999,999,999,999.99'],
])('formats %i minor units of %s as %s', (amountMinor, currency, expected) => {
  expect(normalizeSpaces(formatter.formatMoney(amountMinor, currency))).toBe(expected);
});

test.each([
  ['2027-01-13T16:30:00.000Z', '10:30 – 11:30 AM'],
  ['2027-01-13T17:30:00.000Z', '10:30 AM – 12:30 PM'],
])('formats a range that ends at %s as %s', (end_at, expected) => {
  const text = formatter.formatTimeRange({ start_at: '2027-01-13T15:30:00.000Z', end_at });

  expect(normalizeSpaces(text)).toBe(expected);
});

test('joins a time and its day period with a no-break space', () => {
  expect(formatter.formatWallTime('10:30')).toMatch(/^10:30[\u00a0\u202f]AM$/);
});

test('follows the 24-hour setting of the device over its locale', () => {
  expect(createFormatter({ ...settings, uses24HourClock: true }).formatWallTime('00:05')).toBe(
    '00:05',
  );
});
