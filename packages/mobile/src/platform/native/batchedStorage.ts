// Splits multi-key operations into batches. AsyncStorage binds one SQL variable
// per key, and SQLite allows 999 per statement before Android 12.

import type { KeyValueStorage } from '../types';

const MAX_BATCH_SIZE = 500;

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < keys.length; index += MAX_BATCH_SIZE) {
    batches.push(keys.slice(index, index + MAX_BATCH_SIZE));
  }
  return batches;
}

export function createBatchedStorage(
  database: KeyValueStorage
): KeyValueStorage {
  return {
    getAllKeys: () => database.getAllKeys(),
    setItem: (key, value) => database.setItem(key, value),
    async getMany(keys) {
      const results = await Promise.all(
        splitIntoBatches(keys).map(batch => database.getMany(batch))
      );
      return Object.assign({}, ...results);
    },
    async removeMany(keys) {
      await Promise.all(
        splitIntoBatches(keys).map(batch => database.removeMany(batch))
      );
    },
  };
}
