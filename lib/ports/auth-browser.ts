export interface AuthBrowser {
  /** Resolves to the URL that redirected to `redirectUrl`, or null when the owner closed it. */
  openAuthSession(url: string, redirectUrl: string): Promise<string | null>;
  /** Returns the PKCE challenge of `codeVerifier`, by the S256 method. */
  createCodeChallenge(codeVerifier: string): Promise<string>;
}
