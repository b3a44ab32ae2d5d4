import { addPeriods, buildMonthGrid } from './periods';

test.each([
  ['2027-12-31', 'day', '2028-01-01'],
  ['2027-03-10', 'week', '2027-03-17'],
  ['2027-01-31', 'month', '2027-02-28'],
  ['2028-02-29', 'year', '2029-02-28'],
])('%s plus one %s is %s', (date, view, expected) => {
  expect(addPeriods(date, view, 1)).toBe(expected);
});

test.each([
  { firstWeekday: 0, weekCount: 6, firstIndex: 5 },
  { firstWeekday: 1, weekCount: 5, firstIndex: 4 },
])(
  'January 2027 has $weekCount weeks that start on weekday $firstWeekday',
  ({ firstWeekday, weekCount, firstIndex }) => {
    const grid = buildMonthGrid('2027-01-13', firstWeekday);

    expect(grid).toHaveLength(weekCount);
    expect(grid[0].indexOf('2027-01-01')).toBe(firstIndex);
  },
);
