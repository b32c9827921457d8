// A bounded cache of encoded tile responses. Each invalidation increments a
// version, and an entry is valid only while none of its tiles has changed since
// the version at which its query started. A write that races a fill therefore
// invalidates that fill.

import { LRUCache } from 'lru-cache';
import type { TilePayload } from './tilePayload';

// Estimates of the heap that an entry occupies besides its body.
const ENTRY_OVERHEAD_BYTES = 800;
const TILE_KEY_OVERHEAD_BYTES = 64;

export interface TileCacheLimits {
  maxSizeBytes: number;
  maxChangedTileCount: number;
}

const DEFAULT_LIMITS: TileCacheLimits = {
  maxSizeBytes: 96 * 1024 * 1024,
  maxChangedTileCount: 100_000,
};

interface TileSource {
  listTileKeys(): string[];
  loadPayload(): Promise<TilePayload>;
}

interface CacheEntry {
  version: number;
  tileKeys: string[];
  payload: Promise<TilePayload>;
}

export interface TileCache {
  /** Concurrent misses of one `key` share a single call to `loadPayload`. */
  getPayload(
    key: string,
    nowMs: number,
    source: TileSource
  ): Promise<TilePayload>;
  invalidateTile(tileKey: string): void;
  invalidateAll(): void;
}

export function createTileCache(limits = DEFAULT_LIMITS): TileCache {
  const entries = new LRUCache<string, CacheEntry>({
    maxSize: limits.maxSizeBytes,
  });
  const changeVersions = new Map<string, number>();
  let version = 0;

  function isCurrent(entry: CacheEntry): boolean {
    return (
      entry.version === version ||
      entry.tileKeys.every(
        tileKey => (changeVersions.get(tileKey) ?? 0) <= entry.version
      )
    );
  }

  async function fillEntry(key: string, source: TileSource) {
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
      if (changeVersions.size >= limits.maxChangedTileCount) invalidateAll();
      version += 1;
      changeVersions.set(tileKey, version);
    },
    invalidateAll,
  };
}
