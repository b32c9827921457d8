// Moves the map with the user: north up when browsing, heading up when driving.

import { getDistanceM, type LatLng } from '@highbeam/shared';
import { useEffect, useRef, type RefObject } from 'react';
import { COUNTRY_VIEWS, DEFAULT_VIEW } from '../../config/countryViews';
import { useDriveState, useSetting } from '../../hooks/useStores';
import type { MapCamera, MapHandle } from '../../platform/mapTypes';

const BROWSING_ZOOM = 15;
const DRIVING_ZOOM = 16;
const FIX_INTERVAL_MS = 1000;
/** A longer move, as after a drive in the background, is not animated. */
const MAX_ANIMATED_DISTANCE_M = 1000;

/** Returns the camera that shows the user or, with no position, the chosen country. */
export function useFollowCamera(
  mapRef: RefObject<MapHandle | null>,
  isFollowing: boolean
): MapCamera {
  const position = useDriveState(state => state.position);
  const isDriving = useDriveState(state => state.isActive);
  const countryCode = useSetting('manualCountryCode');
  const previousCenterRef = useRef<LatLng | null>(null);

  const countryView = countryCode ? COUNTRY_VIEWS[countryCode] : DEFAULT_VIEW;
  const userZoom = isDriving ? DRIVING_ZOOM : BROWSING_ZOOM;
  const { lat, lng } = position ?? countryView;
  const zoom = position ? userZoom : countryView.zoom;
  const headingDeg = isDriving ? (position?.headingDeg ?? 0) : 0;

  useEffect(() => {
    if (!isFollowing) return;
    const center = { lat, lng };
    const previousCenter = previousCenterRef.current;
    previousCenterRef.current = center;
    const isAnimated =
      previousCenter !== null &&
      getDistanceM(previousCenter, center) <= MAX_ANIMATED_DISTANCE_M;
    mapRef.current?.moveCamera(
      { center, zoom, headingDeg },
      isAnimated ? FIX_INTERVAL_MS : 0
    );
  }, [headingDeg, isFollowing, lat, lng, mapRef, zoom]);

  return { center: { lat, lng }, zoom, headingDeg };
}
