import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import { smsComposer } from './sms-composer';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

test('a device without SMS is unavailable', async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await smsComposer.open('+12025550101', 'Hello')).toBe('unavailable');
});

test.each([
  ['sent', 'opened'],
  ['unknown', 'opened'],
  ['cancelled', 'cancelled'],
])('the native result %s is %s', async (result, expected) => {
  isAvailableAsync.mockResolvedValue(true);
  sendSMSAsync.mockResolvedValue({ result });

  expect(await smsComposer.open('+12025550101', 'Hello')).toBe(expected);
});
