// Which tiles a circle or a box touches.

import {
  getDistanceM,
  getGeohashBounds,
  getTileId,
  listTilesAround,
  normalizeLongitude,
  splitAtAntimeridian,
  type Bounds,
  type LatLng,
} from '@highbeam/shared';

const SAMPLE_TILE = getGeohashBounds(getTileId({ lat: 0, lng: 0 }));
const TILE_HEIGHT_DEG = SAMPLE_TILE.north - SAMPLE_TILE.south;
const TILE_WIDTH_DEG = SAMPLE_TILE.east - SAMPLE_TILE.west;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the distance to the tile's nearest point, which is 0 inside it. */
export function getTileDistanceM(point: LatLng, tileId: string): number {
  const { south, west, north, east } = getGeohashBounds(tileId);
  const unwrappedLng = west + normalizeLongitude(point.lng - west);
  return getDistanceM(point, {
    lat: clampValue(point.lat, south, north),
    lng: clampValue(unwrappedLng, west, east),
  });
}

/** Lists the nearest tile first. */
export function listTilesInCircle(center: LatLng, radiusM: number): string[] {
  return listTilesAround(center, radiusM)
    .map(tileId => ({ tileId, distanceM: getTileDistanceM(center, tileId) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ tileId }) => tileId);
}

function countCells(min: number, max: number, cellSize: number): number {
  return Math.max(1, Math.ceil(max / cellSize) - Math.floor(min / cellSize));
}

/** Takes constant time, so `bounds` may cover the world. */
export function countTilesInBounds(bounds: Bounds): number {
  const rowCount = countCells(bounds.south, bounds.north, TILE_HEIGHT_DEG);
  return splitAtAntimeridian(bounds).reduce(
    (total, { west, east }) =>
      total + rowCount * countCells(west, east, TILE_WIDTH_DEG),
    0
  );
}
