// The token and its user, persisted on change.

import type { User } from '@highbeam/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PhoneStorage } from '../storage/phoneStorage';

/** `token` and `user` are both null while signed out. */
interface SessionState {
  token: string | null;
  user: User | null;
}

export type SessionStore = StoreApi<SessionState>;

export const SIGNED_OUT = { token: null, user: null };

export function createSessionStore(storage: PhoneStorage): SessionStore {
  const row = storage.getRow('session');
  const store = createStore<SessionState>(() => row.readValue() ?? SIGNED_OUT);
  store.subscribe(({ token, user }) => {
    if (token && user) void row.writeValue({ token, user });
    else void row.removeValue();
  });
  return store;
}
