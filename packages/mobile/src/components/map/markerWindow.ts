// The area for which markers are built. It is larger than the viewport, so a
// map that follows the car keeps its markers from one fix to the next.

import { getDistanceM, type LatLng } from '@highbeam/shared';
import type { MapViewport } from '../../platform/mapTypes';

const WINDOW_TO_VIEWPORT_RATIO = 1.25;

export interface MarkerWindow {
  center: LatLng;
  radiusM: number;
  zoom: number;
}

function getViewportRadiusM({ bounds, center }: MapViewport): number {
  const corners = [bounds.south, bounds.north].flatMap(lat => [
    { lat, lng: bounds.west },
    { lat, lng: bounds.east },
  ]);
  return Math.max(...corners.map(corner => getDistanceM(center, corner)));
}

/** Returns `current` itself while it still covers `viewport` at the same zoom level. */
export function updateMarkerWindow(
  current: MarkerWindow | null,
  viewport: MapViewport
): MarkerWindow {
  const { center } = viewport;
  const zoom = Math.max(0, Math.round(viewport.zoom));
  const radiusM = getViewportRadiusM(viewport);
  if (
    current?.zoom === zoom &&
    getDistanceM(current.center, center) + radiusM <= current.radiusM
  )
    return current;
  return { center, zoom, radiusM: radiusM * WINDOW_TO_VIEWPORT_RATIO };
}
