import { FakeDeviceAuthentication } from '@/dev/fakes/fake-device-authentication';
import { openTestWorkspace } from '@/dev/testing/test-workspace';

import { APP_LOCK_SETTING, authenticateOwner, isLockDue, setAppLock } from './app-lock';

test.each([
  [59_999, false],
  [60_000, true],
  [-1, true],
])('after %i ms in the background, the lock is due: %s', (durationMs, expected) => {
  expect(isLockDue(durationMs)).toBe(expected);
});

test('the lock cannot be enabled without a passcode', async () => {
  const workspace = await openTestWorkspace();
  workspace.ports.deviceAuthentication.hasPasscode = false;

  await expect(setAppLock(workspace, true)).rejects.toThrow('Set up a screen lock');
});

test('a failed prompt does not disable the lock', async () => {
  const workspace = await openTestWorkspace();
  await setAppLock(workspace, true);
  workspace.ports.deviceAuthentication.passesPrompt = false;

  await setAppLock(workspace, false);

  expect(workspace.deviceSettings.getValue(APP_LOCK_SETTING)).toBe(true);
});

test('removing the passcode does not lock the owner out', async () => {
  const authentication = new FakeDeviceAuthentication();
  authentication.hasPasscode = false;

  expect(await authenticateOwner(authentication)).toBe(true);
});
