// The speedometer mirrored on black, to be read as a reflection in the windscreen.

import { Pressable, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { getReadoutHeadline } from '../../drive/readoutText';
import { formatDistance, formatSpeed } from '../../helpers/format';
import {
  useDistanceUnit,
  useDriveState,
  useIsCountryMuted,
  useSetting,
} from '../../hooks/useStores';
import {
  fixedColors,
  MAX_DRIVING_FONT_SCALE,
  spacing,
} from '../../theme/theme';
import { AppText } from '../common/AppText';
import { ActiveLimitSign } from './ActiveLimitSign';
import { SpeedReadout } from './SpeedReadout';

const TEXT_COLORS_BY_STATUS = {
  green: 'headUp',
  amber: 'amber',
  red: 'headUpAlert',
  noGps: 'white',
} as const;

interface HeadUpDisplayProps {
  speedFontSize: number;
  isLandscape: boolean;
  onExit: () => void;
}

export function HeadUpDisplay({
  speedFontSize,
  isLandscape,
  onExit,
}: HeadUpDisplayProps) {
  const readout = useDriveState(state => state.readout);
  const isAreaLoaded = useDriveState(state => state.isAreaLoaded);
  const isMuted = useIsCountryMuted();
  const distanceUnit = useDistanceUnit();
  const isActive = useDriveState(state => state.isActive);
  const units = useSetting('units');
  const color = TEXT_COLORS_BY_STATUS[readout.status];
  const { section, targetAhead } = readout;
  const headline =
    section && !targetAhead?.isInRange
      ? `Average ${formatSpeed(section.averageKmh, units)}`
      : getReadoutHeadline(readout, isAreaLoaded, isMuted);
  const caption = [
    readout.status === 'red' ? 'Slow down' : headline,
    targetAhead && formatDistance(targetAhead.distanceM, distanceUnit),
    readout.isEstimated && 'Estimated',
    !isActive && 'Alerts off',
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Pressable
      role="button"
      aria-label="Leave head-up mode"
      onPress={onExit}
      style={styles.page}
    >
      <StatusBar hidden />
      <SafeAreaView style={styles.page}>
        <View testID="head-up-display" style={styles.mirrored}>
          <View style={[styles.instruments, isLandscape && styles.sideBySide]}>
            <SpeedReadout fontSize={speedFontSize} color={color} />
            <ActiveLimitSign size={speedFontSize * 0.65} />
          </View>
          <AppText
            allowFontScaling={false}
            variant="display"
            color={color}
            align="center"
          >
            {caption}
          </AppText>
        </View>
        <AppText
          variant="secondary"
          color="white"
          align="center"
          maxFontSizeMultiplier={MAX_DRIVING_FONT_SCALE}
          style={styles.hint}
        >
          Lay the phone under the windscreen. Tap to leave.
        </AppText>
      </SafeAreaView>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: fixedColors.black },
  // A windscreen flips a phone that lies flat, top edge forward, vertically.
  mirrored: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    transform: [{ scaleY: -1 }],
  },
  instruments: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  sideBySide: { flexDirection: 'row' },
  hint: { padding: spacing.sm, opacity: 0.6 },
});
