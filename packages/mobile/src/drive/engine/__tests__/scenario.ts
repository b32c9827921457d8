// Builders for targets and drives, in metres east and north of a test origin.

import {
  KMH_PER_MPS,
  movePoint,
  type CameraTarget,
  type EventTarget,
  type LatLng,
  type Target,
} from '@highbeam/shared';
import { createRandom } from '../../../../../../dev/random';
import {
  indexTargets,
  replayDrive,
  replaySteps,
  type ReplayInput,
} from '../../../../../../dev/replay/replayDrive';
import { TEST_POSITION } from '../../../../test/fixtures';
import {
  buildRouteGeometry,
  getRoutePoint,
} from '../../../helpers/routeGeometry';
import type { Fix } from '../../../platform/types';

export function getPoint(
  eastM: number,
  northM: number,
  origin = TEST_POSITION
) {
  return movePoint(movePoint(origin, 0, northM), 90, eastM);
}

export function buildLine(...coordinates: [number, number][]): LatLng[] {
  return coordinates.map(([eastM, northM]) => getPoint(eastM, northM));
}

/** Eastbound and westbound legs of 300 m, stacked `spacingM` apart. */
export function buildHairpins(legCount: number, spacingM: number): LatLng[] {
  return Array.from({ length: legCount }).flatMap((_, index) => {
    const leg = buildLine([0, index * spacingM], [300, index * spacingM]);
    return index % 2 === 0 ? leg : leg.reverse();
  });
}

export function buildCameraTarget(
  position: LatLng,
  overrides: Partial<CameraTarget> = {}
): CameraTarget {
  return {
    id: 'camera',
    kind: 'camera',
    type: 'fixed',
    ...position,
    countryCode: 'NL',
    limitKmh: 50,
    directionDeg: null,
    status: 'active',
    lastConfirmedAtMs: 0,
    ...overrides,
  };
}

export function buildEventTarget(
  position: LatLng,
  overrides: Partial<EventTarget> = {}
): EventTarget {
  return {
    id: 'event',
    kind: 'event',
    type: 'hazard',
    ...position,
    directionDeg: null,
    expiresAtMs: Infinity,
    ...overrides,
  };
}

/** A part of a drive at constant speed. */
export interface Leg {
  speedKmh: number;
  /** The default is the time that it takes to reach the end of the line. */
  durationS?: number;
  /** Overrides the readings of each fix. */
  readings?: Partial<Fix>;
  isTunnel?: boolean;
}

/** Returns one fix a second along `line`, with an accuracy of 5 m. */
export function buildFixes(line: LatLng[], ...legs: Leg[]): Fix[] {
  const geometry = buildRouteGeometry(line);
  const fixes: Fix[] = [];
  let offsetM = 0;
  let t = 0;
  for (const { speedKmh, durationS, readings, isTunnel } of legs) {
    const speedMps = speedKmh / KMH_PER_MPS;
    const fixCount = durationS ?? (geometry.lengthM - offsetM) / speedMps;
    for (let index = 0; index < fixCount; index++) {
      const { bearingDeg: headingDeg, ...point } = getRoutePoint(
        geometry,
        offsetM
      );
      const fix = { t, ...point, speedMps, headingDeg, accuracyM: 5 };
      if (!isTunnel) fixes.push({ ...fix, ...readings });
      offsetM += speedMps;
      t += 1000;
    }
  }
  return fixes;
}

/** Drives north from `startM` for up to 30 km. */
export function driveNorth(startM: number, ...legs: Leg[]): Fix[] {
  return buildFixes(buildLine([0, startM], [0, startM + 30_000]), ...legs);
}

export function addPositionNoise(fixes: Fix[], noiseM: number, seed: number) {
  const random = createRandom(seed);
  const getErrorM = () => random.nextGaussian() * noiseM;
  return fixes.map(fix => ({
    ...fix,
    ...getPoint(getErrorM(), getErrorM(), fix),
  }));
}

export function runScenario(
  targets: Target[],
  fixes: Fix[],
  options: Pick<ReplayInput, 'route' | 'settings'> = {}
) {
  const replay = { fixes, targets: indexTargets(targets), ...options };
  const steps = Array.from(replaySteps(replay), ({ t, step }) => ({
    t,
    ...step,
  }));
  const alerts = replayDrive(replay);
  return {
    steps,
    alerts,
    readouts: steps.map(step => step.readout),
    speechTexts: alerts.map(alert => alert.speech),
    getReadoutAt: (timeS: number) =>
      steps.find(step => step.t === timeS * 1000).readout,
    listAlertTimesS: (kind: string) =>
      alerts.filter(alert => alert.kind === kind).map(alert => alert.t / 1000),
  };
}
