import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getDistanceM,
  movePoint,
} from '@highbeam/shared';
import fc from 'fast-check';
import {
  buildRouteGeometry,
  getRoutePoint,
} from '../../../helpers/routeGeometry';
import {
  addPositionNoise,
  buildCameraTarget,
  buildFixes,
  runScenario,
} from './scenario';

const RUN_OPTIONS = { seed: 1, numRuns: 25 };
const buildInteger = (min, max) => fc.integer({ min, max });

/** A winding drive anywhere on Earth, with cameras up to 15 m off the road. */
const driveArbitrary = fc
  .record({
    lat: buildInteger(-70, 70),
    lng: fc.oneof(buildInteger(-180, 180), fc.constant(179.999)),
    segments: fc.array(
      fc.tuple(buildInteger(-100, 100), buildInteger(100, 500)),
      { minLength: 8, maxLength: 12 }
    ),
    pins: fc.array(
      fc.tuple(buildInteger(1, 95), buildInteger(-15, 15), fc.boolean()),
      { minLength: 1, maxLength: 6 }
    ),
    speedKmh: buildInteger(30, 130),
  })
  .map(({ lat, lng, segments, pins, speedKmh }) => {
    const line = [{ lat, lng }];
    let bearingDeg = 90;
    for (const [turnDeg, lengthM] of segments) {
      bearingDeg += turnDeg;
      line.push(movePoint(line.at(-1), bearingDeg, lengthM));
    }
    const geometry = buildRouteGeometry(line);
    const offsetsM = pins.map(
      ([percent]) => 500 + ((geometry.lengthM - 500) * percent) / 100
    );
    const cameras = pins.map(([, lateralM, isOneWay], index) => {
      const point = getRoutePoint(geometry, offsetsM[index]);
      return buildCameraTarget(
        movePoint(point, point.bearingDeg + 90, lateralM),
        {
          id: String(index),
          directionDeg: isOneWay ? point.bearingDeg : null,
        }
      );
    });
    return { line, cameras, offsetsM, fixes: buildFixes(line, { speedKmh }) };
  });

function assertForAllDrives(checkDrive) {
  fc.assert(fc.property(driveArbitrary, checkDrive), RUN_OPTIONS);
}

function isInCone(fix, camera) {
  return (
    getDistanceM(fix, camera) <= 400 &&
    getAngleDifferenceDeg(getBearingDeg(fix, camera), fix.headingDeg) <= 45 &&
    getAngleDifferenceDeg(
      camera.directionDeg ?? fix.headingDeg,
      fix.headingDeg
    ) <= 60
  );
}

describe('for any drive', () => {
  it('first alerts exactly when a camera enters the cone, without a route', () => {
    assertForAllDrives(({ cameras, fixes }) => {
      const { alerts } = runScenario(cameras, fixes);
      for (const camera of cameras) {
        const expectedFix = fixes.find(fix => isInCone(fix, camera));
        expect(alerts.find(({ id }) => id === camera.id)?.t).toBe(
          expectedFix?.t
        );
      }
    });
  });

  it('announces every camera at least 200 m ahead, on a route with noise', () => {
    assertForAllDrives(({ cameras, fixes, line, offsetsM }) => {
      const { alerts } = runScenario(cameras, addPositionNoise(fixes, 3, 1), {
        route: line,
      });
      cameras.forEach((camera, index) => {
        const { t } = alerts.find(({ id }) => id === camera.id);
        expect(
          offsetsM[index] - (fixes[0].speedMps * t) / 1000
        ).toBeGreaterThan(200);
      });
    });
  });

  it('never announces a camera twice within five minutes', () => {
    assertForAllDrives(({ cameras, fixes }) => {
      const noisyFixes = addPositionNoise(fixes.slice(0, 300), 20, 1);
      const ids = runScenario(cameras, noisyFixes)
        .alerts.filter(({ kind }) => kind === 'camera')
        .map(({ id }) => id);
      expect(ids).toEqual([...new Set(ids)]);
    });
  });

  it('gives the same alerts when fixes are also delivered again, late', () => {
    assertForAllDrives(({ cameras, fixes }) => {
      const redelivered = fixes.flatMap((fix, index) => [
        fix,
        fix,
        fixes[Math.max(0, index - 3)],
      ]);
      expect(runScenario(cameras, redelivered).alerts).toEqual(
        runScenario(cameras, fixes).alerts
      );
    });
  });

  it('leaves earlier states unmodified', () => {
    assertForAllDrives(({ cameras, fixes }) => {
      const prefixLength = Math.floor(fixes.length / 2);
      const { state } = runScenario(cameras, fixes).steps[prefixLength - 1];
      expect(state).toEqual(
        runScenario(cameras, fixes.slice(0, prefixLength)).steps.at(-1).state
      );
    });
  });
});
