// The running average in an average-speed section. Renders nothing outside one.

import { StyleSheet } from 'react-native';
import {
  formatDistance,
  formatSpeed,
  SPEED_UNIT_LABELS,
} from '../../helpers/format';
import {
  useDistanceUnit,
  useDriveState,
  useSetting,
} from '../../hooks/useStores';
import { MAX_DRIVING_FONT_SCALE, radii, spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { OctagonAlertIcon } from '../common/icons';
import { ReportIcon } from '../common/ReportIcon';
import { Surface } from '../common/Surface';

export function SectionCard() {
  const section = useDriveState(state => state.readout.section);
  const units = useSetting('units');
  const distanceUnit = useDistanceUnit();
  if (!section) return null;

  const color = section.isOverLimit ? 'redText' : 'text';
  return (
    <Surface
      accessible
      testID="section-status"
      color={section.isOverLimit ? 'redSoft' : 'grouped'}
      style={styles.card}
    >
      {section.isOverLimit ? (
        <Icon icon={OctagonAlertIcon} color={color} size={28} />
      ) : (
        <ReportIcon type="average" size={28} />
      )}
      <AppText
        variant="rowStrong"
        color={color}
        maxFontSizeMultiplier={MAX_DRIVING_FONT_SCALE}
        style={styles.average}
      >
        Average {formatSpeed(section.averageKmh, units)}{' '}
        {SPEED_UNIT_LABELS[units]}
      </AppText>
      <AppText
        variant="secondaryStrong"
        color={color}
        maxFontSizeMultiplier={MAX_DRIVING_FONT_SCALE}
      >
        {formatDistance(section.remainingM, distanceUnit)} left
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  average: { flex: 1, fontVariant: ['tabular-nums'] },
});
