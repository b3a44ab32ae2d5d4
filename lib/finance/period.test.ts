import { resolvePeriod } from './period';

test.each([
  ['thisWeek', '2028-03-27', '2028-04-02'],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisQuarter', '2028-01-01', '2028-03-31'],
  ['thisYear', '2028-01-01', '2028-12-31'],
  ['lastYear', '2027-01-01', '2027-12-31'],
])('on 2028-03-31, %s runs from %s to %s', (preset, startDate, endDate) => {
  expect(resolvePeriod(preset, '2028-03-31', 1)).toEqual({ startDate, endDate });
});
