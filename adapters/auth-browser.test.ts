import { authBrowser } from './auth-browser';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  CryptoEncoding: { BASE64: 'base64' },
  digestStringAsync: async (algorithm: string, text: string, { encoding }: { encoding: string }) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest(encoding),
}));

test('the code challenge matches the example in RFC 7636', async () => {
  const challenge = await authBrowser.createCodeChallenge(
    'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
  );

  expect(challenge).toBe('E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM');
});
