import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '@/lib/ports/auth-browser';

export const authBrowser: AuthBrowser = {
  async openAuthSession(url, redirectUrl) {
    const result = await openAuthSessionAsync(url, redirectUrl);
    return result.type === 'success' ? result.url : null;
  },
  async createCodeChallenge(codeVerifier) {
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
      encoding: CryptoEncoding.BASE64,
    });
    return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  },
};
