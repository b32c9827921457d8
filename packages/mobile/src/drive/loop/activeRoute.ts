// Prepares the active route for the engine and keeps its camera list current.

import { listRouteCameras } from '../../helpers/routeCameras';
import { getRouteBounds } from '../../helpers/routeGeometry';
import { ROUTE_CORRIDOR_M } from '../../helpers/routePasses';
import type { Route } from '../../services/types';
import { createEngineRoute, type EngineRoute } from '../engine/engineRoute';
import type { DriveContext } from './context';

/** The list only feeds a count, and is costly to rebuild for every loaded tile. */
const MIN_CAMERA_LIST_AGE_MS = 10_000;

interface PreparedRoute {
  source: Route;
  engineRoute: EngineRoute;
  targetRevision: number;
  listedAtMs: number;
}

export function createActiveRouteCache({ services }: DriveContext) {
  let prepared: PreparedRoute | null = null;

  function listCameraOffsetsM({ geometry }: EngineRoute): number[] {
    const bounds = getRouteBounds(geometry, ROUTE_CORRIDOR_M);
    return listRouteCameras(geometry, services.targets.findInBounds(bounds))
      .filter(routeCamera => routeCamera.checksRouteDirection)
      .map(routeCamera => routeCamera.distanceFromStartM);
  }

  function getEngineRoute(nowMs: number): EngineRoute | null {
    const source = services.routes.store.getState().activeRoute;
    if (prepared?.source !== source) prepared = null;
    if (!source?.points.length) return null;

    const targetRevision = services.targets.store.getState().revision;
    if (
      !prepared ||
      (prepared.targetRevision !== targetRevision &&
        Math.abs(nowMs - prepared.listedAtMs) >= MIN_CAMERA_LIST_AGE_MS)
    ) {
      const route =
        prepared?.engineRoute ??
        createEngineRoute(source.points, source.durationS);
      const engineRoute = {
        ...route,
        cameraOffsetsM: listCameraOffsetsM(route),
      };
      prepared = { source, engineRoute, targetRevision, listedAtMs: nowMs };
    }
    return prepared.engineRoute;
  }

  return { getEngineRoute };
}
