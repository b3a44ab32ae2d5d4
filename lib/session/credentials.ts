import type { Tokens } from '@/lib/api/client';
import type { User } from '@/lib/api/types';
import type { Ports } from '@/lib/ports';

const TOKENS_KEY = 'session.tokens';
// The iOS keychain outlives the app. The user is stored outside it, so a reinstall signs out.
const USER_KEY = 'session.user';
const REFUSED_TOKEN_KEY = 'session.refusedToken';

export interface Credentials {
  tokens: Tokens;
  user: User;
}

export async function loadCredentials(ports: Ports): Promise<Credentials | null> {
  const [tokensJson, userJson] = await Promise.all([
    ports.secureStorage.getItem(TOKENS_KEY),
    ports.settingsStorage.getItem(USER_KEY),
  ]);
  if (!tokensJson || !userJson) return null;
  return { tokens: JSON.parse(tokensJson), user: JSON.parse(userJson) };
}

export function saveTokens(ports: Ports, tokens: Tokens): Promise<void> {
  return ports.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export async function saveCredentials(ports: Ports, credentials: Credentials): Promise<void> {
  // An interrupted save must not pair the new tokens with a previous user's database.
  await ports.settingsStorage.removeItem(USER_KEY);
  await saveTokens(ports, credentials.tokens);
  await ports.settingsStorage.setItem(USER_KEY, JSON.stringify(credentials.user));
}

export async function deleteCredentials(ports: Ports): Promise<void> {
  await ports.settingsStorage.removeItem(USER_KEY);
  await ports.secureStorage.removeItem(TOKENS_KEY);
}

/** If a server restore lost the account, this token gets its id back at the next sign-in. */
export function saveRefusedToken(ports: Ports, { user, tokens }: Credentials): Promise<void> {
  const entry = { email: user.email, token: tokens.refresh_token };
  return ports.secureStorage.setItem(REFUSED_TOKEN_KEY, JSON.stringify(entry));
}

/** Returns null for any other `email`, whose user must not get the account's database. */
export async function loadRefusedToken(ports: Ports, email: string): Promise<string | null> {
  const entry = JSON.parse((await ports.secureStorage.getItem(REFUSED_TOKEN_KEY)) ?? 'null');
  return entry?.email === email.trim().toLowerCase() ? entry.token : null;
}

export function deleteRefusedToken(ports: Ports): Promise<void> {
  return ports.secureStorage.removeItem(REFUSED_TOKEN_KEY);
}
