// Keeps the needed tiles fresh: by live message, by polling where no socket
// works, and by age everywhere else.

import {
  MINUTE_MS,
  TILE_KINDS,
  type TileChange,
  type TileKind,
} from '@highbeam/shared';
import type { ServiceContext } from '../serviceContext';
import { repeatWhileOpen } from '../sync/gates';
import { createWorker } from '../sync/worker';
import { createLiveSocket } from './liveSocket';
import type { TileCache } from './tileCache';
import type { TileDemand } from './tileDemand';

const MAX_TILE_AGES_MS: Record<TileKind, number> = {
  cameras: 30 * MINUTE_MS,
  events: 15 * MINUTE_MS,
};
const POLL_INTERVALS_MS: Record<TileKind, number> = {
  cameras: 5 * MINUTE_MS,
  events: 30_000,
};
const AGE_CHECK_INTERVAL_MS = 10_000;

export interface TileSync {
  /** Reloads the tile now if it is needed, and otherwise when it next is. */
  invalidateTile(change: TileChange): void;
  /** Loads tiles that are missing or old. Resolves also when a request fails. */
  prefetchTiles(
    tileIds: readonly string[],
    signal?: AbortSignal
  ): Promise<void>;
}

export function createTileSync(
  context: ServiceContext,
  { loaders }: TileCache,
  demand: TileDemand
): TileSync {
  const { clock, push } = context.platform;

  const socket = createLiveSocket(context, {
    onTileChanged: invalidateTile,
    onTilesSubscribed(tileIds) {
      for (const kind of TILE_KINDS) loaders[kind].markUnvalidated(tileIds);
      wakeWorkers();
    },
  });

  const workers = TILE_KINDS.map(kind =>
    createWorker({
      clock,
      gate: context.networkGate,
      findNextJob: () => planNextRequest(kind),
      runJob: loaders[kind].loadTiles,
    })
  );

  function planNextRequest(kind: TileKind): string[] | undefined {
    const { areaTileIds, viewportTileIds, activeRouteTileIds } =
      demand.store.getState();
    const polledTileIds = demand
      .listLiveTileIds()
      .filter(tileId => !socket.isSubscribed(tileId));
    const getMaxAgeMs = (tileId: string) =>
      polledTileIds.includes(tileId)
        ? POLL_INTERVALS_MS[kind]
        : MAX_TILE_AGES_MS[kind];
    const { planRequest } = loaders[kind];
    return (
      planRequest({ tileIds: areaTileIds, getMaxAgeMs }) ??
      planRequest({ tileIds: viewportTileIds, getMaxAgeMs }) ??
      // A route's tiles are refreshed as the area around the car reaches them.
      planRequest({ tileIds: activeRouteTileIds, getMaxAgeMs: () => Infinity })
    );
  }

  function wakeWorkers(): void {
    for (const worker of workers) worker.wake();
  }

  function invalidateTile({ kind, tile }: TileChange): void {
    loaders[kind].markOutdated([tile]);
    wakeWorkers();
  }

  demand.store.subscribe(() => {
    socket.setTiles(demand.listLiveTileIds());
    wakeWorkers();
  });
  repeatWhileOpen(
    context.networkGate,
    clock,
    AGE_CHECK_INTERVAL_MS,
    wakeWorkers
  );

  // Push only adds to the socket and polling, so a failed registration is ignored.
  push?.register().catch(() => {});
  push?.onMessage(invalidateTile);

  return {
    invalidateTile,
    async prefetchTiles(tileIds, signal) {
      await Promise.allSettled(
        TILE_KINDS.map(kind =>
          loaders[kind].loadGroup(
            { tileIds, getMaxAgeMs: () => POLL_INTERVALS_MS[kind] },
            signal
          )
        )
      );
    },
  };
}
