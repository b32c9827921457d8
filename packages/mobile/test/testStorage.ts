// In-memory phone storage that counts its writes and can fill up.

import type { KeyValueStorage } from '../src/platform/types';

export interface TestStorage extends KeyValueStorage {
  /** The stored rows. A test may read, add or damage them directly. */
  rows: Map<string, string>;
  /** Every successful `setItem`, in order. */
  writes: { key: string; characterCount: number }[];
  /** `setItem` rejects when the rows would exceed this many characters. */
  capacityCharacters: number;
  getUsedCharacters(): number;
}

export function createTestStorage(
  initialRows: Record<string, string> = {}
): TestStorage {
  const rows = new Map(Object.entries(initialRows));

  const storage: TestStorage = {
    rows,
    writes: [],
    capacityCharacters: Infinity,
    getUsedCharacters: () =>
      [...rows.values()].reduce((total, value) => total + value.length, 0),
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    async setItem(key, value) {
      const growth = value.length - (rows.get(key)?.length ?? 0);
      if (storage.getUsedCharacters() + growth > storage.capacityCharacters) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      rows.set(key, value);
      storage.writes.push({ key, characterCount: value.length });
    },
    async removeMany(keys) {
      for (const key of keys) rows.delete(key);
    },
  };
  return storage;
}
