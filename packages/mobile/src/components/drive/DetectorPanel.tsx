// The sheet docked under the map: speed, limit, status and the drive mode switch.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useSpeedText } from '../../hooks/useSpeedText';
import { useDriveState } from '../../hooks/useStores';
import { radii, sizes, spacing } from '../../theme/theme';
import { PressableSurface } from '../common/PressableSurface';
import { Surface } from '../common/Surface';
import { ActiveLimitSign } from './ActiveLimitSign';
import { DriveToggle } from './DriveToggle';
import { NearbyList } from './NearbyList';
import { SectionCard } from './SectionCard';
import { SpeedReadout } from './SpeedReadout';
import { StatusCard } from './StatusCard';
import { usePanelExpansion } from './usePanelExpansion';

/** A thumb that slips by less than this, or sideways, still makes a tap. */
const DRAG_THRESHOLD_PT: [number, number] = [-16, 16];

interface DetectorPanelProps {
  /** The collapsed height, as last reported through `onHeightChange`. */
  height: number;
  onHeightChange: (height: number) => void;
}

function SpeedButton() {
  const navigation = useNavigation();
  const isSpeeding = useDriveState(state => state.readout.status === 'red');
  const { accessibilityLabel } = useSpeedText();
  return (
    <PressableSurface
      aria-label={`${accessibilityLabel}. Open speedometer`}
      onPress={() => navigation.navigate('Speedometer')}
      style={styles.speed}
    >
      <SpeedReadout fontSize={58} color={isSpeeding ? 'redText' : 'text'} />
    </PressableSurface>
  );
}

function PanelContent({
  onHeightChange,
}: Pick<DetectorPanelProps, 'onHeightChange'>) {
  const insets = useSafeAreaInsets();
  const { isExpanded, togglePanel } = usePanelExpansion();
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  return (
    <>
      <View
        onLayout={event =>
          event.nativeEvent.layout.height > 0 &&
          onHeightChange(event.nativeEvent.layout.height)
        }
        style={[styles.content, bottomPadding]}
      >
        <PressableSurface
          aria-label="Reports around you"
          aria-expanded={isExpanded}
          onPress={togglePanel}
          style={styles.handleArea}
        >
          <Surface color="control" style={styles.handle} />
        </PressableSurface>
        <View style={styles.readouts}>
          <View style={styles.instruments}>
            <SpeedButton />
            <View style={styles.limit}>
              <ActiveLimitSign size={60} />
            </View>
            <DriveToggle />
          </View>
          <SectionCard />
          <StatusCard />
        </View>
      </View>
      <BottomSheetScrollView>
        {isExpanded && (
          <View style={[styles.content, bottomPadding]}>
            <NearbyList />
          </View>
        )}
      </BottomSheetScrollView>
    </>
  );
}

export function DetectorPanel({ height, onHeightChange }: DetectorPanelProps) {
  const { colors, shadow } = useTheme();
  const snapPoints = useMemo(() => [height, '85%'], [height]);
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      activeOffsetY={DRAG_THRESHOLD_PT}
      animateOnMount={false}
      backgroundComponent={null}
      enableDynamicSizing={false}
      handleComponent={null}
      snapPoints={snapPoints}
      style={[
        styles.sheet,
        { backgroundColor: colors.page, boxShadow: shadow },
      ]}
    >
      <PanelContent onHeightChange={onHeightChange} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  content: { paddingHorizontal: spacing.lg },
  // The touch target overlaps the row below, which would take a hitSlop's touches.
  handleArea: {
    zIndex: 1,
    alignSelf: 'center',
    height: sizes.control,
    marginBottom: spacing.xl - sizes.control,
    paddingTop: 10,
  },
  handle: { width: 72, height: 4, borderRadius: radii.round },
  readouts: { gap: spacing.sm },
  instruments: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  speed: {
    minWidth: sizes.drivingControl + spacing.lg,
    minHeight: sizes.drivingControl,
  },
  limit: { flex: 1 },
});
