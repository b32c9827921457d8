import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDistanceM, movePoint } from '../geometry';
import { createTileIndex } from '../tileIndex';
import { getGeohashBounds, getTileId } from '../tiles';
import {
  bearingArbitrary,
  distanceArbitrary,
  pointArbitrary,
  RUN_OPTIONS,
} from './arbitraries';

const UTRECHT = { lat: 52.1, lng: 5.1 };

function indexPoints(points) {
  const index = createTileIndex();
  for (const tileId of new Set(points.map(getTileId))) {
    index.setTile(
      tileId,
      points.filter(point => getTileId(point) === tileId)
    );
  }
  return index;
}

describe('tile index', () => {
  it('finds the same items in a radius as a scan', () => {
    const moves = fc.array(fc.tuple(bearingArbitrary, distanceArbitrary), {
      minLength: 30,
      maxLength: 30,
    });
    fc.assert(
      fc.property(
        pointArbitrary,
        moves,
        distanceArbitrary,
        (center, vectors, distanceM) => {
          const radiusM = distanceM + 0.5;
          const points = vectors.map((vector, id) => ({
            id,
            ...movePoint(center, ...vector),
          }));
          const matches = indexPoints(points).findInRadius(center, radiusM);
          expect(matches.sort((first, second) => first.id - second.id)).toEqual(
            points.filter(point => getDistanceM(center, point) <= radiusM)
          );
        }
      ),
      RUN_OPTIONS
    );
  });

  const { north, east } = getGeohashBounds(getTileId(UTRECHT));
  it.each([
    [north, east],
    [0, 0],
    [10, -180],
    [10, 180],
    [90, 0],
    [-90, 0],
  ])('finds an item on the tile edge at %d, %d', (lat, lng) => {
    expect(
      indexPoints([{ lat, lng }]).findInRadius({ lat, lng }, 0)
    ).toHaveLength(1);
  });

  it('finds items in bounds that cross the 180th meridian', () => {
    const points = [179.5, -179.5, 0].map(lng => ({ lat: 0, lng }));
    const bounds = { south: -1, west: 179, north: 1, east: -179 };
    expect(indexPoints(points).findInBounds(bounds)).toEqual(
      points.slice(0, 2)
    );
  });

  it('replaces a tile that was already queried', () => {
    const index = indexPoints([UTRECHT]);
    const replacement = movePoint(UTRECHT, 0, 10);
    index.findInRadius(UTRECHT, 100);
    index.setTile(getTileId(UTRECHT), [replacement]);
    expect(index.findInRadius(UTRECHT, 100)).toEqual([replacement]);
  });

  it('deletes a tile', () => {
    const index = indexPoints([UTRECHT]);
    index.deleteTile(getTileId(UTRECHT));
    expect(index.findInRadius(UTRECHT, 100)).toEqual([]);
  });
});
