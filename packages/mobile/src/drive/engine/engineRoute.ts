// A route prepared for the engine: its geometry, and where targets lie on it.

import type { LatLng, Target } from '@highbeam/shared';
import {
  buildRouteGeometry,
  projectOntoRoute,
  type RouteGeometry,
} from '../../helpers/routeGeometry';
import { findRoutePasses } from '../../helpers/routePasses';
import { memoizeByTarget } from './memoizeByTarget';

const MAX_MISPLACED_PIN_DISTANCE_M = 60;

interface TargetLocation {
  /** Offsets at which the route passes the target in a direction it concerns. */
  passOffsetsM: number[];
  /** True from 30 to 60 m off the line, where the pin may be misplaced. */
  isBesideRoute: boolean;
}

export interface EngineRoute {
  /** Its identity tells the engine whether the route has changed. */
  geometry: RouteGeometry;
  durationS: number;
  /** Offsets of the cameras that check the route's direction, for the readout. */
  cameraOffsetsM: readonly number[];
  locateTarget(target: Target): TargetLocation;
}

function locateTarget(geometry: RouteGeometry, target: Target): TargetLocation {
  const passes = findRoutePasses(geometry, target);
  return {
    passOffsetsM: passes
      .filter(pass => pass.matchesDirection)
      .map(pass => pass.offsetM),
    isBesideRoute:
      passes.length === 0 &&
      projectOntoRoute(geometry, target, MAX_MISPLACED_PIN_DISTANCE_M).length >
        0,
  };
}

export function createEngineRoute(
  points: readonly LatLng[],
  durationS = 0
): EngineRoute {
  const geometry = buildRouteGeometry(points);
  return {
    geometry,
    durationS,
    cameraOffsetsM: [],
    locateTarget: memoizeByTarget(target => locateTarget(geometry, target)),
  };
}
