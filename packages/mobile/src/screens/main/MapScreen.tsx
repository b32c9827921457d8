// Home: the live map, the controls that float over it, and the detector panel.

import type { LatLng } from '@highbeam/shared';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Surface } from '../../components/common/Surface';
import { DetectorPanel } from '../../components/drive/DetectorPanel';
import { LiveMap } from '../../components/map/LiveMap';
import { MapControls } from '../../components/map/MapControls';
import { MapNotices } from '../../components/map/MapNotices';
import { MapTopBar } from '../../components/map/MapTopBar';
import { DEFAULT_VIEW } from '../../config/countryViews';
import { useRuntime } from '../../context/RuntimeContext';
import { useBatteryWarning } from '../../hooks/useBatteryWarning';
import { useOnDriveStart } from '../../hooks/useOnDriveStart';
import { useDriveState } from '../../hooks/useStores';
import type { MapViewport } from '../../platform/mapTypes';
import { sizes, spacing } from '../../theme/theme';

const ESTIMATED_PANEL_HEIGHT = 226;
/** While driving, this share of the map is padding, which shows more road ahead. */
const LOOK_AHEAD_SHARE = 0.55;

export function MapScreen() {
  const { services } = useRuntime();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isDriving = useDriveState(state => state.isActive);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const [isFollowing, setIsFollowing] = useState(true);
  const [isZoomedOut, setIsZoomedOut] = useState(false);
  const centerRef = useRef<LatLng>(DEFAULT_VIEW);
  const stopFollowing = useCallback(() => setIsFollowing(false), []);

  useBatteryWarning();
  useOnDriveStart(() => setIsFollowing(true));
  useEffect(
    () =>
      services.settings.store.subscribe((settings, previousSettings) => {
        if (settings.manualCountryCode !== previousSettings.manualCountryCode)
          setIsFollowing(true);
      }),
    [services]
  );

  const overlayTop = insets.top + spacing.sm;
  const paddingTop = isDriving
    ? Math.max(0, windowHeight - panelHeight) * LOOK_AHEAD_SHARE
    : overlayTop + sizes.control;
  const padding = useMemo(
    () => ({ top: paddingTop, right: 0, bottom: panelHeight, left: 0 }),
    [paddingTop, panelHeight]
  );

  function handleViewportChange({ bounds, center }: MapViewport) {
    centerRef.current = center;
    setIsZoomedOut(!services.targets.setViewport(bounds));
  }

  return (
    <Surface color="grouped" style={styles.screen}>
      <LiveMap
        isFollowing={isFollowing}
        padding={padding}
        onStopFollowing={stopFollowing}
        onViewportChange={handleViewportChange}
      />
      <View style={[styles.overlay, { top: overlayTop }]}>
        <MapTopBar />
        <MapNotices isZoomedOut={isZoomedOut} />
      </View>
      <View
        style={[
          styles.overlay,
          { top: overlayTop, bottom: panelHeight + spacing.md },
        ]}
      >
        <MapControls
          isFollowing={isFollowing}
          getMapCenter={() => centerRef.current}
          onRecenter={() => setIsFollowing(true)}
        />
      </View>
      <DetectorPanel height={panelHeight} onHeightChange={setPanelHeight} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
