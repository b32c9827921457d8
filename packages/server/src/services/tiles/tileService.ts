// Serves tiles from the cache, and keeps the cache in step with the writes of
// every instance.

import type { TileChange, TileKind } from '@highbeam/shared';
import { EventEmitter } from 'node:events';
import type { ServerContext } from '../../context';
import { createTileCache } from './tileCache';
import { formatTileKey } from './tileChannel';
import { startTileListener } from './tileListener';
import { encodeTilePayload, type TilePayload } from './tilePayload';
import { queryCameraTiles, queryEventTiles } from './tileQueries';
import { createTileWriter, type TileWriter } from './tileWriter';

interface TileRequest {
  kind: TileKind;
  prefixes: readonly string[];
  acceptsGzip: boolean;
}

/** Each event is emitted after the cache has been invalidated for it. */
export type TileChangeEmitter = EventEmitter<{
  change: [TileChange];
  /** Any tile may have changed. */
  reset: [];
}>;

export interface TileService extends TileWriter {
  changes: TileChangeEmitter;
  readTiles(request: TileRequest): Promise<TilePayload>;
  stop(): Promise<void>;
}

export async function startTileService({
  database,
  settings,
  logger,
  now,
}: Omit<ServerContext, 'tiles' | 'mailer'>): Promise<TileService> {
  const cache = createTileCache();
  const changes: TileChangeEmitter = new EventEmitter();
  const listener = await startTileListener({
    settings,
    logger,
    onChange(change) {
      cache.invalidateTile(formatTileKey(change.kind, change.tile));
      changes.emit('change', change);
    },
    onReset() {
      cache.invalidateAll();
      changes.emit('reset');
    },
  });

  function readTiles({ kind, prefixes, acceptsGzip }: TileRequest) {
    const readAt = now();
    async function loadPayload() {
      const content = await (kind === 'cameras'
        ? queryCameraTiles(database, prefixes)
        : queryEventTiles(database, prefixes, readAt));
      return encodeTilePayload(content, acceptsGzip);
    }
    // Without notifications, another instance's write would go unnoticed.
    if (!listener.isListening()) return loadPayload();

    const cacheKey = [kind, acceptsGzip, ...prefixes].join();
    return cache.getPayload(cacheKey, readAt.getTime(), {
      listTileKeys: () => prefixes.map(prefix => formatTileKey(kind, prefix)),
      loadPayload,
    });
  }

  return {
    ...createTileWriter(database, cache.invalidateTile),
    changes,
    readTiles,
    stop: listener.stop,
  };
}
