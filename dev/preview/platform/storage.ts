// The app's key-value storage, kept in localStorage. Its quota acts as the disk's.

import type { KeyValueStorage } from '../../../packages/mobile/src/platform/types';

export function createStorage(keyPrefix: string): KeyValueStorage {
  return {
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length)),
    getMany: async keys =>
      Object.fromEntries(
        keys.map(key => [key, localStorage.getItem(keyPrefix + key)])
      ),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeMany: async keys =>
      keys.forEach(key => localStorage.removeItem(keyPrefix + key)),
  };
}
