import { dayHoursField, proposeNextInterval } from './day-hours';

test('sorts intervals and joins those that touch', () => {
  const hours = [
    { start: '14:00', end: '24:00' },
    { start: '10:00', end: '12:00' },
    { start: '09:00', end: '10:00' },
  ];

  expect(dayHoursField.parse(hours)).toEqual([
    { start: '09:00', end: '12:00' },
    { start: '14:00', end: '24:00' },
  ]);
});

test.each(['09:00', '08:00'])('rejects an interval from 09:00 to %s', (end) => {
  const { error } = dayHoursField.safeParse([{ start: '09:00', end }]);

  expect(error?.issues[0]?.message).toBe('The end must be after the start.');
});

test.each([
  ['13:00', { start: '14:00', end: '16:00' }],
  ['22:00', { start: '23:00', end: '24:00' }],
  ['23:00', null],
])('after an interval that ends at %s, proposes %j', (end, expected) => {
  expect(proposeNextInterval([{ start: '09:00', end }])).toEqual(expected);
});
