import { ALL_TIME, type Period } from '@/lib/finance/period';

import { getComparedPeriods } from './compared-periods';

const FIRST_RECORD_DATE = '2025-06-10';

function parsePeriod(text: string): Period {
  const [startDate = '', endDate = ''] = text.split('/');
  return { startDate, endDate };
}

test.each([
  ['a past month', '2027-02-01/2027-02-28', '2027-01-01/2027-01-31'],
  ['a past year', '2026-01-01/2026-12-31', '2025-01-01/2025-12-31'],
  ['ten past days', '2027-02-11/2027-02-20', '2027-02-01/2027-02-10'],
  ['the current week', '2027-03-29/2027-04-04', '2027-03-22/2027-03-23'],
  ['the current month', '2027-03-01/2027-03-31', '2027-02-01/2027-02-28'],
  ['the current quarter', '2027-01-01/2027-03-31', '2026-10-01/2026-12-30'],
  ['the current year', '2027-01-01/2027-12-31', '2026-01-01/2026-03-30'],
])('on March 30, %s (%s) is compared with %s', (_name, period, expected) => {
  const { previous } = getComparedPeriods(parsePeriod(period), '2027-03-30', FIRST_RECORD_DATE);

  expect(previous).toEqual(parsePeriod(expected));
});

test('a period that contains today ends today', () => {
  const period = parsePeriod('2027-01-01/2027-01-31');

  const { current } = getComparedPeriods(period, '2027-01-13', FIRST_RECORD_DATE);

  expect(current).toEqual(parsePeriod('2027-01-01/2027-01-13'));
});

test('the month of the first record has no previous period', () => {
  const period = parsePeriod('2025-06-01/2025-06-30');

  expect(getComparedPeriods(period, '2027-01-13', FIRST_RECORD_DATE).previous).toBeNull();
});

test('all time runs from the first record to today', () => {
  expect(getComparedPeriods(ALL_TIME, '2027-01-13', FIRST_RECORD_DATE)).toEqual({
    current: parsePeriod('2025-06-10/2027-01-13'),
    previous: null,
  });
});
