// Builds what the detector panel, the speedometer and the widgets show.

import type { SignedLimit } from '@highbeam/shared';
import type { DriveStatus } from '../../platform/types';
import type { DriveReadout, RouteProgress, TargetAhead } from '../types';
import type { Assessment } from './assessment';
import type { EngineRoute } from './engineRoute';
import { hasFreshFix, type Pose } from './pose';
import { getLimitKmh, getTargetLimit } from './targetRules';
import { listTargetsAhead } from './targetsAhead';
import type { EngineState } from './types';

export const NEARBY_RADIUS_M = 2000;

function getStatus(state: EngineState, assessment: Assessment): DriveStatus {
  const { speedCheck, sectionCheck, applicableTargets } = assessment;
  if (speedCheck?.isOverLimit || sectionCheck?.isOverLimit) return 'red';
  if (applicableTargets.length > 0) return 'amber';
  return hasFreshFix(state) ? 'green' : 'noGps';
}

function findTargetAhead(
  assessment: Assessment,
  route: EngineRoute | null
): TargetAhead | null {
  const { applicableTargets, candidateTargets, pose } = assessment;
  if (assessment.speedCheck?.isOverLimit) return assessment.limitingCamera;
  if (applicableTargets.length > 0) return applicableTargets[0];
  if (!pose) return null;
  const nextCamera = listTargetsAhead(
    pose,
    candidateTargets,
    route,
    NEARBY_RADIUS_M
  ).find(({ target }) => target.kind === 'camera');
  if (!nextCamera) return null;
  const { target, distanceM } = nextCamera;
  return { target, distanceM, limit: getTargetLimit(target), isInRange: false };
}

function getLowerLimit(
  first: SignedLimit | null,
  second: SignedLimit | null
): SignedLimit | null {
  if (!first || !second) return first ?? second;
  return getLimitKmh(second) < getLimitKmh(first) ? second : first;
}

function getRouteProgress(
  { routeTracking }: EngineState,
  pose: Pose | null,
  route: EngineRoute | null
): RouteProgress | null {
  if (!route || !routeTracking || routeTracking.hasArrived) return null;
  const { lengthM } = route.geometry;
  const travelledM = pose?.routeOffsetM ?? routeTracking.offsetM;
  const remainingM = lengthM - travelledM;
  const remainingFraction = lengthM === 0 ? 0 : remainingM / lengthM;
  return {
    travelledM: Math.round(travelledM),
    remainingM: Math.round(remainingM),
    remainingS: Math.round(route.durationS * remainingFraction),
    remainingCameraCount: route.cameraOffsetsM.filter(
      offsetM => offsetM > travelledM
    ).length,
    isOffRoute: pose !== null && pose.routeOffsetM === null,
  };
}

export function buildReadout(
  state: EngineState,
  assessment: Assessment,
  route: EngineRoute | null
): DriveReadout {
  const { pose, nearbyTargets, limitingCamera, sectionCheck } = assessment;
  const { section } = state;
  const sectionLimit = section && getTargetLimit(section.entryCamera);
  return {
    status: getStatus(state, assessment),
    speedKmh: assessment.speedKmh,
    hasHeading: pose !== null && pose.position.headingDeg !== null,
    targetAhead: findTargetAhead(assessment, route),
    activeLimit: getLowerLimit(limitingCamera?.limit ?? null, sectionLimit),
    alertDistanceM: assessment.alertDistanceM,
    nearbyCameraCount: nearbyTargets.filter(({ kind }) => kind === 'camera')
      .length,
    isEstimated: pose !== null && !hasFreshFix(state),
    section: section && {
      averageKmh: section.averageKmh,
      remainingM: section.remainingM,
      limit: sectionLimit,
      isOverLimit: sectionCheck?.isOverLimit ?? false,
    },
    routeProgress: getRouteProgress(state, pose, route),
  };
}
