// Changes that the server has confirmed but the cached tiles do not show yet.
// Each stays on the map until its tiles have been reloaded.

import {
  getTileId,
  type RoadEvent,
  type Target,
  type TargetKind,
  type TargetResponse,
  type TileKind,
} from '@highbeam/shared';
import type { Clock } from '../../platform/types';
import { createEmitter } from '../emitter';
import type { TileCache } from '../tiles/tileCache';
import type { TileSync } from '../tiles/tileSync';
import { convertCamera, convertEvent } from './conversions';

/** How long another server instance may go on serving the tile without the change. */
const MAX_REPLICATION_LAG_MS = 5000;

const TILE_KINDS_BY_TARGET_KIND: Record<TargetKind, TileKind> = {
  camera: 'cameras',
  event: 'events',
};

interface Change {
  kind: TileKind;
  /** Null when the target was deleted or hidden. */
  target: Target | null;
  event?: RoadEvent;
  confirmedAtMs: number;
  /** The target's tile, and its previous one when it moved. */
  outdatedTileIds: Set<string>;
}

export interface ConfirmedChanges {
  recordResult(response: TargetResponse): void;
  recordRemoval(kind: TargetKind, id: string): void;
  listChanges(): [id: string, target: Target | null][];
  findEvent(id: string): RoadEvent | undefined;
  onChange(listener: () => void): void;
}

export function createConfirmedChanges(
  clock: Clock,
  cache: TileCache,
  sync: TileSync
): ConfirmedChanges {
  const changesByTargetId = new Map<string, Change>();
  const updates = createEmitter();

  function recordChange(
    targetKind: TargetKind,
    id: string,
    target: Target | null,
    event?: RoadEvent
  ): void {
    const kind = TILE_KINDS_BY_TARGET_KIND[targetKind];
    const versions = [
      target,
      changesByTargetId.get(id)?.target,
      cache.layers[kind].findTarget(id),
    ];
    const tileIds = versions.flatMap(version =>
      version ? [getTileId(version)] : []
    );
    const outdatedTileIds = new Set(tileIds);
    changesByTargetId.set(id, {
      kind,
      target,
      event,
      confirmedAtMs: clock.now(),
      outdatedTileIds,
    });
    updates.emit();
    for (const tile of outdatedTileIds) sync.invalidateTile({ kind, tile });
  }

  /** Tells whether the tiles came from an instance that lacks the change so far. */
  function areTilesLagging(id: string, change: Change): boolean {
    if (clock.now() - change.confirmedAtMs > MAX_REPLICATION_LAG_MS)
      return false;
    const isCached = cache.layers[change.kind].findTarget(id) !== null;
    return isCached !== (change.target !== null);
  }

  cache.onValidation(({ kind, tileIds }) => {
    for (const [id, change] of changesByTargetId) {
      if (change.kind !== kind || areTilesLagging(id, change)) continue;
      for (const tileId of tileIds) change.outdatedTileIds.delete(tileId);
      if (change.outdatedTileIds.size > 0) continue;
      changesByTargetId.delete(id);
      updates.emit();
    }
  });

  return {
    recordResult(response) {
      if ('event' in response) {
        return recordChange(
          'event',
          response.event.id,
          convertEvent(response.event),
          response.event
        );
      }
      const { camera } = response;
      recordChange(
        'camera',
        camera.id,
        camera.status === 'hidden' ? null : convertCamera(camera)
      );
    },
    recordRemoval: (kind, id) => recordChange(kind, id, null),
    listChanges: () =>
      [...changesByTargetId].map(([id, { target }]) => [id, target]),
    findEvent: id => changesByTargetId.get(id)?.event,
    onChange: updates.subscribe,
  };
}
