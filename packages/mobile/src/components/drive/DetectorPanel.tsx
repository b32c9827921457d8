// The sheet docked under the map: speed, limit, status and the drive mode switch.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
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

interface DetectorPanelProps {
  /** The collapsed height, as last reported through `onHeightChange`. */
  height: number;
  onHeightChange: (height: number) => void;
}

function Instruments() {
  const navigation = useNavigation();
  const isSpeeding = useDriveState(state => state.readout.status === 'red');
  return (
    <View style={styles.instruments}>
      <PressableSurface
        aria-label="Open speedometer"
        onPress={() => navigation.navigate('Speedometer')}
        style={styles.speed}
      >
        <SpeedReadout fontSize={58} color={isSpeeding ? 'redText' : 'text'} />
      </PressableSurface>
      <View style={styles.limit}>
        <ActiveLimitSign size={60} />
      </View>
      <DriveToggle />
    </View>
  );
}

export function DetectorPanel({ height, onHeightChange }: DetectorPanelProps) {
  const { colors, shadow } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [height, '85%'], [height]);
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animateOnMount={false}
      backgroundComponent={null}
      enableDynamicSizing={false}
      handleComponent={null}
      snapPoints={snapPoints}
      style={[
        styles.sheet,
        { backgroundColor: colors.page, boxShadow: shadow },
      ]}
      onAnimate={(_fromIndex, toIndex) => setIsExpanded(toIndex > 0)}
      onChange={index => setIsExpanded(index > 0)}
    >
      <BottomSheetScrollView>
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
            hitSlop={spacing.md}
            onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
            style={styles.handleArea}
          >
            <Surface color="control" style={styles.handle} />
          </PressableSurface>
          <View style={styles.readouts}>
            <Instruments />
            <SectionCard />
            <StatusCard />
          </View>
        </View>
        {isExpanded && (
          <View style={[styles.content, bottomPadding]}>
            <NearbyList />
          </View>
        )}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  content: { paddingHorizontal: spacing.lg },
  handleArea: {
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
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
