import { mapValues } from 'es-toolkit';

import type { ApiSchemas } from '@/lib/api/types';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { Workspace } from '@/lib/workspace/types';

import { GOOGLE_STATUSES_SETTING, type GoogleScope, type GoogleStatus } from './connection';
import { saveGoogleTokens } from './token-storage';

/** The server's HTTPS callback redirects here. */
const REDIRECT_URL = 'tallyday://google-callback';

async function requestAuthorizationCode(
  { api, ports }: Workspace,
  scope: GoogleScope,
  codeVerifier: string,
): Promise<string | null> {
  const request: ApiSchemas['GoogleAuthorizationRequest'] = {
    scope,
    state: ports.generateId(),
    code_challenge: await ports.authBrowser.createCodeChallenge(codeVerifier),
  };
  const { data } = await api.post<ApiSchemas['GoogleAuthorizationResponse']>(
    '/google/authorization',
    request,
  );
  const callbackUrl = await ports.authBrowser.openAuthSession(data.url, REDIRECT_URL);
  if (!callbackUrl) return null;

  const { searchParams } = new URL(callbackUrl);
  if (searchParams.get('error') === 'access_denied') return null;
  const code = searchParams.get('code');
  if (!code || searchParams.get('state') !== request.state) {
    throw new UserFacingError(t('google.authorizationFailed'));
  }
  return code;
}

/** Asks the owner for `scope` in the browser. Resolves to false when they cancel. */
export async function connectGoogle(workspace: Workspace, scope: GoogleScope): Promise<boolean> {
  const { api, deviceSettings, ports } = workspace;
  // Two random UUIDs give 72 unreserved characters, within the 43 to 128 of RFC 7636.
  const codeVerifier = ports.generateId() + ports.generateId();
  const code = await requestAuthorizationCode(workspace, scope, codeVerifier);
  if (!code) return false;

  const request: ApiSchemas['GoogleTokenRequest'] = { code, code_verifier: codeVerifier };
  const { data } = await api.post<ApiSchemas['GoogleTokenResponse']>('/google/token', request);
  // The consent screen lets the owner clear a scope's checkbox.
  if (!data.scopes.includes(scope)) throw new UserFacingError(t('google.scopeRefused'));

  await saveGoogleTokens(workspace, data);
  // The owner may have chosen another account, which has not granted the other scopes in use.
  const statuses = mapValues(
    { ...deviceSettings.getValue(GOOGLE_STATUSES_SETTING), [scope]: 'connected' },
    (_status, name): GoogleStatus => (data.scopes.includes(name) ? 'connected' : 'revoked'),
  );
  await deviceSettings.setValue(GOOGLE_STATUSES_SETTING, statuses);
  return true;
}
