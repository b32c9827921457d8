// Decides which targets are ahead of the car: by road on a route, and otherwise
// within a cone around the heading.

import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getDistanceM,
  matchesDirection,
  type LatLng,
  type Target,
} from '@highbeam/shared';
import type { UserPosition } from '../types';
import type { EngineRoute } from './engineRoute';
import type { Pose } from './pose';

const CONE_HALF_ANGLE_DEG = 45;

/** Returns the angle from the heading to `point`, or Infinity with no heading. */
export function getAngleOffHeadingDeg(
  position: UserPosition,
  point: LatLng
): number {
  if (position.headingDeg === null) return Infinity;
  const bearingDeg = getBearingDeg(position, point);
  return getAngleDifferenceDeg(position.headingDeg, bearingDeg);
}

export function isInFront(position: UserPosition, point: LatLng): boolean {
  return getAngleOffHeadingDeg(position, point) < 90;
}

function getConeDistanceM(
  position: UserPosition,
  target: Target
): number | null {
  const isInCone =
    position.headingDeg !== null &&
    matchesDirection(target.directionDeg, position.headingDeg) &&
    getAngleOffHeadingDeg(position, target) <= CONE_HALF_ANGLE_DEG;
  return isInCone ? getDistanceM(position, target) : null;
}

/** Returns the distance by road to the route's next pass of `target`, if any. */
export function getRoadDistanceM(
  { routeOffsetM }: Pose,
  target: Target,
  route: EngineRoute | null
): number | null {
  if (!route || routeOffsetM === null) return null;
  const nextOffsetM = route
    .locateTarget(target)
    .passOffsetsM.find(offsetM => offsetM > routeOffsetM);
  return nextOffsetM === undefined ? null : nextOffsetM - routeOffsetM;
}

function getDistanceAheadM(
  pose: Pose,
  target: Target,
  route: EngineRoute | null,
  rangeM: number
): number | null {
  const roadDistanceM = getRoadDistanceM(pose, target, route);
  if (roadDistanceM !== null && roadDistanceM <= rangeM) return roadDistanceM;
  if (pose.isOnLine && !route?.locateTarget(target).isBesideRoute) return null;
  const coneDistanceM = getConeDistanceM(pose.position, target);
  return coneDistanceM !== null && coneDistanceM <= rangeM
    ? coneDistanceM
    : null;
}

/** Lists the `targets` that are ahead and within `rangeM`, nearest first. */
export function listTargetsAhead(
  pose: Pose,
  targets: readonly Target[],
  route: EngineRoute | null,
  rangeM: number
): { target: Target; distanceM: number }[] {
  const targetsAhead = [];
  for (const target of targets) {
    const distanceM = getDistanceAheadM(pose, target, route, rangeM);
    if (distanceM !== null) {
      targetsAhead.push({ target, distanceM: Math.round(distanceM) });
    }
  }
  return targetsAhead.sort(
    (first, second) => first.distanceM - second.distanceM
  );
}
