// Moves the map with the user: north up when browsing, heading up when driving.

import { useEffect, useRef, type RefObject } from 'react';
import { COUNTRY_VIEWS, DEFAULT_VIEW } from '../../config/countryViews';
import { useDriveState, useSetting } from '../../hooks/useStores';
import type { MapCamera, MapHandle } from '../../platform/mapTypes';

const BROWSING_ZOOM = 15;
const DRIVING_ZOOM = 16;
const FIX_INTERVAL_MS = 1000;

/** Returns the camera that shows the user or, with no position, the chosen country. */
export function useFollowCamera(
  mapRef: RefObject<MapHandle | null>,
  isFollowing: boolean
): MapCamera {
  const position = useDriveState(state => state.position);
  const isDriving = useDriveState(state => state.isActive);
  const countryCode = useSetting('manualCountryCode');
  const hadPositionRef = useRef(false);

  const countryView = countryCode ? COUNTRY_VIEWS[countryCode] : DEFAULT_VIEW;
  const userZoom = isDriving ? DRIVING_ZOOM : BROWSING_ZOOM;
  const hasPosition = position !== null;
  const { lat, lng } = position ?? countryView;
  const zoom = hasPosition ? userZoom : countryView.zoom;
  const headingDeg = isDriving ? (position?.headingDeg ?? 0) : 0;

  useEffect(() => {
    if (!isFollowing) return;
    // The first fix jumps into place; later ones glide until the next arrives.
    const durationMs =
      hasPosition && hadPositionRef.current ? FIX_INTERVAL_MS : 0;
    hadPositionRef.current = hasPosition;
    mapRef.current?.moveCamera(
      { center: { lat, lng }, zoom, headingDeg },
      durationMs
    );
  }, [hasPosition, headingDeg, isFollowing, lat, lng, mapRef, zoom]);

  return { center: { lat, lng }, zoom, headingDeg };
}
