// Valhalla's route request and response, shared by both engines.

import type { EncodedRoute, LatLng } from '@highbeam/shared';
import { z } from 'zod';
import type { RouteRequest } from './types';

/** A point farther than this from every road has no route. */
const MAX_SNAP_DISTANCE_M = 5000;

// A fix can lie nearer to the opposite carriageway than to the car's own, so
// every road within this radius is a candidate for the heading filter.
const MOVING_ORIGIN_RADIUS_M = 20;

const responseSchema = z.object({
  routes: z
    .array(
      z.object({
        geometry: z.string(),
        distance: z.number(),
        duration: z.number(),
      })
    )
    .nonempty(),
});

function buildLocation({ lat, lng }: LatLng) {
  return { lat, lon: lng, search_cutoff: MAX_SNAP_DISTANCE_M };
}

export function buildValhallaRequest({ from, to, headingDeg }: RouteRequest) {
  const headingOptions =
    headingDeg === undefined
      ? {}
      : { heading: headingDeg, radius: MOVING_ORIGIN_RADIUS_M };
  return {
    locations: [
      { ...buildLocation(from), ...headingOptions },
      buildLocation(to),
    ],
    costing: 'auto',
    // Only the OSRM format honours `shape_format`.
    format: 'osrm',
    shape_format: 'polyline5',
    directions_type: 'none',
  };
}

export function parseValhallaResponse(response: unknown): EncodedRoute {
  const [route] = responseSchema.parse(response).routes;
  return {
    polyline: route.geometry,
    distanceM: Math.round(route.distance),
    durationS: Math.round(route.duration),
  };
}
