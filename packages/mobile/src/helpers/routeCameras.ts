// Lists the cameras along a route.

import type { CameraTarget, Target } from '@highbeam/shared';
import type { RouteGeometry } from './routeGeometry';
import { findRoutePasses } from './routePasses';

export interface RouteCamera {
  camera: CameraTarget;
  distanceFromStartM: number;
  /** False when the camera checks only traffic going another way. */
  checksRouteDirection: boolean;
}

/**
 * Returns the cameras among `targets` that lie within 30 m of the line, in
 * driving order, with one entry for each pass.
 */
export function listRouteCameras(
  geometry: RouteGeometry,
  targets: readonly Target[]
): RouteCamera[] {
  const routeCameras: RouteCamera[] = [];
  for (const target of targets) {
    if (target.kind !== 'camera') continue;
    for (const pass of findRoutePasses(geometry, target)) {
      routeCameras.push({
        camera: target,
        distanceFromStartM: pass.offsetM,
        checksRouteDirection: pass.matchesDirection,
      });
    }
  }
  return routeCameras.sort(
    (first, second) => first.distanceFromStartM - second.distanceFromStartM
  );
}
