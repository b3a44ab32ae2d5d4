import { isEmptyObject, mapValues, omit } from 'es-toolkit';

import type { ApiSchemas } from '@/lib/api/types';
import type { DeviceSetting } from '@/lib/settings/device-settings';
import type { Workspace } from '@/lib/workspace/types';

import { deleteGoogleTokens } from './token-storage';

export type GoogleScope = ApiSchemas['GoogleAuthorizationRequest']['scope'];
export type GoogleStatus = 'connected' | 'revoked' | 'disconnected';

/** The status of each scope that the owner has connected on this device. */
export const GOOGLE_STATUSES_SETTING: DeviceSetting<Partial<Record<GoogleScope, GoogleStatus>>> = {
  key: 'google.statuses',
  defaultValue: {},
};

export function getGoogleStatus({ deviceSettings }: Workspace, scope: GoogleScope): GoogleStatus {
  return deviceSettings.getValue(GOOGLE_STATUSES_SETTING)[scope] ?? 'disconnected';
}

/** Affects this device only: revoking the grant at Google would disconnect the owner's others. */
export async function disconnectGoogle(workspace: Workspace, scope: GoogleScope): Promise<void> {
  const statuses = omit(workspace.deviceSettings.getValue(GOOGLE_STATUSES_SETTING), [scope]);
  await workspace.deviceSettings.setValue(GOOGLE_STATUSES_SETTING, statuses);
  if (isEmptyObject(statuses)) await deleteGoogleTokens(workspace);
}

export async function markGoogleAccessRevoked(workspace: Workspace): Promise<void> {
  const statuses = workspace.deviceSettings.getValue(GOOGLE_STATUSES_SETTING);
  await workspace.deviceSettings.setValue(
    GOOGLE_STATUSES_SETTING,
    mapValues(statuses, () => 'revoked' as const),
  );
  await deleteGoogleTokens(workspace);
}
