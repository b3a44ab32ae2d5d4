import { isEmptyObject, mapValues, omit } from 'es-toolkit';

import type { ApiSchemas } from '@/lib/api/types';
import type { DeviceSetting } from '@/lib/settings/device-settings';
import type { Workspace } from '@/lib/workspace/types';

import { deleteGoogleTokens } from './token-storage';

export type GoogleScope = ApiSchemas['GoogleAuthorizationRequest']['scope'];
export type GoogleStatus = 'connected' | 'revoked' | 'disconnected';

/** The status of each scope that the owner has connected on this device. */
export const GOOGLE_STATUSES: DeviceSetting<Partial<Record<GoogleScope, GoogleStatus>>> = {
  key: 'google.statuses',
  defaultValue: {},
};

export function getGoogleStatus({ deviceSettings }: Workspace, scope: GoogleScope): GoogleStatus {
  return deviceSettings.getValue(GOOGLE_STATUSES)[scope] ?? 'disconnected';
}

/** Affects this device only: revoking the grant at Google would disconnect the owner's others. */
export async function disconnectGoogle(workspace: Workspace, scope: GoogleScope): Promise<void> {
  const statuses = omit(workspace.deviceSettings.getValue(GOOGLE_STATUSES), [scope]);
  await workspace.deviceSettings.setValue(GOOGLE_STATUSES, statuses);
  if (isEmptyObject(statuses)) await deleteGoogleTokens(workspace);
}

export async function markGoogleAccessRevoked(workspace: Workspace): Promise<void> {
  const statuses = workspace.deviceSettings.getValue(GOOGLE_STATUSES);
  await workspace.deviceSettings.setValue(
    GOOGLE_STATUSES,
    mapValues(statuses, () => 'revoked' as const),
  );
  await deleteGoogleTokens(workspace);
}
