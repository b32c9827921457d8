// Detects a long press on the map: a held mouse button or finger, or a right click.

import type { LatLng } from '@highbeam/shared';
import type { LngLat, MapLibreMap } from 'maplibre-gl';

const LONG_PRESS_DELAY_MS = 500;
const CANCELLING_EVENTS = [
  'mouseup',
  'mouseout',
  'touchend',
  'touchcancel',
  'dragstart',
  'remove',
] as const;

export function addLongPressListener(
  map: MapLibreMap,
  listener: (position: LatLng) => void
): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const cancelPress = () => clearTimeout(timeout);

  function reportPress(lngLat: LngLat) {
    const { lat, lng } = lngLat.wrap();
    listener({ lat, lng });
  }

  function startPress(lngLat: LngLat) {
    cancelPress();
    timeout = setTimeout(() => reportPress(lngLat), LONG_PRESS_DELAY_MS);
  }

  map.on('mousedown', ({ originalEvent, lngLat }) => {
    if (originalEvent.button === 0) startPress(lngLat);
  });
  map.on('touchstart', ({ points, lngLat }) => {
    if (points.length === 1) startPress(lngLat);
    else cancelPress();
  });
  map.on('contextmenu', ({ originalEvent, lngLat }) => {
    // A held finger also raises this event, but not with the secondary button.
    if (originalEvent.button === 2) reportPress(lngLat);
  });
  map.on('mouseup', ({ originalEvent }) => {
    // react-native-web warns about the release of a button whose press it ignored.
    if (originalEvent.button !== 0) originalEvent.stopPropagation();
  });
  for (const eventName of CANCELLING_EVENTS) map.on(eventName, cancelPress);
}
