import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceAuthentication } from './device-authentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('the security level %s has isEnrolled %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await deviceAuthentication.isEnrolled()).toBe(expected);
});
