import { describeFailure } from './failure-text';

test('the SMS limit is named with its value', () => {
  expect(describeFailure('sms_limit_reached', { sms_daily_limit: 30 })).toBe(
    'The limit of 30 SMS a day was reached.',
  );
});

test('an unknown code is never shown', () => {
  expect(describeFailure('code_of_a_newer_server', {})).toBe('It couldn’t be sent.');
});
