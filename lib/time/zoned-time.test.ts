import { getDurationMin } from './instant';
import { getDateInterval, toInstant, toWallClock } from './zoned-time';

test.each([
  ['a half-hour zone', 'Asia/Kolkata', '2027-02-01', '10:00', '2027-02-01T04:30:00.000Z'],
  ['the end of a day', 'Asia/Kolkata', '2027-02-01', '24:00', '2027-02-01T18:30:00.000Z'],
  ['a DST gap', 'Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['a repeated hour', 'Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
  ['the hours after a gap', 'America/New_York', '2027-03-14', '13:00', '2027-03-14T17:00:00.000Z'],
  ['a half-hour gap', 'Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-02T15:45:00.000Z'],
])('toInstant resolves a wall time in %s', (_name, timeZone, date, time, expected) => {
  expect(toInstant(date, time, timeZone)).toBe(expected);
});

test('toWallClock assigns the hour after midnight to the new day', () => {
  expect(toWallClock('2027-02-01T18:45:30.500Z', 'Asia/Kolkata')).toEqual({
    date: '2027-02-02',
    time: '00:15',
  });
});

test.each([
  ['2027-03-28T00:59:00.000Z', '01:59'],
  ['2027-03-28T01:00:00.000Z', '03:00'],
])('on the day of a DST change, toWallClock converts %s to %s', (instant, expectedTime) => {
  expect(toWallClock(instant, 'Europe/Berlin').time).toBe(expectedTime);
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s lasts %i hours in Berlin', (date, expectedHours) => {
  expect(getDurationMin(getDateInterval(date, date, 'Europe/Berlin'))).toBe(expectedHours * 60);
});
