// Serves tiles from the cache, and keeps the cache in step with the writes of
// every instance.

import type { TileChange, TileKind } from '@highbeam/shared';
import { EventEmitter } from 'node:events';
import type { ServerContext } from '../../context';
import { createTileCache, type TileCache } from './tileCache';
import { formatTileKey } from './tileChannel';
import {
  createFragmentLoader,
  normalizePrefixes,
  type TileFragment,
} from './tileFragments';
import { startTileListener } from './tileListener';
import { encodeTilePayload, type TilePayload } from './tilePayload';
import { queryCameraTiles, queryEventTiles } from './tileQueries';
import { createTileWriter, type TileWriter } from './tileWriter';

const RESPONSE_CACHE_LIMITS = { maxSizeBytes: 64 * 1024 * 1024 };
const FRAGMENT_CACHE_LIMITS = { maxSizeBytes: 32 * 1024 * 1024 };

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
  const responseCache = createTileCache<TilePayload>(RESPONSE_CACHE_LIMITS);
  const fragmentCache = createTileCache<TileFragment>(FRAGMENT_CACHE_LIMITS);

  function invalidateTile(tileKey: string): void {
    responseCache.invalidateTile(tileKey);
    fragmentCache.invalidateTile(tileKey);
  }

  const changes: TileChangeEmitter = new EventEmitter();
  const listener = await startTileListener({
    settings,
    logger,
    onChange(change) {
      invalidateTile(formatTileKey(change.kind, change.tile));
      changes.emit('change', change);
    },
    onReset() {
      responseCache.invalidateAll();
      fragmentCache.invalidateAll();
      changes.emit('reset');
    },
  });

  function readTiles({ kind, prefixes, acceptsGzip }: TileRequest) {
    const readAt = now();

    function readThroughCache<Payload>(
      cache: TileCache<Payload>,
      key: string,
      coveredPrefixes: readonly string[],
      loadPayload: () => Promise<Payload>
    ): Promise<Payload> {
      // Without notifications, another instance's write would go unnoticed.
      if (!listener.isListening()) return loadPayload();
      return cache.getPayload(`${kind} ${key}`, readAt.getTime(), {
        listTileKeys: () =>
          coveredPrefixes.map(prefix => formatTileKey(kind, prefix)),
        loadPayload,
      });
    }

    async function buildResponse(): Promise<TilePayload> {
      const loadFragment = createFragmentLoader(missingPrefixes =>
        kind === 'cameras'
          ? queryCameraTiles(database, missingPrefixes)
          : queryEventTiles(database, missingPrefixes, readAt)
      );
      const fragments = await Promise.all(
        normalizePrefixes(prefixes).map(prefix =>
          readThroughCache(fragmentCache, prefix, [prefix], () =>
            loadFragment(prefix)
          )
        )
      );
      return encodeTilePayload(kind, fragments, acceptsGzip);
    }

    const responseKey = `${acceptsGzip} ${prefixes.join()}`;
    return readThroughCache(
      responseCache,
      responseKey,
      prefixes,
      buildResponse
    );
  }

  return {
    ...createTileWriter(database, invalidateTile),
    changes,
    readTiles,
    stop: listener.stop,
  };
}
