// A small, static map around one position.

import type { LatLng } from '@highbeam/shared';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import type { MapHandle, MapMarker } from '../../platform/mapTypes';
import { radii } from '../../theme/theme';
import { Surface } from '../common/Surface';

export const STREET_ZOOM = 16.5;

interface MiniMapProps {
  center: LatLng;
  markers: MapMarker[];
  height?: number;
}

export function MiniMap({
  center: { lat, lng },
  markers,
  height = 150,
}: MiniMapProps) {
  const { MapView } = useRuntime().platform;
  const { scheme } = useTheme();
  const mapRef = useRef<MapHandle>(null);

  useEffect(() => {
    mapRef.current?.moveCamera({ center: { lat, lng } }, 0);
  }, [lat, lng]);

  return (
    <Surface color="grouped" style={[styles.frame, { height }]}>
      <MapView
        ref={mapRef}
        colorScheme={scheme}
        initialCamera={{
          center: { lat, lng },
          zoom: STREET_ZOOM,
          headingDeg: 0,
        }}
        isInteractive={false}
        markers={markers}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.lg, overflow: 'hidden', pointerEvents: 'none' },
});
