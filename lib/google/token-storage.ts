import { asyncNoop } from 'es-toolkit';

import type { Workspace, WorkspaceJob } from '@/lib/workspace/types';

interface GoogleTokens {
  accessToken: string;
  refreshToken: string;
  /** On the device clock, in epoch milliseconds. */
  expiresAt: number;
}

interface TokenGrant {
  access_token: string;
  refresh_token: string;
  expires_in: number;
}

function getStorageKey({ store }: Workspace): string {
  return `google.tokens.${store.userId}`;
}

export async function loadGoogleTokens(workspace: Workspace): Promise<GoogleTokens | null> {
  const tokensJson = await workspace.ports.secureStorage.getItem(getStorageKey(workspace));
  return tokensJson ? JSON.parse(tokensJson) : null;
}

export function saveGoogleTokens(workspace: Workspace, grant: TokenGrant): Promise<void> {
  const tokens: GoogleTokens = {
    accessToken: grant.access_token,
    refreshToken: grant.refresh_token,
    expiresAt: workspace.store.getDeviceTime() + grant.expires_in * 1000,
  };
  return workspace.ports.secureStorage.setItem(getStorageKey(workspace), JSON.stringify(tokens));
}

export function deleteGoogleTokens(workspace: Workspace): Promise<void> {
  return workspace.ports.secureStorage.removeItem(getStorageKey(workspace));
}

/** Deletes the tokens on sign-out. */
export const googleTokensJob: WorkspaceJob = {
  tables: [],
  run: asyncNoop,
  clear: deleteGoogleTokens,
};
