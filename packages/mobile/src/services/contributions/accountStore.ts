// The signed-in account's stored rows. The whole state is swapped when the
// account changes, so one account's writes are never sent with another's token.

import { createStore } from 'zustand/vanilla';
import type { SessionStore } from '../session/sessionStore';
import type { PhoneStorage } from '../storage/phoneStorage';
import { ACCOUNT_ROW_NAMES, type RowValue } from '../storage/schema';
import type { ReadonlyStore } from '../types';

export type AccountRows = {
  [Name in (typeof ACCOUNT_ROW_NAMES)[number]]: RowValue<Name>;
};

export interface AccountState extends AccountRows {
  /** Null while signed out. */
  userId: string | null;
  token: string | null;
}

export interface AccountStore {
  store: ReadonlyStore<AccountState>;
  /** Updates `store` at once. Resolves false when a row could not be saved. */
  updateRows(changes: Partial<AccountRows>): Promise<boolean>;
}

export function createAccountStore(
  storage: PhoneStorage,
  session: SessionStore
): AccountStore {
  function loadAccount(): AccountState {
    const { token, user } = session.getState();
    // No row has an empty id, so each gives its default while signed out.
    const rowId = user?.id ?? '';
    return {
      userId: user?.id ?? null,
      token,
      ownCameras: storage.getRow('ownCameras', rowId).readValue(),
      ownEvents: storage.getRow('ownEvents', rowId).readValue(),
      ownVotes: storage.getRow('ownVotes', rowId).readValue(),
      failedWrites: storage.getRow('failedWrites', rowId).readValue(),
      writeQueue: storage.getRow('writeQueue', rowId).readValue(),
    };
  }

  const store = createStore(loadAccount);
  session.subscribe(({ token }, previousState) => {
    if (token !== previousState.token) store.setState(loadAccount());
  });

  return {
    store,
    async updateRows(changes) {
      const { userId } = store.getState();
      if (!userId) return false;
      const diskWrites = ACCOUNT_ROW_NAMES.flatMap(name => {
        const value = changes[name];
        return value ? [storage.getRow(name, userId).writeValue(value)] : [];
      });
      store.setState(changes);
      return (await Promise.all(diskWrites)).every(Boolean);
    },
  };
}
