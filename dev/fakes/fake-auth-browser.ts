import type { AuthBrowser } from '@/lib/ports/auth-browser';

/** Answers the consent screen at once. The development server accepts any code. */
export class FakeAuthBrowser implements AuthBrowser {
  /** The query parameters of the redirect. Null closes the browser without one. */
  redirectParameters: Record<string, string> | null = { code: 'development-code' };
  readonly openedUrls: string[] = [];

  async openAuthSession(url: string, redirectUrl: string): Promise<string | null> {
    this.openedUrls.push(url);
    if (!this.redirectParameters) return null;
    const state = new URL(url).searchParams.get('state') ?? '';
    return `${redirectUrl}?${new URLSearchParams({ state, ...this.redirectParameters })}`;
  }

  async createCodeChallenge(codeVerifier: string): Promise<string> {
    return codeVerifier;
  }
}
