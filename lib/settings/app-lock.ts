import { millisecondsInMinute } from 'date-fns/constants';

import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { DeviceAuthentication } from '@/lib/ports/device-authentication';
import type { Workspace } from '@/lib/workspace/types';

import type { DeviceSetting } from './device-settings';

/** Long enough to send a message or take a photo without unlocking again. */
const LOCK_TIMEOUT_MS = millisecondsInMinute;

export const APP_LOCK_SETTING: DeviceSetting<boolean> = { key: 'appLock', defaultValue: false };

/** A negative duration means that the clock was set back, which must not skip the lock. */
export function isLockDue(backgroundDurationMs: number): boolean {
  return backgroundDurationMs < 0 || backgroundDurationMs >= LOCK_TIMEOUT_MS;
}

/** Passes on a device whose passcode was removed, which would otherwise lock the owner out. */
export async function authenticateOwner(authentication: DeviceAuthentication): Promise<boolean> {
  if (!(await authentication.isEnrolled())) return true;
  return authentication.authenticate(t('settings.appLock.prompt'));
}

export async function setAppLock(workspace: Workspace, isEnabled: boolean): Promise<void> {
  const { deviceAuthentication } = workspace.ports;
  if (isEnabled && !(await deviceAuthentication.isEnrolled())) {
    throw new UserFacingError(t('settings.appLock.notEnrolled'));
  }
  if (await authenticateOwner(deviceAuthentication)) {
    await workspace.deviceSettings.setValue(APP_LOCK_SETTING, isEnabled);
  }
}
