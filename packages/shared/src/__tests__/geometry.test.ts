import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getBoundsAround,
  getDistanceM,
  movePoint,
  normalizeBearing,
  normalizeLongitude,
  projectOntoSegment,
  roundCoordinate,
  splitAtAntimeridian,
} from '../geometry';
import {
  bearingArbitrary,
  distanceArbitrary,
  pointArbitrary,
  RUN_OPTIONS,
} from './arbitraries';

const LONDON = { lat: 51.5074, lng: -0.1278 };
const PARIS = { lat: 48.8566, lng: 2.3522 };

describe('angles', () => {
  it.each([
    [360, 0],
    [-90, 270],
    [725, 5],
    [-1e-15, 0],
  ])('normalizes the bearing %d to %d', (degrees, expected) => {
    expect(normalizeBearing(degrees)).toBe(expected);
  });

  it.each([
    [181, -179],
    [-181, 179],
    [180, 180],
    [5.1, 5.1],
  ])('normalizes the longitude %d to %d', (lng, expected) => {
    expect(normalizeLongitude(lng)).toBe(expected);
  });

  it.each([
    [359, 1, 2],
    [1, 359, 2],
    [0, 360, 0],
    [90, 270, 180],
  ])('measures from %d° to %d° as %d°', (first, second, expected) => {
    expect(getAngleDifferenceDeg(first, second)).toBe(expected);
  });

  it('rounds a coordinate to six decimals', () => {
    expect(roundCoordinate(52.12345678)).toBe(52.123457);
  });
});

describe('distance and bearing', () => {
  it('measures London to Paris', () => {
    expect(getDistanceM(LONDON, PARIS) / 1000).toBeCloseTo(343.6, 1);
    expect(getBearingDeg(LONDON, PARIS)).toBeCloseTo(148.1, 1);
  });

  it('takes the short way across the 180th meridian', () => {
    const [west, east] = [
      { lat: 0, lng: 179.999 },
      { lat: 0, lng: -179.999 },
    ];
    expect(getDistanceM(west, east)).toBeCloseTo(222.4, 1);
    expect(getBearingDeg(west, east)).toBeCloseTo(90);
  });

  it('inverts movePoint', () => {
    fc.assert(
      fc.property(
        pointArbitrary,
        bearingArbitrary,
        distanceArbitrary,
        (origin, bearingDeg, distanceM) => {
          const point = movePoint(origin, bearingDeg, distanceM);
          expect(getDistanceM(origin, point)).toBeCloseTo(distanceM, 3);
          expect(
            getAngleDifferenceDeg(getBearingDeg(origin, point), bearingDeg)
          ).toBeLessThan(0.001);
        }
      ),
      RUN_OPTIONS
    );
  });
});

describe('projectOntoSegment', () => {
  it('agrees with the nearest of many points on the segment', () => {
    fc.assert(
      fc.property(
        pointArbitrary,
        bearingArbitrary,
        bearingArbitrary,
        fc.nat(300),
        (start, segmentBearingDeg, bearingDeg, distanceM) => {
          const point = movePoint(start, bearingDeg, distanceM);
          const sampleDistancesM = Array.from({ length: 201 }, (_, offsetM) =>
            getDistanceM(point, movePoint(start, segmentBearingDeg, offsetM))
          );
          const expectedM = Math.min(...sampleDistancesM);
          const projection = projectOntoSegment(
            point,
            start,
            movePoint(start, segmentBearingDeg, 200)
          );
          expect(Math.abs(projection.distanceM - expectedM)).toBeLessThan(0.6);
          expect(
            Math.abs(
              projection.fraction * 200 - sampleDistancesM.indexOf(expectedM)
            )
          ).toBeLessThan(0.6);
        }
      ),
      RUN_OPTIONS
    );
  });

  it('accepts a segment of zero length', () => {
    expect(projectOntoSegment(movePoint(PARIS, 0, 10), PARIS, PARIS)).toEqual({
      fraction: 0,
      distanceM: expect.closeTo(10),
    });
  });
});

describe('getBoundsAround', () => {
  it('contains the whole circle', () => {
    fc.assert(
      fc.property(
        pointArbitrary,
        bearingArbitrary,
        distanceArbitrary,
        (center, bearingDeg, radiusM) => {
          const { lat, lng } = movePoint(center, bearingDeg, radiusM - 0.001);
          return splitAtAntimeridian(getBoundsAround(center, radiusM)).some(
            box =>
              lat >= box.south &&
              lat <= box.north &&
              lng >= box.west &&
              lng <= box.east
          );
        }
      ),
      RUN_OPTIONS
    );
  });

  it('spans every longitude around a pole', () => {
    expect(getBoundsAround({ lat: 89.9, lng: 10 }, 50_000)).toMatchObject({
      north: 90,
      west: -180,
      east: 180,
    });
  });
});
