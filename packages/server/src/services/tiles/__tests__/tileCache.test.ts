import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createTileCache } from '../tileCache';

function createPayload(fields = {}) {
  return { body: new Uint8Array(10), expiresAtMs: Infinity, ...fields };
}

function createSource(tileKeys, fields) {
  return {
    listTileKeys: () => tileKeys,
    loadPayload: vi.fn(async () => createPayload(fields)),
  };
}

test('concurrent misses share one load', async () => {
  const cache = createTileCache({ maxSizeBytes: 10_000 });
  const source = createSource(['a']);
  await Promise.all([1, 2, 3].map(() => cache.getPayload('key', 0, source)));
  expect(source.loadPayload).toHaveBeenCalledTimes(1);
});

test('a change to another tile keeps an entry', async () => {
  const cache = createTileCache({ maxSizeBytes: 10_000 });
  const source = createSource(['a', 'b']);
  await cache.getPayload('key', 0, source);
  cache.invalidateTile('c');
  await cache.getPayload('key', 0, source);
  expect(source.loadPayload).toHaveBeenCalledTimes(1);
});

test('a failed load is not cached', async () => {
  const cache = createTileCache({ maxSizeBytes: 10_000 });
  const source = createSource(['a']);
  source.loadPayload.mockRejectedValueOnce(new Error('timeout'));
  await expect(cache.getPayload('key', 0, source)).rejects.toThrow('timeout');
  expect(await cache.getPayload('key', 0, source)).toEqual(createPayload());
});

test('the least recently used entry is evicted at maxSizeBytes', async () => {
  const cache = createTileCache({
    maxSizeBytes: 250_000,
    maxChangedTileCount: 10,
  });
  const source = createSource(['a'], { body: new Uint8Array(100_000) });
  const loadedKeys = [];
  for (const key of ['first', 'second', 'first', 'third', 'first', 'second']) {
    source.loadPayload.mockClear();
    await cache.getPayload(key, 0, source);
    if (source.loadPayload.mock.calls.length > 0) loadedKeys.push(key);
  }
  expect(loadedKeys).toEqual(['first', 'second', 'third', 'second']);
});

test('a read sees every earlier write, in any interleaving of loads', async () => {
  const tileKeys = ['a', 'b', 'c', 'd'];
  const operationArbitrary = fc.oneof(
    fc.record({ writeKey: fc.constantFrom(...tileKeys) }),
    fc.record({
      readKeys: fc.subarray(tileKeys, { minLength: 1, maxLength: 2 }),
    }),
    fc.constant({ completesLoad: true })
  );
  const property = fc.asyncProperty(
    fc.scheduler(),
    fc.array(operationArbitrary, { minLength: 40, maxLength: 80 }),
    async (scheduler, operations) => {
      const cache = createTileCache({
        maxSizeBytes: 10_000,
        maxChangedTileCount: 3,
      });
      const writeCounts = { a: 0, b: 0, c: 0, d: 0 };
      const reads = [];
      for (const { writeKey, readKeys } of operations) {
        if (writeKey) {
          writeCounts[writeKey] += 1;
          cache.invalidateTile(writeKey);
        } else if (readKeys) {
          const snapshot = { ...writeCounts };
          const payload = cache.getPayload(readKeys.join(), 0, {
            listTileKeys: () => readKeys,
            loadPayload: () =>
              scheduler.schedule(Promise.resolve(createPayload({ snapshot }))),
          });
          reads.push({ readKeys, expected: snapshot, payload });
        } else if (scheduler.count() > 0) {
          await scheduler.waitNext(1);
        }
      }
      await scheduler.waitIdle();

      for (const { readKeys, expected, payload } of reads) {
        const { snapshot } = await payload;
        for (const key of readKeys) expect(snapshot[key]).toBe(expected[key]);
      }
    }
  );
  await fc.assert(property, { seed: 4, numRuns: 200 });
});
