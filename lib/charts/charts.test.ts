import { createTestFormatter, JANUARY } from '@/dev/testing/finance-fixture';
import { ALL_TIME } from '@/lib/finance/period';

import { layOutBars } from './bar-layout';
import { createAxisFormat } from './number-text';
import { buildTimeBuckets } from './time-buckets';

function listBuckets(period, ...dates) {
  const days = dates.map((date) => ({ date, income: 100, expense: 20 }));
  const options = { period, today: '2027-01-03', formatter: createTestFormatter() };
  return buildTimeBuckets(days, ['income', 'expense'], options).map(
    ({ axisLabel, amountsMinor }) => [axisLabel, ...amountsMinor],
  );
}

test('a month has one bucket per day up to today', () => {
  expect(listBuckets(JANUARY, '2027-01-02')).toEqual([
    ['Jan 1', 0, 0],
    ['2', 100, 20],
    ['3', 0, 0],
  ]);
});

test('a future transaction extends the chart', () => {
  expect(listBuckets(JANUARY, '2027-01-20').at(-1)).toEqual(['20', 100, 20]);
});

test('a quarter sums its days by month', () => {
  const quarter = { startDate: '2026-10-01', endDate: '2026-12-31' };

  expect(listBuckets(quarter, '2026-11-01', '2026-11-30')).toEqual([
    ['Oct', 0, 0],
    ['Nov', 200, 40],
    ['Dec', 0, 0],
  ]);
});

test('all time starts at the first transaction', () => {
  expect(listBuckets(ALL_TIME, '2024-05-01')).toEqual([
    ['2024', 100, 20],
    ['2025', 0, 0],
    ['2026', 0, 0],
    ['2027', 0, 0],
  ]);
});

test('a negative bar starts at the zero line and points down', () => {
  const groups = [{ label: '', axisLabel: '', amountsMinor: [-500, 1000] }];

  const layout = layOutBars({ groups, seriesCount: 2, width: 300, formatAmount: String });

  expect(layout.bars[0].y).toBe(layout.valueTicks.find((tick) => tick.isZero).y);
});

test.each([
  [40000, 'USD', 'en-US', '$400'],
  [-150000, 'USD', 'en-US', '−$1.5K'],
  [150000, 'EUR', 'de-DE', '1,5K\u00a0€'],
  [2000000, 'JPY', 'en-US', '¥2M'],
])('labels the axis at %i %s in %s as %s', (amountMinor, currency, locale, expected) => {
  expect(createAxisFormat(currency, locale)(amountMinor)).toBe(expected);
});
