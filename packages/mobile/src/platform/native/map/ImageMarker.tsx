// One bitmap marker. Its props are primitives, so an unchanged marker does not re-render.

import { memo, useRef, type ComponentRef } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { MARKER_IMAGES } from '../../../assets/markers';
import type { MapMarker } from '../../mapTypes';
import { convertToCoordinate } from './mapConversions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface ImageMarkerProps extends MapMarker {
  onPress: (markerId: string) => void;
}

export const ImageMarker = memo(function ImageMarker({
  onPress,
  ...marker
}: ImageMarkerProps) {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const source = MARKER_IMAGES[marker.image];
  // On iOS `image` creates a view that the map rasterizes; Android ignores `icon`.
  const bitmapProps =
    Platform.OS === 'ios' ? { icon: source } : { image: source };

  function handlePress() {
    markerRef.current?.hideCallout();
    onPress(marker.id);
  }

  return (
    <Marker
      ref={markerRef}
      {...bitmapProps}
      identifier={marker.id}
      coordinate={convertToCoordinate(marker)}
      anchor={CENTER_ANCHOR}
      flat={marker.rotationDeg !== undefined}
      rotation={marker.rotationDeg ?? 0}
      opacity={marker.opacity}
      zIndex={marker.zIndex}
      tracksViewChanges={false}
      // Screen readers announce the title. `handlePress` closes its callout.
      title={marker.accessibilityLabel}
      onPress={handlePress}
    />
  );
});
