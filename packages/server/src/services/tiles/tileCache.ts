// A bounded cache of tile responses or fragments. Each invalidation increments a
// version, and an entry is valid only while none of its tiles has changed since
// the version at which its load started. A write that races a fill therefore
// invalidates that fill.

import { LRUCache } from 'lru-cache';
import type { TileFragment } from './tileFragments';

// Estimates of the heap that an entry occupies besides its body.
const ENTRY_OVERHEAD_BYTES = 800;
const TILE_KEY_OVERHEAD_BYTES = 64;

interface TileCacheLimits {
  maxSizeBytes: number;
  /** The cache is emptied when this many tiles have changed. */
  maxChangedTileCount?: number;
}

interface TileSource<Payload> {
  listTileKeys(): string[];
  loadPayload(): Promise<Payload>;
}

interface CacheEntry<Payload> {
  version: number;
  tileKeys: string[];
  payload: Promise<Payload>;
}

export interface TileCache<Payload> {
  /** Concurrent misses of one `key` share a single call to `loadPayload`. */
  getPayload(
    key: string,
    nowMs: number,
    source: TileSource<Payload>
  ): Promise<Payload>;
  invalidateTile(tileKey: string): void;
  invalidateAll(): void;
}

export function createTileCache<Payload extends TileFragment>({
  maxSizeBytes,
  maxChangedTileCount = 100_000,
}: TileCacheLimits): TileCache<Payload> {
  const entries = new LRUCache<string, CacheEntry<Payload>>({
    maxSize: maxSizeBytes,
  });
  const changeVersions = new Map<string, number>();
  let version = 0;

  function isCurrent(entry: CacheEntry<Payload>): boolean {
    return (
      entry.version === version ||
      entry.tileKeys.every(
        tileKey => (changeVersions.get(tileKey) ?? 0) <= entry.version
      )
    );
  }

  async function fillEntry(key: string, source: TileSource<Payload>) {
    const tileKeys = source.listTileKeys();
    const entry = { version, tileKeys, payload: source.loadPayload() };
    const overheadBytes =
      ENTRY_OVERHEAD_BYTES + tileKeys.length * TILE_KEY_OVERHEAD_BYTES;
    entries.set(key, entry, { size: overheadBytes });
    try {
      const payload = await entry.payload;
      if (entries.peek(key) === entry) {
        // A copy, because the LRU updates an entry's size only for a new value.
        const size = overheadBytes + payload.body.byteLength;
        entries.set(key, { ...entry }, { size });
      }
      return payload;
    } catch (error) {
      if (entries.peek(key) === entry) entries.delete(key);
      throw error;
    }
  }

  function invalidateAll(): void {
    entries.clear();
    changeVersions.clear();
  }

  return {
    async getPayload(key, nowMs, source) {
      const entry = entries.get(key);
      if (entry && isCurrent(entry)) {
        const payload = await entry.payload;
        if (nowMs < payload.expiresAtMs) return payload;
      }
      return fillEntry(key, source);
    },
    invalidateTile(tileKey) {
      if (changeVersions.size >= maxChangedTileCount) invalidateAll();
      version += 1;
      changeVersions.set(tileKey, version);
    },
    invalidateAll,
  };
}
