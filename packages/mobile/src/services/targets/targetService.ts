// Answers queries for cameras and events from the cached tiles, with the user's
// queued and just-confirmed changes laid over them.

import {
  cameraDetailResponseSchema,
  getDistanceM,
  getTileId,
  splitAtAntimeridian,
  type Bounds,
  type LatLng,
  type Target,
} from '@highbeam/shared';
import { createStore } from 'zustand/vanilla';
import type { AccountStore } from '../contributions/accountStore';
import type { ServiceContext } from '../serviceContext';
import { watchExpiries } from '../sync/expiryWatch';
import type { TileCache } from '../tiles/tileCache';
import type { TileDemand } from '../tiles/tileDemand';
import type { TargetService } from '../types';
import type { ConfirmedChanges } from './confirmedChanges';
import { getQueuedChanges } from './queuedChanges';

interface TargetSources {
  account: AccountStore;
  cache: TileCache;
  confirmedChanges: ConfirmedChanges;
  demand: TileDemand;
}

export interface TileTargetService extends TargetService {
  findInTiles(tileIds: readonly string[]): Target[];
  isTileLoaded(tileId: string): boolean;
}

function isInBounds({ lat, lng }: LatLng, bounds: Bounds): boolean {
  return splitAtAntimeridian(bounds).some(
    box =>
      lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east
  );
}

function getExpiryMs(target: Target): number {
  return target.kind === 'event' ? target.expiresAtMs : Infinity;
}

export function createTargetService(
  context: ServiceContext,
  { account, cache, confirmedChanges, demand }: TargetSources
): TileTargetService {
  const { clock } = context.platform;
  const { cameras, events } = cache.layers;
  const store = createStore(() => ({ revision: 0 }));
  let overrides = buildOverrides();

  function buildOverrides() {
    const targetsById = new Map([
      ...confirmedChanges.listChanges(),
      ...getQueuedChanges(account.store.getState(), cameras.findTarget),
    ]);
    return {
      targetsById,
      targets: [...targetsById.values()].filter(target => target !== null),
    };
  }

  function incrementRevision(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function refreshOverrides(): void {
    overrides = buildOverrides();
    incrementRevision();
  }

  /** Applies the overrides that satisfy `matchesQuery`, and drops expired events. */
  function mergeResults(
    cachedTargets: Target[],
    matchesQuery: (target: Target) => boolean
  ): Target[] {
    const nowMs = clock.now();
    return cachedTargets
      .filter(target => !overrides.targetsById.has(target.id))
      .concat(overrides.targets.filter(matchesQuery))
      .filter(target => getExpiryMs(target) > nowMs);
  }

  function findTarget(id: string): Target | null {
    const target = overrides.targetsById.has(id)
      ? overrides.targetsById.get(id)
      : (events.findTarget(id) ?? cameras.findTarget(id));
    return target && getExpiryMs(target) > clock.now() ? target : null;
  }

  cache.onChange(refreshOverrides);
  confirmedChanges.onChange(refreshOverrides);
  account.store.subscribe(({ writeQueue }, previousState) => {
    if (writeQueue.length + previousState.writeQueue.length > 0)
      refreshOverrides();
  });
  watchExpiries(
    context,
    () =>
      [...events.listParsedTargets(), ...overrides.targets].map(getExpiryMs),
    incrementRevision
  );

  return {
    store,
    findTarget,
    findInRadius: (center, radiusM) =>
      mergeResults(
        cameras
          .findInRadius(center, radiusM)
          .concat(events.findInRadius(center, radiusM)),
        target => getDistanceM(center, target) <= radiusM
      ),
    findInBounds: bounds =>
      mergeResults(
        cameras.findInBounds(bounds).concat(events.findInBounds(bounds)),
        target => isInBounds(target, bounds)
      ),
    findInTiles: tileIds =>
      mergeResults(
        cameras.findInTiles(tileIds).concat(events.findInTiles(tileIds)),
        target => tileIds.includes(getTileId(target))
      ),
    findEvent: id =>
      findTarget(id)?.kind === 'event'
        ? (confirmedChanges.findEvent(id) ?? events.findRecord(id))
        : null,
    isTileLoaded: cameras.hasTile,
    isAreaLoaded: position => cameras.hasTile(getTileId(position)),
    setUserPosition: demand.setUserPosition,
    setViewport: demand.setViewport,
    async fetchCameraDetail(id) {
      const { camera } = await context.api.requestData(
        { path: `/cameras/${id}` },
        cameraDetailResponseSchema
      );
      return camera;
    },
  };
}
