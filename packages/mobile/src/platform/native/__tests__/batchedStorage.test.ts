import { createBatchedStorage } from '../batchedStorage';

const SQLITE_MAX_VARIABLE_COUNT = 999;
const KEYS = Array.from({ length: 2345 }, (_, index) => `tile:${index}`);

function assertVariableCount(keys) {
  if (keys.length > SQLITE_MAX_VARIABLE_COUNT)
    throw new Error('too many SQL variables');
}

function createFixture() {
  const rows = new Map(KEYS.map(key => [key, `value of ${key}`]));
  const storage = createBatchedStorage({
    async getMany(keys) {
      assertVariableCount(keys);
      return Object.fromEntries(keys.map(key => [key, rows.get(key)]));
    },
    async removeMany(keys) {
      assertVariableCount(keys);
      keys.forEach(key => rows.delete(key));
    },
  });
  return { rows, storage };
}

describe('createBatchedStorage', () => {
  it('reads more keys than one SQL statement allows', async () => {
    const { rows, storage } = createFixture();
    expect(await storage.getMany(KEYS)).toEqual(Object.fromEntries(rows));
  });

  it('removes more keys than one SQL statement allows', async () => {
    const { rows, storage } = createFixture();
    await storage.removeMany(KEYS);
    expect(rows.size).toBe(0);
  });
});
