import axios, { type AxiosInstance, isAxiosError } from 'axios';

import { hasErrorCode, toApiError } from './api-error';
import type { ApiSchemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export type Tokens = Pick<ApiSchemas['VerifyResponse'], 'access_token' | 'refresh_token'>;

export type SessionEndReason = 'revoked' | 'accountDeleted';

interface AuthenticatedClientOptions {
  baseUrl: string;
  tokens: Tokens;
  onTokensChange: (tokens: Tokens) => Promise<void>;
  onSessionEnd: (reason: SessionEndReason) => void;
}

function createAxios(baseURL: string): AxiosInstance {
  return axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

/** Creates a client without credentials. Its requests reject with ApiError. */
export function createPublicClient(baseUrl: string): AxiosInstance {
  const client = createAxios(baseUrl);
  client.interceptors.response.use(null, (error) => Promise.reject(toApiError(error)));
  return client;
}

/** Creates a client that refreshes the access token once for any number of concurrent 401s. */
export function createAuthenticatedClient(options: AuthenticatedClientOptions): AxiosInstance {
  const publicClient = createPublicClient(options.baseUrl);
  const client = createAxios(options.baseUrl);
  let tokens = options.tokens;
  let pendingRefresh: Promise<void> | null = null;

  const getAuthorization = (): string => `Bearer ${tokens.access_token}`;

  async function refreshAccessToken(): Promise<void> {
    try {
      const response = await publicClient.post<ApiSchemas['RefreshResponse']>(
        '/auth/refresh',
        undefined,
        { headers: { Authorization: `Bearer ${tokens.refresh_token}` } },
      );
      tokens = { ...tokens, access_token: response.data.access_token };
      await options.onTokensChange(tokens);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) options.onSessionEnd('revoked');
      if (hasErrorCode(error, 'account_deleted')) options.onSessionEnd('accountDeleted');
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  client.interceptors.request.use((config) => {
    config.headers.Authorization = getAuthorization();
    return config;
  });

  client.interceptors.response.use(null, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) throw toApiError(error);
    const { config } = error.response;
    if (config.headers.Authorization === getAuthorization()) {
      pendingRefresh ??= refreshAccessToken();
      await pendingRefresh;
    }
    config.headers.Authorization = getAuthorization();
    return publicClient.request(config);
  });

  return client;
}
