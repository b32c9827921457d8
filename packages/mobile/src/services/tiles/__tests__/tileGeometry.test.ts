import {
  getBoundsAround,
  getTileId,
  listTilesInBounds,
  MAX_TILES_PER_REQUEST,
  movePoint,
} from '@highbeam/shared';
import fc from 'fast-check';
import { createTestLifecycle } from '../../../../test/testInputs';
import { createTileDemand } from '../tileDemand';
import { countTilesInBounds, listTilesInCircle } from '../tileGeometry';

const RUN_OPTIONS = { seed: 1, numRuns: 300 };

const createDegrees = limit =>
  fc
    .noBias(fc.integer({ min: -limit * 1e5, max: limit * 1e5 }))
    .map(units => units / 1e5);
const positions = fc.record({
  lat: createDegrees(71.2),
  lng: fc.oneof(createDegrees(180), fc.constantFrom(-179.99, 179.99)),
});

test('a circle lists the tile of every point inside it', () => {
  fc.assert(
    fc.property(
      positions,
      fc.nat(359),
      fc.nat(54_990),
      (center, bearingDeg, distanceM) => {
        const point = movePoint(center, bearingDeg, distanceM);
        expect(listTilesInCircle(center, 55_000)).toContain(getTileId(point));
      }
    ),
    RUN_OPTIONS
  );
});

test('the count of tiles in a box equals the length of their list', () => {
  fc.assert(
    fc.property(positions, fc.nat(100_000), (center, radiusM) => {
      const bounds = getBoundsAround(center, radiusM);
      expect(countTilesInBounds(bounds)).toBe(listTilesInBounds(bounds).length);
    }),
    RUN_OPTIONS
  );
});

test('the saved area fits one request as far north as North Cape', () => {
  const northernPositions = positions.map(({ lat, lng }) => ({
    lat: 71 + lat / 400,
    lng,
  }));
  fc.assert(
    fc.property(northernPositions, position => {
      const demand = createTileDemand(createTestLifecycle());
      demand.setUserPosition(position);
      expect(demand.getNeededTileIds().size).toBeLessThanOrEqual(
        MAX_TILES_PER_REQUEST
      );
    }),
    RUN_OPTIONS
  );
});
