import { getFollowUpDate } from './follow-up-date';

test('counts weeks from the appointment', () => {
  expect(getFollowUpDate('2027-01-11', 4, '2027-01-13')).toBe('2027-02-08');
});

test('keeps the weekday of an old appointment and proposes a future date', () => {
  expect(getFollowUpDate('2026-06-01', 2, '2027-01-13')).toBe('2027-01-25');
});
