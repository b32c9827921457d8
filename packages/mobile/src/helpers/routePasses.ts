// Finds each separate occasion on which a route passes a point.

import { matchesDirection, type LatLng } from '@highbeam/shared';
import {
  projectOntoRoute,
  type RouteGeometry,
  type RouteProjection,
} from './routeGeometry';

/** A target within this distance of the line is on the route. */
export const ROUTE_CORRIDOR_M = 30;

/**
 * At a corner, the segment nearest to an inexact pin may not be the one that
 * the camera checks. Segments up to this much farther away are also candidates.
 */
const PIN_ERROR_M = 15;

export interface RoutePass extends RouteProjection {
  /** False when the target concerns only traffic in another direction. */
  matchesDirection: boolean;
}

function groupByPass(
  projections: RouteProjection[],
  maxGapM: number
): RouteProjection[][] {
  const groups: RouteProjection[][] = [];
  let previousOffsetM = -Infinity;
  for (const projection of projections) {
    if (projection.offsetM - previousOffsetM > maxGapM) groups.push([]);
    groups[groups.length - 1].push(projection);
    previousOffsetM = projection.offsetM;
  }
  return groups;
}

function createPass(
  group: RouteProjection[],
  directionDeg: number | null
): RoutePass {
  group.sort((first, second) => first.distanceM - second.distanceM);
  const nearest = group[0];
  const match = group.find(
    ({ distanceM, bearingDeg }) =>
      distanceM <= nearest.distanceM + PIN_ERROR_M &&
      matchesDirection(directionDeg, bearingDeg)
  );
  return { ...(match ?? nearest), matchesDirection: match !== undefined };
}

/** Returns one entry for each approach within `radiusM`, in driving order. */
export function findRoutePasses(
  geometry: RouteGeometry,
  target: LatLng & { directionDeg?: number | null },
  radiusM = ROUTE_CORRIDOR_M
): RoutePass[] {
  const projections = projectOntoRoute(geometry, target, radiusM);
  if (projections.length === 0) return [];
  return groupByPass(projections, 2 * radiusM).map(group =>
    createPass(group, target.directionDeg ?? null)
  );
}
