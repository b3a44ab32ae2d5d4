import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceAuthentication } from '@/lib/ports/device-authentication';

export const deviceAuthentication: DeviceAuthentication = {
  // isEnrolledAsync would ignore a device that has a passcode but no biometrics.
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
