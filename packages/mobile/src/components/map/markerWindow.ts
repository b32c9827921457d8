// The area for which markers are built. It is larger than the viewport, so a
// map that follows the car keeps its markers from one fix to the next.

import { getDistanceM, METRES_PER_DEGREE, type LatLng } from '@highbeam/shared';
import type { MapViewport } from '../../platform/mapTypes';

/** The width of the world at zoom 0. */
export const WORLD_SIZE_PT = 256;
const WINDOW_TO_VIEWPORT_RATIO = 1.25;

export interface MarkerWindow {
  center: LatLng;
  radiusM: number;
  zoom: number;
}

function getBoundsRadiusM({ bounds, center }: MapViewport): number {
  const corners = [bounds.south, bounds.north].flatMap(lat => [
    { lat, lng: bounds.west },
    { lat, lng: bounds.east },
  ]);
  return Math.max(...corners.map(corner => getDistanceM(center, corner)));
}

function getMetresPerPoint({ center, zoom }: MapViewport): number {
  const worldWidthM =
    360 * METRES_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180);
  return worldWidthM / (WORLD_SIZE_PT * 2 ** zoom);
}

/**
 * Returns `current` itself while it still covers `viewport` at the same zoom level.
 * `visibleRadiusPt` reaches from the centre to the farthest visible corner. It is
 * needed because Google's bounds exclude the padding, which holds the road ahead.
 */
export function updateMarkerWindow(
  current: MarkerWindow | null,
  viewport: MapViewport,
  visibleRadiusPt: number
): MarkerWindow {
  const { center } = viewport;
  const zoom = Math.max(0, Math.round(viewport.zoom));
  const radiusM = Math.max(
    getBoundsRadiusM(viewport),
    visibleRadiusPt * getMetresPerPoint(viewport)
  );
  if (
    current?.zoom === zoom &&
    getDistanceM(current.center, center) + radiusM <= current.radiusM
  )
    return current;
  return { center, zoom, radiusM: radiusM * WINDOW_TO_VIEWPORT_RATIO };
}
