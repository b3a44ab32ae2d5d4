import { createPublicClient } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import { isSupportedRegion } from '@/lib/clients/phone';
import { isKnownCurrency } from '@/lib/money/currency';
import type { Ports } from '@/lib/ports';

import type { Credentials } from './credentials';

export const SIGN_IN_CODE_LENGTH = 6;

export async function requestSignInCode(ports: Ports, email: string): Promise<void> {
  const body: ApiSchemas['CodeRequest'] = { email };
  await createPublicClient(ports.apiUrl).post('/auth/code', body);
}

export async function verifySignInCode(
  ports: Ports,
  email: string,
  code: string,
  refusedToken: string | null = null,
): Promise<Credentials> {
  const { timeZone, locale, region, currency } = ports.getDeviceLocale();
  const body: ApiSchemas['VerifyRequest'] = {
    email,
    code,
    refused_token: refusedToken,
    device_name: ports.deviceName,
    time_zone: timeZone,
    utc_offset_min: -new Date().getTimezoneOffset(),
    locale,
    // A device can report a numeric area, such as 419 for Latin America.
    region: region && isSupportedRegion(region) ? region : null,
    currency: currency && isKnownCurrency(currency) ? currency : null,
  };
  const client = createPublicClient(ports.apiUrl);
  const response = await client.post<ApiSchemas['VerifyResponse']>('/auth/verify', body);
  const { user, ...tokens } = response.data;
  return { user, tokens };
}

export async function revokeSession(ports: Ports, refreshToken: string): Promise<void> {
  await createPublicClient(ports.apiUrl).post('/auth/logout', undefined, {
    headers: { Authorization: `Bearer ${refreshToken}` },
  });
}
