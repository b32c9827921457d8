// What lies ahead, with the drive's status as a colour, an icon and a word.

import { StyleSheet, View } from 'react-native';
import { getReadoutHeadline } from '../../drive/readoutText';
import type { DriveReadout } from '../../drive/types';
import { formatDistance, formatLimit } from '../../helpers/format';
import {
  useDistanceUnit,
  useDriveState,
  useIsCountryMuted,
} from '../../hooks/useStores';
import type { DriveStatus } from '../../platform/types';
import {
  MAX_DRIVING_FONT_SCALE,
  radii,
  spacing,
  TONE_COLORS,
  type ColorPair,
} from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import {
  CircleCheckIcon,
  InfoIcon,
  LocateOffIcon,
  OctagonAlertIcon,
  TriangleAlertIcon,
  type IconComponent,
} from '../common/icons';
import { ReportIcon } from '../common/ReportIcon';
import { Surface } from '../common/Surface';

interface StatusStyle extends ColorPair {
  icon: IconComponent;
  word: string;
}

type CardStatus = DriveStatus | 'unchecked' | 'noHeading';

const STATUS_STYLES: Record<CardStatus, StatusStyle> = {
  green: { ...TONE_COLORS.green, icon: CircleCheckIcon, word: 'Clear' },
  noHeading: {
    ...TONE_COLORS.green,
    icon: CircleCheckIcon,
    word: 'Standing by',
  },
  amber: {
    background: 'amber',
    foreground: 'ink',
    icon: TriangleAlertIcon,
    word: 'Caution',
  },
  red: {
    background: 'red',
    foreground: 'white',
    icon: OctagonAlertIcon,
    word: 'Slow down',
  },
  noGps: {
    ...TONE_COLORS.neutral,
    icon: LocateOffIcon,
    word: 'Position unknown',
  },
  unchecked: {
    ...TONE_COLORS.neutral,
    icon: InfoIcon,
    word: 'Cameras not checked',
  },
};

/** A road is presented as clear only when its cameras have been checked. */
function getCardStatus(
  readout: DriveReadout,
  areCamerasChecked: boolean
): CardStatus {
  if (readout.status !== 'green') return readout.status;
  if (!areCamerasChecked) return 'unchecked';
  return !readout.hasHeading && readout.nearbyCameraCount > 0
    ? 'noHeading'
    : 'green';
}

export function StatusCard() {
  const readout = useDriveState(state => state.readout);
  const isActive = useDriveState(state => state.isActive);
  const isAreaLoaded = useDriveState(state => state.isAreaLoaded);
  const isMuted = useIsCountryMuted();
  const distanceUnit = useDistanceUnit();
  const { alertDistanceM, isEstimated, targetAhead } = readout;

  const { background, foreground, icon, word } =
    STATUS_STYLES[getCardStatus(readout, isAreaLoaded && !isMuted)];
  const distantLimit = targetAhead?.isInRange === false && targetAhead.limit;
  const statusLine = [
    word,
    distantLimit && `Limit ${formatLimit(distantLimit)}`,
    isEstimated && 'Estimated position',
    !isActive && 'Alerts off',
  ]
    .filter(Boolean)
    .join(' · ');
  const textProps = {
    color: foreground,
    maxFontSizeMultiplier: MAX_DRIVING_FONT_SCALE,
  };

  return (
    <Surface
      accessible
      testID="drive-status"
      color={background}
      style={styles.card}
    >
      <View style={styles.summary}>
        {targetAhead ? (
          <ReportIcon type={targetAhead.target.type} size={42} hasOutline />
        ) : (
          <Icon icon={icon} color={foreground} size={34} />
        )}
        <View style={styles.texts}>
          <View style={styles.headline}>
            <AppText
              {...textProps}
              variant="rowStrong"
              style={styles.shrinking}
            >
              {getReadoutHeadline(readout, isAreaLoaded, isMuted)}
            </AppText>
            {targetAhead && (
              <AppText {...textProps} variant="title" style={styles.distance}>
                {formatDistance(targetAhead.distanceM, distanceUnit)}
              </AppText>
            )}
          </View>
          <View style={styles.statusLine}>
            {targetAhead && <Icon icon={icon} color={foreground} size={14} />}
            <AppText
              {...textProps}
              variant="secondaryStrong"
              style={styles.shrinking}
            >
              {statusLine}
            </AppText>
          </View>
        </View>
      </View>
      {targetAhead?.isInRange && (
        <Surface color="track" style={styles.track}>
          <Surface
            color={foreground}
            style={[
              styles.bar,
              {
                width: `${Math.min(100, (100 * targetAhead.distanceM) / alertDistanceM)}%`,
              },
            ]}
          />
        </Surface>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 86,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  distance: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  track: { borderRadius: radii.round },
  bar: { height: 6, borderRadius: radii.round },
});
