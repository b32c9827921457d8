// Requests the tiles of one layer and tracks how fresh each is. Requests run one
// at a time, so an older response cannot overwrite a newer one.

import { getTileId, MAX_TILES_PER_REQUEST } from '@highbeam/shared';
import type { z } from 'zod';
import { createSerialRunner } from '../../helpers/serialRunner';
import type { Clock } from '../../platform/types';
import { hasErrorCode } from '../apiError';
import type { ApiClient } from '../http/apiClient';
import type { EtagCache } from './etagCache';
import type { TileLayer, TileRecord } from './tileLayer';

/** After a timeout, the link counts as weak for a while and gets small requests. */
const WEAK_LINK_DURATION_MS = 120_000;
const WEAK_LINK_TILES_PER_REQUEST = 4;

interface TileLoaderOptions<Item extends TileRecord> {
  api: ApiClient;
  clock: Clock;
  etags: EtagCache;
  layer: TileLayer<Item>;
  responseSchema: z.ZodType<Item[]>;
  onTilesChanged(): void;
  /** Receives the tiles of a completed request that were not invalidated during it. */
  onTilesValidated(tileIds: string[]): void;
}

/** Tiles that are requested together, and how old each may become. */
export interface TileGroup {
  /** The most urgent first. */
  tileIds: readonly string[];
  getMaxAgeMs(tileId: string): number;
}

export interface TileLoader {
  /** Returns the tiles of the next request that `group` needs, if it needs one. */
  planRequest(group: TileGroup): string[] | undefined;
  loadTiles(tileIds: string[], signal?: AbortSignal): Promise<void>;
  /** Makes every request that `group` needs, once the running request has ended. */
  loadGroup(group: TileGroup, signal?: AbortSignal): Promise<void>;
  /** Marks tiles that may have changed. */
  markUnvalidated(tileIds: readonly string[]): void;
  /** Marks tiles that are known to differ from the server's. */
  markOutdated(tileIds: readonly string[]): void;
}

function groupByTile<Item extends TileRecord>(
  tileIds: string[],
  records: Item[]
) {
  const recordsByTileId = new Map<string, Item[]>(
    tileIds.map(tileId => [tileId, []])
  );
  for (const record of records)
    recordsByTileId.get(getTileId(record))?.push(record);
  return recordsByTileId;
}

export function createTileLoader<Item extends TileRecord>(
  options: TileLoaderOptions<Item>
): TileLoader {
  const { api, clock, etags, layer } = options;
  const runSerially = createSerialRunner();
  /** Set when a request starts, so that an invalidation during it still counts. */
  const validatedAtMsByTileId = new Map<string, number>();
  let lastTimeoutAtMs = -Infinity;

  function markUnvalidated(tileIds: readonly string[]): void {
    for (const tileId of tileIds) validatedAtMsByTileId.delete(tileId);
  }

  /** An empty camera tile is stored, since it tells "no cameras" from "no data". */
  function needsRow(records: Item[]): boolean {
    return layer.kind === 'cameras' || records.length > 0;
  }

  /** Tells whether a 304 would leave the tile complete, in memory and on disk. */
  function isIntact(tileId: string): boolean {
    return (
      (layer.hasTile(tileId) || !needsRow([])) && layer.getRow(tileId).isSaved()
    );
  }

  async function applyResponse(
    tileIds: string[],
    allRecords: Item[]
  ): Promise<void> {
    const changedTiles = [...groupByTile(tileIds, allRecords)].filter(
      ([tileId, records]) => {
        const row = layer.getRow(tileId);
        return needsRow(records)
          ? !row.hasValue(records) || !row.isSaved()
          : layer.hasTile(tileId);
      }
    );
    if (changedTiles.length === 0) return;
    etags.dropEtags(changedTiles.map(([tileId]) => tileId));
    const diskWrites = changedTiles.map(([tileId, records]) =>
      needsRow(records)
        ? layer.replaceTile(tileId, records)
        : layer.removeTile(tileId)
    );
    options.onTilesChanged();
    await Promise.all(diskWrites);
  }

  async function requestTiles(
    unsortedTileIds: string[],
    signal?: AbortSignal
  ): Promise<void> {
    // Sorted ids give equal requests equal URLs, which a CDN can share.
    const tileIds = [...unsortedTileIds].sort();
    for (const tileId of tileIds)
      validatedAtMsByTileId.set(tileId, clock.now());
    try {
      const response = await api.requestIfChanged(
        { path: `/${layer.kind}`, params: { geohash: tileIds.join() }, signal },
        options.responseSchema,
        tileIds.every(isIntact) ? etags.findEtag(tileIds) : undefined
      );
      if (response) await applyResponse(tileIds, response.data);
      if (response?.etag && tileIds.every(isIntact))
        etags.saveEtag(tileIds, response.etag);
    } catch (error) {
      markUnvalidated(tileIds);
      if (hasErrorCode(error, 'timeout')) lastTimeoutAtMs = clock.now();
      throw error;
    }
    options.onTilesValidated(
      tileIds.filter(tileId => validatedAtMsByTileId.has(tileId))
    );
  }

  function planRequest({
    tileIds,
    getMaxAgeMs,
  }: TileGroup): string[] | undefined {
    const nowMs = clock.now();
    const dueTileIds = tileIds.filter(tileId => {
      const validatedAtMs = validatedAtMsByTileId.get(tileId);
      // The age is negative after the phone's clock is set back.
      return (
        validatedAtMs === undefined ||
        Math.abs(nowMs - validatedAtMs) >= getMaxAgeMs(tileId)
      );
    });
    if (dueTileIds.length === 0) return undefined;
    const isLinkWeak =
      Math.abs(nowMs - lastTimeoutAtMs) < WEAK_LINK_DURATION_MS;
    const maxTileCount = isLinkWeak
      ? WEAK_LINK_TILES_PER_REQUEST
      : MAX_TILES_PER_REQUEST;

    // After a restart or a reconnect, repeating an earlier request costs a 304.
    const unvalidatedTileIds = dueTileIds.filter(
      tileId => !validatedAtMsByTileId.has(tileId) && isIntact(tileId)
    );
    const earlierRequest =
      unvalidatedTileIds.length > 0 &&
      etags.findCoveringRequest(unvalidatedTileIds);
    if (earlierRequest && earlierRequest.length <= maxTileCount)
      return earlierRequest;

    // Requesting the whole group yields one ETag that revalidates all of it.
    const isMostlyDue = dueTileIds.length > tileIds.length / 2;
    return isMostlyDue && tileIds.length <= maxTileCount
      ? [...tileIds]
      : dueTileIds.slice(0, maxTileCount);
  }

  async function requestGroup(
    group: TileGroup,
    signal?: AbortSignal
  ): Promise<void> {
    const requestedTileIds = planRequest(group);
    if (!requestedTileIds) return;
    await requestTiles(requestedTileIds, signal);
    const tileIds = group.tileIds.filter(
      tileId => !requestedTileIds.includes(tileId)
    );
    await requestGroup({ ...group, tileIds }, signal);
  }

  return {
    planRequest,
    loadTiles: (tileIds, signal) =>
      runSerially(() => requestTiles(tileIds, signal)),
    loadGroup: (group, signal) =>
      runSerially(() => requestGroup(group, signal)),
    markUnvalidated,
    markOutdated(tileIds) {
      markUnvalidated(tileIds);
      etags.dropEtags(tileIds);
    },
  };
}
