import { Mutex } from 'async-mutex';
import axios, { type AxiosInstance, isAxiosError } from 'axios';

import { hasErrorCode } from '@/lib/api/api-error';
import type { ApiSchemas } from '@/lib/api/types';
import type { Workspace } from '@/lib/workspace/types';

import { markGoogleAccessRevoked } from './connection';
import { GoogleAccessRevokedError, toGoogleError } from './errors';
import { loadGoogleTokens, saveGoogleTokens } from './token-storage';

const REQUEST_TIMEOUT_MS = 30_000;
const EXPIRY_MARGIN_MS = 60_000;

const tokenMutex = new Mutex();

/** Resolves to null when Google no longer accepts the refresh token. */
async function refreshAccessToken(
  workspace: Workspace,
  refreshToken: string,
): Promise<string | null> {
  const request: ApiSchemas['GoogleRefreshRequest'] = { refresh_token: refreshToken };
  try {
    const { data } = await workspace.api.post<ApiSchemas['GoogleRefreshResponse']>(
      '/google/refresh',
      request,
      { signal: workspace.closeSignal },
    );
    await saveGoogleTokens(workspace, { ...request, ...data });
    return data.access_token;
  } catch (error) {
    if (hasErrorCode(error, 'google_access_revoked')) return null;
    throw error;
  }
}

/** Returns an unexpired access token other than `rejectedToken`. Concurrent calls refresh once. */
export function getGoogleAccessToken(
  workspace: Workspace,
  rejectedToken?: string,
): Promise<string> {
  return tokenMutex.runExclusive(async () => {
    const tokens = await loadGoogleTokens(workspace);
    const minExpiry = workspace.store.getDeviceTime() + EXPIRY_MARGIN_MS;
    if (tokens && tokens.expiresAt > minExpiry && tokens.accessToken !== rejectedToken) {
      return tokens.accessToken;
    }
    const accessToken = tokens && (await refreshAccessToken(workspace, tokens.refreshToken));
    if (accessToken) return accessToken;
    await markGoogleAccessRevoked(workspace);
    throw new GoogleAccessRevokedError();
  });
}

/**
 * Creates a client that calls a Google API as the owner, and retries a 401 once with a new token.
 * Requests reject with GoogleAccessRevokedError, GoogleApiError or, when offline, ApiError.
 */
export function createGoogleClient(workspace: Workspace, baseURL: string): AxiosInstance {
  const client = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    signal: workspace.closeSignal,
    transitional: { clarifyTimeoutError: true },
  });

  client.interceptors.request.use(async (config) => {
    config.headers.Authorization = `Bearer ${await getGoogleAccessToken(workspace)}`;
    return config;
  });
  client.interceptors.response.use(null, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) throw error;
    const { config } = error.response;
    const rejectedToken = String(config.headers.Authorization).replace('Bearer ', '');
    config.headers.Authorization = `Bearer ${await getGoogleAccessToken(workspace, rejectedToken)}`;
    return axios.request(config);
  });
  client.interceptors.response.use(null, (error) => Promise.reject(toGoogleError(error)));
  return client;
}
