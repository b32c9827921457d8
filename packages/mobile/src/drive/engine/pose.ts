// Where the car is for the purpose of alerts: at the last fix, or dead-reckoned
// along the route when fixes stop.

import { MINUTE_MS } from '@highbeam/shared';
import { getRoutePoint } from '../../helpers/routeGeometry';
import type { UserPosition } from '../types';
import { getAccuracyM, type Motion } from './motion';
import { getRouteOffsetM, type RouteTracking } from './routeTracking';
import type { EngineState } from './types';

const FIX_TIMEOUT_MS = 5000;
const DEAD_RECKONING_DELAY_MS = 1500;
const MAX_DEAD_RECKONING_MS = 3 * MINUTE_MS;
const MAX_ON_LINE_DEVIATION_M = 20;

export interface Pose {
  position: UserPosition;
  /** Null when the car is not following a route. */
  routeOffsetM: number | null;
  /** True when the car is close enough to the line to rule out other roads. */
  isOnLine: boolean;
}

export function hasFreshFix({ motion, elapsedMs }: EngineState): boolean {
  return (
    motion !== null && elapsedMs - motion.receivedAt.elapsedMs < FIX_TIMEOUT_MS
  );
}

export function getMeasuredPose(
  motion: Motion,
  tracking: RouteTracking | null
): Pose {
  const routeOffsetM = getRouteOffsetM(tracking);
  const deviationM = tracking?.deviationM ?? Infinity;
  return {
    position: motion.position,
    routeOffsetM,
    isOnLine:
      routeOffsetM !== null &&
      deviationM <= Math.max(MAX_ON_LINE_DEVIATION_M, getAccuracyM(motion.fix)),
  };
}

/** Returns null when the position is neither fresh nor possible to estimate. */
export function getCurrentPose(state: EngineState): Pose | null {
  const { motion, routeTracking } = state;
  if (!motion) return null;
  const measuredPose = getMeasuredPose(motion, routeTracking);
  const fixAgeMs = state.elapsedMs - motion.receivedAt.elapsedMs;
  if (fixAgeMs < DEAD_RECKONING_DELAY_MS) return measuredPose;
  if (!routeTracking || measuredPose.routeOffsetM === null) {
    return hasFreshFix(state) ? measuredPose : null;
  }
  if (fixAgeMs > MAX_DEAD_RECKONING_MS) return null;

  const { geometry } = routeTracking;
  const routeOffsetM = Math.min(
    measuredPose.routeOffsetM + (motion.estimatedSpeedMps * fixAgeMs) / 1000,
    geometry.lengthM
  );
  const { lat, lng, bearingDeg } = getRoutePoint(geometry, routeOffsetM);
  return {
    position: { lat, lng, headingDeg: bearingDeg },
    routeOffsetM,
    isOnLine: true,
  };
}
