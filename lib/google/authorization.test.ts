import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { openTestWorkspace, type TestWorkspace } from '@/dev/testing/test-workspace';
import { ApiError } from '@/lib/api/api-error';

import { createGoogleClient, getGoogleAccessToken } from './client';
import { connectGoogle } from './connect-google';
import { disconnectGoogle, getGoogleStatus } from './connection';
import { GoogleAccessRevokedError } from './errors';
import { googleTokensJob, loadGoogleTokens } from './token-storage';

const GRANT = { access_token: 'first', refresh_token: 'refresh', expires_in: 3600 };

let workspace: TestWorkspace;
let deviceTime: number;
let grantedScopes: string[];
let refreshTokens: jest.Mock;

beforeEach(async () => {
  deviceTime = 0;
  grantedScopes = ['contacts', 'drive.file'];
  refreshTokens = jest.fn(async () => ({ data: { access_token: 'second', expires_in: 3600 } }));
  workspace = await openTestWorkspace({ getDeviceTime: () => deviceTime });
  jest.spyOn(workspace.api, 'post').mockImplementation(async (path) => {
    if (path === '/google/authorization')
      return { data: { url: 'https://google.example?state=id' } };
    if (path === '/google/token') return { data: { ...GRANT, scopes: grantedScopes } };
    return refreshTokens();
  });
  workspace.ports.generateId = () => 'id';
});

describe('connecting', () => {
  test('connects only the requested scope', async () => {
    await connectGoogle(workspace, 'contacts');

    expect(getGoogleStatus(workspace, 'contacts')).toBe('connected');
    expect(getGoogleStatus(workspace, 'drive.file')).toBe('disconnected');
  });

  test.each([null, { error: 'access_denied' }])(
    'the redirect %j counts as cancelling',
    async (parameters) => {
      workspace.ports.authBrowser.redirectParameters = parameters;

      expect(await connectGoogle(workspace, 'contacts')).toBe(false);
    },
  );

  test('a redirect with another state is refused', async () => {
    workspace.ports.authBrowser.redirectParameters = { code: 'code', state: 'other' };

    await expect(connectGoogle(workspace, 'contacts')).rejects.toThrow('didn’t finish');
  });

  test('a scope that the owner did not grant is explained', async () => {
    grantedScopes = [];

    await expect(connectGoogle(workspace, 'contacts')).rejects.toThrow('didn’t grant access');
  });
});

describe('when connected', () => {
  beforeEach(() => connectGoogle(workspace, 'contacts'));

  test('concurrent requests refresh an expired token once', async () => {
    deviceTime += 3_600_000;

    const tokens = await Promise.all([
      getGoogleAccessToken(workspace),
      getGoogleAccessToken(workspace),
    ]);

    expect(tokens).toEqual(['second', 'second']);
    expect(refreshTokens).toHaveBeenCalledTimes(1);
  });

  test('a 401 is retried with a new token', async () => {
    const server = createServer((request, response) => {
      response.writeHead(request.headers.authorization === 'Bearer second' ? 200 : 401).end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const client = createGoogleClient(
      workspace,
      `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    );

    const response = await client.get('/').finally(() => server.close());

    expect(response.status).toBe(200);
  });

  test('a refused refresh marks access as revoked', async () => {
    refreshTokens.mockRejectedValue(new ApiError('google_access_revoked', 403));

    await expect(getGoogleAccessToken(workspace, 'first')).rejects.toThrow(
      GoogleAccessRevokedError,
    );
    expect(getGoogleStatus(workspace, 'contacts')).toBe('revoked');
  });

  test('a refresh that fails offline keeps the connection', async () => {
    refreshTokens.mockRejectedValue(new ApiError('network'));

    await expect(getGoogleAccessToken(workspace, 'first')).rejects.toThrow('network');
    expect(getGoogleStatus(workspace, 'contacts')).toBe('connected');
  });

  test('the tokens stay until the last scope is disconnected', async () => {
    await connectGoogle(workspace, 'drive.file');

    await disconnectGoogle(workspace, 'contacts');
    expect(await loadGoogleTokens(workspace)).not.toBeNull();
    await disconnectGoogle(workspace, 'drive.file');
    expect(await loadGoogleTokens(workspace)).toBeNull();
  });

  test('signing out deletes the tokens', async () => {
    await googleTokensJob.clear?.(workspace);

    expect(await loadGoogleTokens(workspace)).toBeNull();
  });
});
