// The bounded cache of camera and event tiles, with a loader for each kind.

import {
  cameraTilesResponseSchema,
  eventTilesResponseSchema,
  type RoadEvent,
  type TileCamera,
  type TileKind,
} from '@highbeam/shared';
import { createEmitter } from '../emitter';
import type { ServiceContext } from '../serviceContext';
import { convertCamera, convertEvent } from '../targets/conversions';
import { createEtagCache } from './etagCache';
import type { TileDemand } from './tileDemand';
import { createTileEviction } from './tileEviction';
import { createTileLayer, type TileLayer } from './tileLayer';
import { createTileLoader, type TileLoader } from './tileLoader';

interface Validation {
  kind: TileKind;
  tileIds: string[];
}

export interface TileCache {
  layers: { cameras: TileLayer<TileCamera>; events: TileLayer<RoadEvent> };
  loaders: Record<TileKind, TileLoader>;
  onChange(listener: () => void): void;
  onValidation(listener: (validation: Validation) => void): void;
}

export function createTileCache(
  { api, platform, storage }: ServiceContext,
  demand: TileDemand
): TileCache {
  const changes = createEmitter();
  const validations = createEmitter<Validation>();

  const cameras = createTileLayer({
    kind: 'cameras',
    storedTileIds: storage.listRowIds('cameras'),
    getRow: tileId => storage.getRow('cameras', tileId),
    convertRecord: convertCamera,
  });
  const events = createTileLayer({
    kind: 'events',
    storedTileIds: storage.listRowIds('events'),
    getRow: tileId => storage.getRow('events', tileId),
    convertRecord: convertEvent,
  });
  const eviction = createTileEviction([cameras, events], demand);
  storage.setEvictionPolicy(eviction.listEvictableKeys);

  const commonOptions = {
    api,
    clock: platform.clock,
    onTilesChanged: handleTilesChanged,
  };
  const loaders = {
    cameras: createTileLoader({
      ...commonOptions,
      layer: cameras,
      etags: createEtagCache(storage.getRow('cameraEtags')),
      responseSchema: cameraTilesResponseSchema.transform(body => body.cameras),
      onTilesValidated: tileIds =>
        validations.emit({ kind: 'cameras', tileIds }),
    }),
    events: createTileLoader({
      ...commonOptions,
      layer: events,
      // Events change too often for their ETags to be worth a disk write.
      etags: createEtagCache(),
      responseSchema: eventTilesResponseSchema.transform(body => body.events),
      onTilesValidated: tileIds =>
        validations.emit({ kind: 'events', tileIds }),
    }),
  };

  function handleTilesChanged(): void {
    const excessTileIds = eviction.listExcessTileIds();
    for (const layer of [cameras, events]) {
      loaders[layer.kind].markOutdated(excessTileIds);
      for (const tileId of excessTileIds) void layer.removeTile(tileId);
    }
    changes.emit();
  }

  return {
    layers: { cameras, events },
    loaders,
    onChange: changes.subscribe,
    onValidation: validations.subscribe,
  };
}
