// The tiles along a route, and the stretches of it that lack camera data.

import { listTilesAround } from '@highbeam/shared';
import { getRoutePoint, type RouteGeometry } from '../../helpers/routeGeometry';
import type { RoutePlan } from '../types';

const STRETCH_LENGTH_M = 500;
/** Covers the cameras beside the line, which can lie in the next tile. */
const CORRIDOR_RADIUS_M = 60;

export interface RouteStretch {
  fromM: number;
  toM: number;
  tileIds: string[];
}

export function splitIntoStretches(geometry: RouteGeometry): RouteStretch[] {
  const stretchCount = Math.max(
    1,
    Math.ceil(geometry.lengthM / STRETCH_LENGTH_M)
  );
  return Array.from({ length: stretchCount }, (_value, index) => {
    const fromM = index * STRETCH_LENGTH_M;
    const toM = Math.min(fromM + STRETCH_LENGTH_M, geometry.lengthM);
    const midpoint = getRoutePoint(geometry, (fromM + toM) / 2);
    const radiusM = (toM - fromM) / 2 + CORRIDOR_RADIUS_M;
    return { fromM, toM, tileIds: listTilesAround(midpoint, radiusM) };
  });
}

/** Lists each tile once, in driving order. */
export function listRouteTileIds(stretches: RouteStretch[]): string[] {
  return [...new Set(stretches.flatMap(stretch => stretch.tileIds))];
}

/** Merges consecutive stretches that touch a tile which is not loaded. */
export function listUnloadedStretches(
  stretches: RouteStretch[],
  isTileLoaded: (tileId: string) => boolean
): RoutePlan['unloadedStretches'] {
  const unloadedStretches: RoutePlan['unloadedStretches'] = [];
  for (const { fromM, toM, tileIds } of stretches) {
    if (tileIds.every(isTileLoaded)) continue;
    const previous = unloadedStretches.at(-1);
    if (previous?.toM === fromM) previous.toM = toM;
    else unloadedStretches.push({ fromM, toM });
  }
  return unloadedStretches;
}
