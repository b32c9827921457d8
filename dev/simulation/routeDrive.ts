// Turns a route that the app planned into a drive, with the tunnels along it.

import type { LatLng } from '@highbeam/shared';
import {
  buildRouteGeometry,
  getRoutePoint,
  type RouteGeometry,
} from '../../packages/mobile/src/helpers/routeGeometry';
import { findRoutePasses } from '../../packages/mobile/src/helpers/routePasses';
import type { Route } from '../../packages/mobile/src/services/types';
import type { DriveStretch } from '../region/types';
import type { PathDrive } from './tracks';

/** An encoded route deviates from its road by about a metre. */
const MATCH_RADIUS_M = 3;

/** A route uses a tunnel when it passes both portals and the midpoint. */
function findTunnelStretch(
  route: RouteGeometry,
  tunnelLine: LatLng[]
): DriveStretch | null {
  const tunnel = buildRouteGeometry(tunnelLine);
  const offsetsM: number[] = [];
  for (const fraction of [0, 0.5, 1]) {
    const point = getRoutePoint(tunnel, fraction * tunnel.lengthM);
    const pass = findRoutePasses(route, point, MATCH_RADIUS_M).at(0);
    if (!pass) return null;
    offsetsM.push(pass.offsetM);
  }
  return { startM: Math.min(...offsetsM), endM: Math.max(...offsetsM) };
}

export function createRouteDrive(
  { destination, points }: Pick<Route, 'destination' | 'points'>,
  speedKmh: number,
  tunnelLines: LatLng[][]
): PathDrive {
  const route = buildRouteGeometry(points);
  return {
    name: `Route to ${destination.label}`,
    points,
    speedKmh,
    tunnels: tunnelLines
      .map(tunnelLine => findTunnelStretch(route, tunnelLine))
      .filter(stretch => stretch !== null),
  };
}
