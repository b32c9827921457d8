// Geohash tiles: the unit in which cameras and events are loaded and cached.

import ngeohash from 'ngeohash';
import {
  getBoundsAround,
  splitAtAntimeridian,
  type Bounds,
  type LatLng,
} from './geometry';

export const TILE_ID_LENGTH = 4;
export const GEOHASH_LENGTH = 7;
export const MAX_TILES_PER_REQUEST = 64;

export function encodeGeohash(point: LatLng, length = GEOHASH_LENGTH): string {
  return ngeohash.encode(point.lat, point.lng, length);
}

export function getTileId(point: LatLng): string {
  return encodeGeohash(point, TILE_ID_LENGTH);
}

export function getGeohashBounds(geohash: string): Bounds {
  const [south, west, north, east] = ngeohash.decode_bbox(geohash);
  return { south, west, north, east };
}

/** Lists the cells that intersect `bounds`. The cost grows with their count. */
export function listTilesInBounds(
  bounds: Bounds,
  length = TILE_ID_LENGTH
): string[] {
  return splitAtAntimeridian(bounds).flatMap(({ south, west, north, east }) =>
    ngeohash.bboxes(south, west, north, east, length)
  );
}

/** Lists the cells that intersect the bounding box of a circle. */
export function listTilesAround(
  center: LatLng,
  radiusM: number,
  length = TILE_ID_LENGTH
): string[] {
  return listTilesInBounds(getBoundsAround(center, radiusM), length);
}
