// Detects the targets that the car passed between two fixes.

import {
  getDistanceM,
  matchesDirection,
  projectOntoSegment,
  type Target,
} from '@highbeam/shared';
import type { UserPosition } from '../types';
import type { EngineRoute } from './engineRoute';
import type { Pose } from './pose';
import { isInFront } from './targetsAhead';

const MAX_PASS_DISTANCE_M = 40;
/** Within this distance, position noise cannot pass a target a second time. */
const PASS_HYSTERESIS_M = 150;

/** The car's movement between two consecutive accepted fixes. */
export interface Movement {
  from: Pose;
  to: Pose;
  intervalMs: number;
}

function hasPassedByHeading(
  from: UserPosition,
  to: UserPosition,
  target: Target
): boolean {
  return (
    to.headingDeg !== null &&
    projectOntoSegment(target, from, to).distanceM <= MAX_PASS_DISTANCE_M &&
    matchesDirection(target.directionDeg, to.headingDeg) &&
    isInFront(from, target) &&
    !isInFront(to, target)
  );
}

function hasPassedTarget(
  { from, to }: Movement,
  target: Target,
  route: EngineRoute | null
): boolean {
  const startM = from.routeOffsetM;
  const endM = to.routeOffsetM;
  if (route && to.isOnLine && startM !== null && endM !== null) {
    const { passOffsetsM, isBesideRoute } = route.locateTarget(target);
    if (!isBesideRoute) {
      return passOffsetsM.some(offsetM => offsetM > startM && offsetM <= endM);
    }
  }
  return hasPassedByHeading(from.position, to.position, target);
}

export function detectPasses(
  previouslyPassedTargets: readonly Target[],
  movement: Movement,
  targets: readonly Target[],
  route: EngineRoute | null
): { passedTargets: Target[]; recentlyPassedTargets: Target[] } {
  const passedTargets = targets.filter(
    target =>
      hasPassedTarget(movement, target, route) &&
      !previouslyPassedTargets.some(({ id }) => id === target.id)
  );
  const recentlyPassedTargets = previouslyPassedTargets
    .filter(
      target => getDistanceM(movement.to.position, target) <= PASS_HYSTERESIS_M
    )
    .concat(passedTargets);
  return { passedTargets, recentlyPassedTargets };
}
