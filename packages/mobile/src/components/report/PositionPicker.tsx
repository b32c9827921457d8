// A full-screen map that the user drags under a fixed pin.

import type { LatLng, ReportType } from '@highbeam/shared';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import type { MapMarker, MapViewport } from '../../platform/mapTypes';
import { radii, spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ReportIcon } from '../common/ReportIcon';
import { Surface } from '../common/Surface';
import { STREET_ZOOM } from '../map/MiniMap';

const NO_MARKERS: MapMarker[] = [];

interface PositionPickerProps {
  type: ReportType;
  initialPosition: LatLng;
  onCancel: () => void;
  onConfirm: (position: LatLng) => void;
}

export function PositionPicker({
  type,
  initialPosition,
  onCancel,
  onConfirm,
}: PositionPickerProps) {
  const { MapView } = useRuntime().platform;
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [center, setCenter] = useState(initialPosition);
  // The map reports its centre only once it has come to rest.
  const [isMoving, setIsMoving] = useState(false);

  function handleViewportChange(viewport: MapViewport) {
    setCenter(viewport.center);
    setIsMoving(false);
  }

  return (
    <Modal
      aria-label="Move the pin"
      backdropColor={colors.page}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
    >
      <View style={styles.map}>
        <MapView
          colorScheme={scheme}
          initialCamera={{
            center: initialPosition,
            zoom: STREET_ZOOM + 1,
            headingDeg: 0,
          }}
          markers={NO_MARKERS}
          onUserPan={() => setIsMoving(true)}
          onViewportChange={handleViewportChange}
        />
        <View style={styles.pin}>
          <ReportIcon type={type} size={44} hasOutline />
          <Surface color="text" style={styles.needle} />
        </View>
      </View>
      <Surface
        color="page"
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <AppText align="center">
          Drag the map to put the pin on the road.
        </AppText>
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button
            label="Use this position"
            isDisabled={isMoving}
            onPress={() => onConfirm(center)}
          />
        </ButtonRow>
      </Surface>
    </Modal>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  pin: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '50%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  needle: { width: 3, height: 18, borderRadius: radii.round },
  footer: { gap: spacing.md, padding: spacing.lg },
});
