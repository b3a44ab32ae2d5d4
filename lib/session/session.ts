import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAuthenticatedClient, type SessionEndReason } from '@/lib/api/client';
import type { Ports } from '@/lib/ports';
import { openWorkspace, type WorkspaceHandle } from '@/lib/workspace/open-workspace';

import {
  type Credentials,
  deleteCredentials,
  deleteRefusedToken,
  loadCredentials,
  loadRefusedToken,
  saveCredentials,
  saveRefusedToken,
  saveTokens,
} from './credentials';
import { revokeSession, verifySignInCode } from './sign-in';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; credentials: Credentials; handle: WorkspaceHandle }
  // The workspace is suspended, and its screens keep their drafts behind Sign-in.
  | { status: 'expired'; credentials: Credentials; handle: WorkspaceHandle };

export interface Session {
  state: StoreApi<SessionState>;
  /** Opens the stored user's workspace, without the network. Does nothing once it has succeeded. */
  restore(): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Deletes the user's data from this device, including unsynced changes. */
  signOut(): Promise<void>;
  runBackgroundWork(): Promise<void>;
}

export function createSession(ports: Ports): Session {
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const transitionMutex = new Mutex();

  function isActive(credentials: Credentials): boolean {
    const current = state.getState();
    return current.status === 'signedIn' && current.credentials === credentials;
  }

  async function startSession(credentials: Credentials): Promise<void> {
    const api = createAuthenticatedClient({
      baseUrl: ports.apiUrl,
      tokens: credentials.tokens,
      onTokensChange: async (tokens) => {
        if (isActive(credentials)) await saveTokens(ports, tokens);
      },
      onSessionEnd: (reason) => {
        transitionMutex
          .runExclusive(() => endSession(credentials, reason))
          .catch(ports.reportError);
      },
    });
    const handle = await openWorkspace(ports, credentials.user, api);
    state.setState({ status: 'signedIn', credentials, handle }, true);
    ports.backgroundTask.register().catch(ports.reportError);
  }

  /** Returns to Sign-in. Unless the account is gone, the database stays for the next sign-in. */
  async function endSession(credentials: Credentials, reason: SessionEndReason): Promise<void> {
    const current = state.getState();
    if (current.status !== 'signedIn' || !isActive(credentials)) return;
    if (reason === 'accountDeleted') return signOut();
    state.setState({ ...current, status: 'expired' }, true);
    await saveRefusedToken(ports, credentials);
    await deleteCredentials(ports);
    await current.handle.suspend();
  }

  async function restore(): Promise<void> {
    if (state.getState().status !== 'loading') return;
    const credentials = await loadCredentials(ports);
    if (credentials) await startSession(credentials);
    else state.setState({ status: 'signedOut' }, true);
  }

  async function signIn(email: string, code: string): Promise<void> {
    const refusedToken = await loadRefusedToken(ports, email);
    const credentials = await verifySignInCode(ports, email, code, refusedToken);
    await saveCredentials(ports, credentials);
    if (refusedToken) await deleteRefusedToken(ports);
    const previous = state.getState();
    if (previous.status === 'expired') await previous.handle.close();
    await startSession(credentials);
  }

  async function signOut(): Promise<void> {
    const current = state.getState();
    if (current.status !== 'signedIn') return;
    await deleteCredentials(ports);
    state.setState({ status: 'signedOut' }, true);
    // Sign-out must work offline. An unrevoked session expires on the server.
    revokeSession(ports, current.credentials.tokens.refresh_token).catch(noop);
    await current.handle.destroy();
    await ports.backgroundTask.unregister();
  }

  return {
    state,
    restore: () => transitionMutex.runExclusive(restore),
    signIn: (email, code) => transitionMutex.runExclusive(() => signIn(email, code)),
    signOut: () => transitionMutex.runExclusive(signOut),
    async runBackgroundWork() {
      await transitionMutex.runExclusive(restore);
      const current = state.getState();
      if (current.status === 'signedIn') await current.handle.runBackgroundWork();
    },
  };
}
