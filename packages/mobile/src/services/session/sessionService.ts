// Sign-up, sign-in, sign-out, password reset and account deletion.

import { sessionSchema, userResponseSchema } from '@highbeam/shared';
import { createEmitter } from '../emitter';
import type { ServiceContext } from '../serviceContext';
import {
  ACCOUNT_CACHE_ROW_NAMES,
  ACCOUNT_ROW_NAMES,
  type RowName,
} from '../storage/schema';
import type { SessionService } from '../types';
import { SIGNED_OUT, type SessionStore } from './sessionStore';
import { createTokenRevoker } from './tokenRevoker';

export function createSessionService(
  context: ServiceContext,
  store: SessionStore
): SessionService {
  const { api, storage } = context;
  const expirations = createEmitter();
  const { revokeToken } = createTokenRevoker(context);
  let hasUndeliveredExpiry = false;

  async function endSession(
    rowNamesToRemove: readonly RowName[]
  ): Promise<void> {
    const { user } = store.getState();
    if (!user) return;
    store.setState(SIGNED_OUT);
    await Promise.all(
      rowNamesToRemove.map(name => storage.getRow(name, user.id).removeValue())
    );
  }

  /** The account's queue and failed writes stay for its next sign-in. */
  function signOut(): Promise<void> {
    const { token } = store.getState();
    if (token) revokeToken(token);
    return endSession(ACCOUNT_CACHE_ROW_NAMES);
  }

  /** Sends no token, so that a 401 for wrong credentials ends no session. */
  async function startSession(path: string, body: object): Promise<void> {
    const session = await api.requestData(
      { method: 'POST', path, body, token: null },
      sessionSchema
    );
    void signOut();
    hasUndeliveredExpiry = false;
    store.setState(session);
  }

  function deliverExpiry(): void {
    if (!hasUndeliveredExpiry || expirations.getListenerCount() === 0) return;
    hasUndeliveredExpiry = false;
    expirations.emit();
  }

  api.onTokenRejected(token => {
    if (token !== store.getState().token) return;
    void endSession(ACCOUNT_CACHE_ROW_NAMES);
    hasUndeliveredExpiry = true;
    deliverExpiry();
  });

  return {
    store,
    signUp: input => startSession('/auth/register', input),
    signIn: credentials => startSession('/auth/login', credentials),
    resetPassword: input => startSession('/auth/reset', input),
    requestResetCode: email =>
      api.requestNoContent({
        method: 'POST',
        path: '/auth/reset-code',
        body: { email },
      }),
    signOut,
    async deleteAccount() {
      const { token } = store.getState();
      await api.requestNoContent({ method: 'DELETE', path: '/account' });
      if (token === store.getState().token) await endSession(ACCOUNT_ROW_NAMES);
    },
    async refreshUser(signal) {
      const { token } = store.getState();
      if (!token) return;
      const { user } = await api.requestData(
        { path: '/account', signal },
        userResponseSchema
      );
      if (token === store.getState().token) store.setState({ user });
    },
    onSessionExpired(listener) {
      const unsubscribe = expirations.subscribe(listener);
      deliverExpiry();
      return unsubscribe;
    },
  };
}
