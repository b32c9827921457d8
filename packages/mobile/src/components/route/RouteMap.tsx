// The map of a route preview: the line fitted to the view, its ends and its cameras.

import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import type { MapCamera, MapHandle, MapPadding } from '../../platform/mapTypes';
import type { Destination, RoutePlan } from '../../services/types';
import { clusterTargets } from '../map/clusterTargets';
import { createDestinationMarker, createUserMarker } from '../map/markers';
import { useMarkerPress, ZOOM_DURATION_MS } from '../map/useMarkerPress';

const INITIAL_ZOOM = 13;
const FIT_MARGIN_PT = 48;

interface RouteMapProps {
  destination: Destination;
  plan: RoutePlan | undefined;
  padding: MapPadding;
}

export function RouteMap({ destination, plan, padding }: RouteMapProps) {
  const { MapView } = useRuntime().platform;
  const { colors, scheme } = useTheme();
  const mapRef = useRef<MapHandle>(null);
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const points = plan?.route.points;

  const clustered = useMemo(() => {
    // A camera that the route passes twice is listed twice but drawn once.
    const cameras = new Set(plan?.cameras.map(({ camera }) => camera));
    return clusterTargets([...cameras], zoom);
  }, [plan, zoom]);
  const markers = useMemo(
    () => [...clustered.markers, createDestinationMarker(destination)],
    [clustered, destination]
  );
  const routeLine = useMemo(
    () => points && { points, color: colors.accent },
    [colors, points]
  );
  const zoomIn = useCallback(
    (camera: Partial<MapCamera>) =>
      mapRef.current?.moveCamera(camera, ZOOM_DURATION_MS),
    []
  );
  const handleMarkerPress = useMarkerPress(clustered, zoomIn);

  useEffect(() => {
    if (points)
      mapRef.current?.fitPoints([...points, destination], FIT_MARGIN_PT);
  }, [destination, points]);

  return (
    <MapView
      ref={mapRef}
      colorScheme={scheme}
      initialCamera={{ center: destination, zoom: INITIAL_ZOOM, headingDeg: 0 }}
      markers={markers}
      padding={padding}
      routeLine={routeLine}
      userMarker={
        points && createUserMarker({ ...points[0], headingDeg: null })
      }
      onMarkerPress={handleMarkerPress}
      onViewportChange={viewport => setZoom(viewport.zoom)}
    />
  );
}
