// One map marker, as a DOM element that MapLibre positions.

import { getDistanceM, type LatLng } from '@highbeam/shared';
import { Marker, type MapLibreMap } from 'maplibre-gl';
import { memo, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../packages/mobile/src/platform/mapTypes';
import { FIX_INTERVAL_MS } from '../../simulation/drivePlayer';

const MAX_ANIMATED_DISTANCE_M = 150;

interface MarkerViewProps extends MapMarker {
  map: MapLibreMap;
  /** Animates each change of position over one fix interval. */
  isAnimated?: boolean;
  onPress?: (markerId: string) => void;
}

function getImageUrl(image: string): string {
  return new URL(
    `../../../packages/mobile/src/assets/markers/${image}@3x.png`,
    import.meta.url
  ).href;
}

/** Returns a function that cancels the animation. */
function animateMarker(marker: Marker, end: LatLng): () => void {
  const start = marker.getLngLat();
  const startMs = performance.now();
  let frameId = requestAnimationFrame(function drawFrame() {
    const fraction = Math.min(
      1,
      (performance.now() - startMs) / FIX_INTERVAL_MS
    );
    marker.setLngLat({
      lat: start.lat + (end.lat - start.lat) * fraction,
      lng: start.lng + (end.lng - start.lng) * fraction,
    });
    if (fraction < 1) frameId = requestAnimationFrame(drawFrame);
  });
  return () => cancelAnimationFrame(frameId);
}

export const MarkerView = memo(function MarkerView({
  map,
  id,
  lat,
  lng,
  image,
  opacity,
  zIndex,
  rotationDeg,
  accessibilityLabel,
  isAnimated = false,
  onPress,
}: MarkerViewProps) {
  const [marker] = useState(() =>
    new Marker({
      element: document.createElement('div'),
      className: 'map-marker',
      subpixelPositioning: true,
    }).setLngLat({ lat, lng })
  );

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useLayoutEffect(() => {
    const distanceM = getDistanceM(marker.getLngLat(), { lat, lng });
    if (isAnimated && distanceM < MAX_ANIMATED_DISTANCE_M) {
      return animateMarker(marker, { lat, lng });
    }
    marker.setLngLat({ lat, lng });
  }, [marker, lat, lng, isAnimated]);

  useLayoutEffect(() => {
    marker
      .setRotationAlignment(rotationDeg === undefined ? 'viewport' : 'map')
      .setRotation(rotationDeg);
    marker.getElement().style.setProperty('z-index', String(zIndex));
  }, [marker, rotationDeg, zIndex]);

  const srcSet = `${getImageUrl(image)} 3x`;
  const attributes = {
    style: { opacity },
    'data-marker-id': id,
    'data-marker-image': image,
  };
  return createPortal(
    onPress && accessibilityLabel ? (
      <button
        aria-label={accessibilityLabel}
        onClick={() => onPress(id)}
        {...attributes}
      >
        <img srcSet={srcSet} alt="" />
      </button>
    ) : (
      <img srcSet={srcSet} alt={accessibilityLabel ?? ''} {...attributes} />
    ),
    marker.getElement()
  );
});
