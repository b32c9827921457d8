// Key-value storage in AsyncStorage's SQLite database.

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';
import { createBatchedStorage } from './batchedStorage';

/** Changing the name orphans everything that users have stored. */
const DATABASE_NAME = 'highbeam';

export function createStorage(): KeyValueStorage {
  return createBatchedStorage(createAsyncStorage(DATABASE_NAME));
}
