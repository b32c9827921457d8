import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { movePoint } from '../geometry';
import {
  encodeGeohash,
  getGeohashBounds,
  getTileId,
  listTilesAround,
} from '../tiles';
import {
  bearingArbitrary,
  distanceArbitrary,
  pointArbitrary,
  RUN_OPTIONS,
} from './arbitraries';

describe('geohash', () => {
  it('has seven characters, of which a tile takes four', () => {
    const point = { lat: 57.64911, lng: 10.40744 };
    expect([encodeGeohash(point), getTileId(point)]).toEqual([
      'u4pruyd',
      'u4pr',
    ]);
  });

  it('has bounds that contain its point', () => {
    fc.assert(
      fc.property(pointArbitrary, ({ lat, lng }) => {
        const { south, west, north, east } = getGeohashBounds(
          getTileId({ lat, lng })
        );
        return lat >= south && lat <= north && lng >= west && lng <= east;
      }),
      RUN_OPTIONS
    );
  });
});

describe('listTilesAround', () => {
  it('lists four tiles at a corner on the 180th meridian', () => {
    expect(listTilesAround({ lat: 0, lng: 180 }, 10).sort()).toEqual([
      '2pbp',
      '8000',
      'rzzz',
      'xbpb',
    ]);
  });

  it('lists the tile of every point in the circle exactly once', () => {
    fc.assert(
      fc.property(
        pointArbitrary,
        bearingArbitrary,
        distanceArbitrary,
        (center, bearingDeg, radiusM) => {
          const tileId = getTileId(
            movePoint(center, bearingDeg, radiusM - 0.001)
          );
          expect(
            listTilesAround(center, radiusM).filter(id => id === tileId)
          ).toHaveLength(1);
        }
      ),
      RUN_OPTIONS
    );
  });
});
