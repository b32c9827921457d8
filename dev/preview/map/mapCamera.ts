// Implements the app's map handle on a MapLibre camera.

import {
  normalizeBearing,
  normalizeLongitude,
  type LatLng,
} from '@highbeam/shared';
import {
  LngLatBounds,
  type CameraOptions,
  type MapLibreMap,
} from 'maplibre-gl';
import type {
  MapCamera,
  MapHandle,
  MapPadding,
  MapViewport,
} from '../../../packages/mobile/src/platform/mapTypes';

/** The app's world is 256 points wide at zoom 0, and MapLibre's is 512. */
const ZOOM_OFFSET = 1;
const MAX_FIT_ZOOM = 16;

export interface CameraController extends MapHandle {
  setPadding(padding: MapPadding): void;
  handleResize(): void;
}

export function convertCamera({
  center,
  zoom,
  headingDeg,
}: Partial<MapCamera>): CameraOptions {
  return {
    ...(center && { center }),
    ...(zoom !== undefined && { zoom: zoom - ZOOM_OFFSET }),
    ...(headingDeg !== undefined && { bearing: headingDeg }),
  };
}

export function getViewport(map: MapLibreMap): MapViewport {
  const { lat, lng } = map.getCenter().wrap();
  const [[west, south], [east, north]] = map.getBounds().toArray();
  const spansWorld = east - west >= 360;
  return {
    center: { lat, lng },
    zoom: map.getZoom() + ZOOM_OFFSET,
    headingDeg: normalizeBearing(map.getBearing()),
    bounds: {
      south,
      north,
      west: spansWorld ? -180 : normalizeLongitude(west),
      east: spansWorld ? 180 : normalizeLongitude(east),
    },
  };
}

export function createCameraController(
  map: MapLibreMap,
  isAnimated: boolean
): CameraController {
  let latestMove: { camera: CameraOptions; endsAtMs: number } | null = null;
  /** A fit that waits for the map to be laid out. */
  let pendingFit: (() => void) | null = null;

  function easeCamera(camera: CameraOptions, durationMs: number) {
    latestMove = { camera, endsAtMs: performance.now() + durationMs };
    // Linear easing joins the moves that follow a car into one motion.
    map.easeTo({
      ...camera,
      duration: durationMs,
      easing: fraction => fraction,
    });
  }

  function fitPoints(points: readonly LatLng[], marginPt: number) {
    if (points.length === 0) return;
    const { top = 0, right = 0, bottom = 0, left = 0 } = map.getPadding();
    const { clientWidth, clientHeight } = map.getContainer();
    const availablePt = Math.min(
      clientWidth - left - right,
      clientHeight - top - bottom
    );
    latestMove = null;
    pendingFit = availablePt > 0 ? null : () => fitPoints(points, marginPt);
    if (pendingFit) return;
    const bounds = new LngLatBounds();
    for (const { lat, lng } of points) bounds.extend([lng, lat]);
    map.fitBounds(bounds, {
      padding: Math.min(marginPt, availablePt / 4),
      bearing: 0,
      maxZoom: MAX_FIT_ZOOM,
      animate: false,
    });
  }

  return {
    fitPoints,
    moveCamera(camera, durationMs) {
      pendingFit = null;
      easeCamera(convertCamera(camera), isAnimated ? durationMs : 0);
    },
    setPadding(padding) {
      // MapLibre stops a running move when the padding changes, so resume it.
      const remainingMs = (latestMove?.endsAtMs ?? 0) - performance.now();
      map.setPadding(padding);
      if (latestMove && remainingMs > 0) {
        easeCamera(latestMove.camera, remainingMs);
      }
      pendingFit?.();
    },
    handleResize() {
      if (map.getContainer().clientHeight === 0) return;
      map.resize();
      pendingFit?.();
    },
  };
}
