// The home map: the user, the active route and the reports in view.

import { getBoundsAround } from '@highbeam/shared';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useActiveRoute, useDriveState } from '../../hooks/useStores';
import { useTargetQuery } from '../../hooks/useTargetQuery';
import type {
  MapCamera,
  MapHandle,
  MapPadding,
  MapViewport,
} from '../../platform/mapTypes';
import { clusterTargets } from './clusterTargets';
import { createDestinationMarker, createUserMarker } from './markers';
import { updateMarkerWindow, type MarkerWindow } from './markerWindow';
import { useFollowCamera } from './useFollowCamera';
import { useMarkerPress, ZOOM_DURATION_MS } from './useMarkerPress';

interface LiveMapProps {
  isFollowing: boolean;
  padding: MapPadding;
  onStopFollowing: () => void;
  onViewportChange: (viewport: MapViewport) => void;
}

export function LiveMap({
  isFollowing,
  padding,
  onStopFollowing,
  onViewportChange,
}: LiveMapProps) {
  const { MapView } = useRuntime().platform;
  const { colors, scheme } = useTheme();
  const position = useDriveState(state => state.position);
  const route = useActiveRoute();
  const openReport = useOpenReport();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(
    useFollowCamera(mapRef, isFollowing && isFocused)
  );
  const [markerWindow, setMarkerWindow] = useState<MarkerWindow | null>(null);

  const clustered = useTargetQuery(
    useCallback(
      targets => {
        if (!markerWindow) return clusterTargets([], 0);
        const bounds = getBoundsAround(
          markerWindow.center,
          markerWindow.radiusM
        );
        return clusterTargets(targets.findInBounds(bounds), markerWindow.zoom);
      },
      [markerWindow]
    )
  );
  const markers = useMemo(
    () =>
      route
        ? [...clustered.markers, createDestinationMarker(route.destination)]
        : clustered.markers,
    [clustered, route]
  );
  const routeLine = useMemo(
    () => route && { points: route.points, color: colors.accent },
    [colors, route]
  );

  const zoomIn = useCallback(
    (camera: Partial<MapCamera>) => {
      onStopFollowing();
      mapRef.current?.moveCamera(camera, ZOOM_DURATION_MS);
    },
    [onStopFollowing]
  );
  const handleMarkerPress = useMarkerPress(clustered, zoomIn);

  function handleViewportChange(viewport: MapViewport) {
    const centerYPt = (padding.top + height - padding.bottom) / 2;
    const visibleRadiusPt = Math.hypot(width / 2, centerYPt);
    setMarkerWindow(current =>
      updateMarkerWindow(current, viewport, visibleRadiusPt)
    );
    onViewportChange(viewport);
  }

  return (
    <MapView
      ref={mapRef}
      colorScheme={scheme}
      initialCamera={initialCamera}
      markers={markers}
      padding={padding}
      routeLine={routeLine}
      userMarker={position && createUserMarker(position)}
      onLongPress={openReport}
      onMarkerPress={handleMarkerPress}
      onUserPan={onStopFollowing}
      onViewportChange={handleViewportChange}
    />
  );
}
