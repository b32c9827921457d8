// Chooses the tiles to evict when the cache is over its bounds or the disk is full.

import type { EvictionPolicy } from '../storage/phoneStorage';
import type { RowName } from '../storage/schema';
import type { TileDemand } from './tileDemand';
import { getTileDistanceM } from './tileGeometry';
import type { TileLayer, TileRecord } from './tileLayer';

export const MAX_CACHED_TILE_COUNT = 1000;
/** About 25,000 cameras. */
export const MAX_CACHED_CHARACTERS = 5_000_000;

const CACHE_ROW_NAMES: RowName[] = ['cameras', 'events', 'cameraEtags'];

export interface TileEviction {
  /** Lists the tiles whose removal brings the cache within bounds; never a needed one. */
  listExcessTileIds(): string[];
  listEvictableKeys: EvictionPolicy;
}

export function createTileEviction(
  layers: TileLayer<TileRecord>[],
  demand: TileDemand
): TileEviction {
  const lastUseByTileId = new Map<string, number>();
  let useCount = 0;

  demand.store.subscribe(() => {
    useCount += 1;
    for (const tileId of demand.getNeededTileIds())
      lastUseByTileId.set(tileId, useCount);
  });

  function listCachedTileIds(): string[] {
    return [...new Set(layers.flatMap(layer => layer.listTileIds()))];
  }

  function countCharacters(tileId: string): number {
    return layers.reduce(
      (total, layer) => total + layer.getRow(tileId).getText().length,
      0
    );
  }

  /** Least recently needed first, then farthest from the user first. */
  function sortForEviction(tileIds: string[]): string[] {
    const { center } = demand.store.getState();
    return tileIds
      .map(tileId => ({
        tileId,
        lastUse: lastUseByTileId.get(tileId) ?? 0,
        distanceM: center ? getTileDistanceM(center, tileId) : 0,
      }))
      .sort(
        (first, second) =>
          first.lastUse - second.lastUse || second.distanceM - first.distanceM
      )
      .map(({ tileId }) => tileId);
  }

  function listUnneededTileIds(): string[] {
    const neededTileIds = demand.getNeededTileIds();
    return listCachedTileIds().filter(tileId => !neededTileIds.has(tileId));
  }

  return {
    listExcessTileIds() {
      const cachedTileIds = listCachedTileIds();
      let tileCount = cachedTileIds.length;
      let characterCount = cachedTileIds.reduce(
        (total, tileId) => total + countCharacters(tileId),
        0
      );
      const isOverBounds = () =>
        tileCount > MAX_CACHED_TILE_COUNT ||
        characterCount > MAX_CACHED_CHARACTERS;
      if (!isOverBounds()) return [];

      const excessTileIds: string[] = [];
      for (const tileId of sortForEviction(listUnneededTileIds())) {
        excessTileIds.push(tileId);
        tileCount -= 1;
        characterCount -= countCharacters(tileId);
        if (!isOverBounds()) break;
      }
      return excessTileIds;
    },
    // A cache row displaces only unneeded tiles; the user's data can displace all.
    listEvictableKeys(incomingRowName) {
      const isCacheRow = CACHE_ROW_NAMES.includes(incomingRowName);
      return sortForEviction(
        isCacheRow ? listUnneededTileIds() : listCachedTileIds()
      ).flatMap(tileId => layers.map(layer => layer.getRow(tileId).key));
    },
  };
}
