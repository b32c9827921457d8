// Plans routes, and keeps the active one with its tiles for offline use.

import {
  encodedRouteSchema,
  formatPosition,
  roundBearing,
  ROUTE_UNAVAILABLE_MESSAGE,
} from '@highbeam/shared';
import { createStore } from 'zustand/vanilla';
import { decodePolyline, encodePolyline } from '../../helpers/polylines';
import { listRouteCameras } from '../../helpers/routeCameras';
import { buildRouteGeometry } from '../../helpers/routeGeometry';
import { ApiError, createClientError } from '../apiError';
import type { ServiceContext } from '../serviceContext';
import type { RowValue } from '../storage/schema';
import type { TileTargetService } from '../targets/targetService';
import type { TileDemand } from '../tiles/tileDemand';
import type { TileSync } from '../tiles/tileSync';
import type { Route, RouteService } from '../types';
import {
  listRouteTileIds,
  listUnloadedStretches,
  splitIntoStretches,
} from './routeTiles';

const routeResponseSchema = encodedRouteSchema.refine(
  route => route.polyline !== ''
);

interface RouteDependencies {
  demand: TileDemand;
  targets: TileTargetService;
  tileSync: TileSync;
}

function restoreRoute(storedRoute: RowValue<'activeRoute'>): Route | null {
  if (!storedRoute) return null;
  const { polyline: encodedLine, tileIds, ...fields } = storedRoute;
  return { ...fields, points: decodePolyline(encodedLine) };
}

/** Every failure has the same text for the driver; its code stays for the caller. */
function throwRouteError({ code, response }: ApiError): never {
  throw new ApiError({ code, message: ROUTE_UNAVAILABLE_MESSAGE }, response);
}

export function createRouteService(
  { api, platform, storage }: ServiceContext,
  { demand, targets, tileSync }: RouteDependencies
): RouteService {
  const row = storage.getRow('activeRoute');
  const storedRoute = row.readValue();
  const store = createStore(() => ({ activeRoute: restoreRoute(storedRoute) }));
  if (storedRoute) demand.setActiveRouteTiles(storedRoute.tileIds);

  return {
    store,
    async planRoute(origin, destination, signal) {
      const { headingDeg = null } = origin;
      const params = {
        from: formatPosition(origin),
        to: formatPosition(destination),
        heading: headingDeg === null ? undefined : roundBearing(headingDeg),
      };
      const response = await api
        .requestData({ path: '/route', params, signal }, routeResponseSchema)
        .catch(throwRouteError);

      const points = decodePolyline(response.polyline);
      const geometry = buildRouteGeometry(points);
      const stretches = splitIntoStretches(geometry);
      const tileIds = listRouteTileIds(stretches);
      demand.setPlannedRouteTiles(tileIds);
      await tileSync.prefetchTiles(tileIds, signal);
      if (signal?.aborted) throw createClientError('cancelled');

      const cameras = listRouteCameras(geometry, targets.findInTiles(tileIds));
      const route = {
        destination,
        points,
        distanceM: response.distanceM,
        durationS: response.durationS,
        cameraIds: [...new Set(cameras.map(({ camera }) => camera.id))],
        createdAtMs: platform.clock.now(),
      };
      return {
        route,
        cameras,
        unloadedStretches: listUnloadedStretches(
          stretches,
          targets.isTileLoaded
        ),
      };
    },
    setActiveRoute(route) {
      if (route) {
        const { points, ...fields } = route;
        const tileIds = listRouteTileIds(
          splitIntoStretches(buildRouteGeometry(points))
        );
        // The encoded line is about a tenth the size of its points in JSON.
        const encodedLine = encodePolyline(points);
        void row.writeValue({ ...fields, polyline: encodedLine, tileIds });
        demand.setActiveRouteTiles(tileIds);
      } else {
        void row.removeValue();
        demand.setActiveRouteTiles([]);
      }
      store.setState({ activeRoute: route });
    },
  };
}
