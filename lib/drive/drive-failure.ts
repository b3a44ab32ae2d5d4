import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { ApiError, isConnectionError } from '@/lib/api/api-error';
import { GoogleApiError } from '@/lib/google/errors';
import type { DeviceSetting } from '@/lib/settings/device-settings';
import { calculateBackoffMs } from '@/lib/sync/scheduler';
import type { Workspace } from '@/lib/workspace/types';

const MAX_BACKOFF_MS_BY_CAUSE = {
  offline: 2 * millisecondsInMinute,
  unavailable: 15 * millisecondsInMinute,
  storageFull: millisecondsInHour,
  unexpected: millisecondsInHour,
};

type DriveFailureCause = keyof typeof MAX_BACKOFF_MS_BY_CAUSE;

interface DriveFailure {
  cause: DriveFailureCause;
  /** The number of consecutive failed runs. */
  failureCount: number;
  retryAtMs: number;
}

export const DRIVE_FAILURE_SETTING: DeviceSetting<DriveFailure | null> = {
  key: 'drive.failure',
  defaultValue: null,
};

function classifyFailure(error: unknown): DriveFailureCause {
  if (isConnectionError(error)) return 'offline';
  if (error instanceof GoogleApiError && error.reasons.includes('storageQuotaExceeded')) {
    return 'storageFull';
  }
  // Covers 5xx responses and rate limits, which arrive as 403 or 429.
  return error instanceof ApiError ? 'unavailable' : 'unexpected';
}

export function recordDriveFailure(
  { deviceSettings, store }: Workspace,
  error: unknown,
): Promise<void> {
  const cause = classifyFailure(error);
  const failureCount = (deviceSettings.getValue(DRIVE_FAILURE_SETTING)?.failureCount ?? 0) + 1;
  const backoffMs = calculateBackoffMs(failureCount, MAX_BACKOFF_MS_BY_CAUSE[cause]);
  const retryAtMs = store.getDeviceTime() + backoffMs;
  return deviceSettings.setValue(DRIVE_FAILURE_SETTING, { cause, failureCount, retryAtMs });
}
