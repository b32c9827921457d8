// Creates a MapLibre map in a container and reports its events.

import type { LatLng } from '@highbeam/shared';
import {
  MapLibreMap,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type {
  MapCamera,
  MapViewport,
} from '../../../packages/mobile/src/platform/mapTypes';
import { addLongPressListener } from './longPress';
import {
  convertCamera,
  createCameraController,
  getViewport,
  type CameraController,
} from './mapCamera';

setWorkerUrl(workerUrl);

interface MountOptions {
  container: HTMLElement;
  initialCamera: MapCamera;
  isInteractive: boolean;
  isAnimated: boolean;
  onViewportChange(viewport: MapViewport): void;
  onUserPan(): void;
  onPress(position: LatLng): void;
  onLongPress(position: LatLng): void;
}

export interface MountedMap {
  map: MapLibreMap;
  camera: CameraController;
  setStyle(style: StyleSpecification): void;
  unmount(): void;
}

export function mountMap(options: MountOptions): MountedMap {
  const { container, isAnimated } = options;
  const map = new MapLibreMap({
    container,
    ...convertCamera(options.initialCamera),
    interactive: options.isInteractive,
    attributionControl: false,
    trackResize: false,
    maxPitch: 0,
    // The right mouse button makes a long press instead.
    dragRotate: false,
    fadeDuration: isAnimated ? 200 : 0,
  });
  const camera = createCameraController(map, isAnimated);
  const resizeObserver = new ResizeObserver(camera.handleResize);
  resizeObserver.observe(container);

  // Browser tests read the two data attributes.
  for (const eventName of ['move', 'dataloading', 'render'] as const) {
    map.on(eventName, () => (container.dataset.isIdle = 'false'));
  }
  map.on('idle', () => (container.dataset.isIdle = 'true'));
  function reportViewport() {
    const viewport = getViewport(map);
    container.dataset.viewport = JSON.stringify(viewport);
    options.onViewportChange(viewport);
  }

  const firstStyleLoad = map.once('style.load').then(() => {
    map.on('moveend', reportViewport);
    reportViewport();
  });
  map.on('movestart', event => {
    if (event.originalEvent) options.onUserPan();
  });
  map.on('click', event => {
    const { lat, lng } = event.lngLat.wrap();
    options.onPress({ lat, lng });
  });
  addLongPressListener(map, options.onLongPress);

  let hasStyle = false;
  let isMounted = true;
  return {
    map,
    camera,
    async setStyle(style) {
      // MapLibre applies a later style as a diff, which needs the first one loaded.
      if (hasStyle) await firstStyleLoad;
      hasStyle = true;
      if (isMounted) map.setStyle(style);
    },
    unmount() {
      isMounted = false;
      resizeObserver.disconnect();
      map.off('moveend', reportViewport);
      map.remove();
    },
  };
}
