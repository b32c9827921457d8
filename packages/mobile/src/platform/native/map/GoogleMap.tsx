// The Google map, drawn through react-native-maps.

import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import useLatestCallback from 'use-latest-callback';
import type { MapViewport, MapViewProps } from '../../mapTypes';
import { createCameraController } from './cameraController';
import { ImageMarker } from './ImageMarker';
import { convertToInitialCamera, convertToLatLng } from './mapConversions';
import { MAP_STYLES } from './mapStyles';
import { RouteLine } from './RouteLine';

export function GoogleMap({
  ref,
  initialCamera,
  colorScheme,
  markers,
  userMarker,
  routeLine,
  padding,
  isInteractive = true,
  onViewportChange,
  onUserPan,
  onMarkerPress,
  onLongPress,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [loadCount, setLoadCount] = useState(0);
  const [hasSize, setHasSize] = useState(false);
  const [mountCamera] = useState(() => convertToInitialCamera(initialCamera));

  const handleViewportChange = useLatestCallback((viewport: MapViewport) =>
    onViewportChange?.(viewport)
  );
  const handleMarkerPress = useLatestCallback((markerId: string) =>
    onMarkerPress?.(markerId)
  );
  const [controller] = useState(() =>
    createCameraController(handleViewportChange)
  );
  useImperativeHandle(ref, () => controller, [controller]);

  useEffect(() => {
    if (loadCount > 0 && hasSize && mapRef.current)
      controller.attachMap(mapRef.current);
  }, [controller, loadCount, hasSize]);

  const markerElements = useMemo(
    () =>
      markers.map(marker => (
        <ImageMarker key={marker.id} {...marker} onPress={handleMarkerPress} />
      )),
    [markers, handleMarkerPress]
  );

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={mountCamera}
      mapPadding={padding}
      paddingAdjustmentBehavior="never"
      // Android reads `userInterfaceStyle` only on mount, so the style sets the theme.
      userInterfaceStyle="light"
      customMapStyle={MAP_STYLES[colorScheme]}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={isInteractive}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      // `onMapLoaded` waits for every tile, so it does not fire offline.
      onMapReady={() => setLoadCount(count => count + 1)}
      onLayout={event => setHasSize(event.nativeEvent.layout.height > 0)}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (!isGesture) return;
        controller.handleGesture();
        onUserPan?.();
      }}
      onRegionChangeComplete={controller.handleCameraIdle}
      onLongPress={event =>
        onLongPress?.(convertToLatLng(event.nativeEvent.coordinate))
      }
    >
      {routeLine && <RouteLine {...routeLine} />}
      {markerElements}
      {userMarker && (
        <ImageMarker {...userMarker} onPress={handleMarkerPress} />
      )}
    </MapView>
  );
}
