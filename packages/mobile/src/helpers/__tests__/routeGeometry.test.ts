import { getDistanceM, movePoint, projectOntoSegment } from '@highbeam/shared';
import fc from 'fast-check';
import { buildLine, getPoint } from '../../drive/engine/__tests__/scenario';
import {
  buildRouteGeometry,
  getRouteBounds,
  getRoutePoint,
  projectOntoRoute,
} from '../routeGeometry';

const corner = buildRouteGeometry(buildLine([0, 0], [0, 300], [400, 300]));
const acrossMeridian = buildRouteGeometry([
  { lat: -16.8, lng: 179.99 },
  { lat: -16.8, lng: -179.99 },
]);

describe('buildRouteGeometry', () => {
  it('sums the segments', () => {
    expect(corner.offsetsM.map(Math.round)).toEqual([0, 300, 700]);
  });

  it('removes repeated points, which have no bearing', () => {
    const geometry = buildRouteGeometry(buildLine([0, 0], [0, 0], [100, 0]));
    expect(getRoutePoint(geometry, 0).bearingDeg).toBeCloseTo(90);
  });

  it('accepts a single point', () => {
    const point = getPoint(0, 0);
    expect(getRoutePoint(buildRouteGeometry([point]), 10)).toMatchObject(point);
  });

  it('rejects an empty line', () => {
    expect(() => buildRouteGeometry([])).toThrow('line must not be empty');
  });
});

describe('getRoutePoint', () => {
  it.each([
    [-50, 0, 0],
    [100, 0, 100],
    [500, 200, 300],
    [900, 400, 300],
  ])(
    'places offset %i m at %i m east and %i m north',
    (offsetM, eastM, northM) => {
      expect(
        getDistanceM(getRoutePoint(corner, offsetM), getPoint(eastM, northM))
      ).toBeLessThan(0.1);
    }
  );

  it('wraps at the 180th meridian', () => {
    expect(
      getRoutePoint(acrossMeridian, acrossMeridian.lengthM * 0.75).lng
    ).toBeCloseTo(-179.995, 6);
  });
});

describe('getRouteBounds', () => {
  it('stays narrow across the 180th meridian', () => {
    const { west, east } = getRouteBounds(acrossMeridian, 30);
    expect(west).toBeCloseTo(179.98972, 4);
    expect(east).toBeCloseTo(-179.98972, 4);
  });
});

describe('projectOntoRoute', () => {
  it('projects onto a segment, not only onto its ends', () => {
    expect(projectOntoRoute(corner, getPoint(200, 320), 30)).toEqual([
      {
        offsetM: expect.closeTo(500, 1),
        distanceM: expect.closeTo(20, 1),
        bearingDeg: expect.closeTo(90, 1),
      },
    ]);
  });

  it('finds the same segments as a scan of all of them', () => {
    const vector = fc.tuple(
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 1, max: 80 })
    );
    const origin = fc.record({
      lat: fc.integer({ min: -75, max: 75 }),
      lng: fc.constantFrom(-180, -60, 0, 179.9999),
    });
    fc.assert(
      fc.property(
        origin,
        fc.array(vector, { minLength: 20, maxLength: 60 }),
        vector,
        (start, moves, queryMove) => {
          const line = [start];
          for (const move of moves) line.push(movePoint(line.at(-1), ...move));
          const point = movePoint(line[10], ...queryMove);
          const expectedDistancesM = line
            .slice(1)
            .map(
              (end, index) =>
                projectOntoSegment(point, line[index], end).distanceM
            )
            .filter(distanceM => distanceM <= 30.5);
          const projections = projectOntoRoute(
            buildRouteGeometry(line),
            point,
            30.5
          );
          expect(projections.map(({ distanceM }) => distanceM)).toEqual(
            expectedDistancesM
          );
        }
      ),
      { seed: 1 }
    );
  });
});
