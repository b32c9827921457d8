// Chooses a speed limit from road signs, in the unit signed at a position.

import {
  findCountryCode,
  findSpeedUnit,
  getSignedLimit,
  getStoredLimitKmh,
  LIMIT_STEP,
  MAX_LIMIT_KMH,
  type LatLng,
  type SpeedUnit,
} from '@highbeam/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLimit } from '../../helpers/format';
import { radii, spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { LimitSign } from '../common/LimitSign';
import { PressableSurface } from '../common/PressableSurface';

const MAX_SIGN_VALUES: Record<SpeedUnit, number> = {
  kmh: MAX_LIMIT_KMH,
  mph: 85,
};
const COMMON_SIGN_VALUES: Record<SpeedUnit, number[]> = {
  kmh: [30, 40, 50, 60, 70, 80, 90, 100, 110, 120, 130],
  mph: [20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70],
};
const OPTION_SIZE = 54;

function listSignValues(unit: SpeedUnit): number[] {
  return Array.from(
    { length: MAX_SIGN_VALUES[unit] / LIMIT_STEP },
    (_, index) => (index + 1) * LIMIT_STEP
  );
}

interface LimitPickerProps {
  position: LatLng;
  limitKmh: number | null;
  /** Hides the "Not sure" option. */
  isRequired?: boolean;
  onChange: (limitKmh: number | null) => void;
}

export function LimitPicker({
  position,
  limitKmh,
  isRequired,
  onChange,
}: LimitPickerProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const unit = findSpeedUnit(position);
  const countryCode = findCountryCode(position);
  const isUnknown = limitKmh === null;
  const selectedValue = isUnknown ? null : getSignedLimit(limitKmh, unit).value;
  const values = listSignValues(unit).filter(
    value =>
      isExpanded ||
      value === selectedValue ||
      COMMON_SIGN_VALUES[unit].includes(value)
  );

  return (
    <View role="radiogroup" aria-label="Speed limit" style={styles.options}>
      {values.map(value => (
        <PressableSurface
          key={value}
          role="radio"
          aria-label={formatLimit({ value, unit })}
          aria-checked={value === selectedValue}
          color={value === selectedValue ? 'accentFill' : 'transparent'}
          onPress={() => onChange(getStoredLimitKmh({ value, unit }))}
          style={styles.option}
        >
          <LimitSign
            limit={{ value, unit }}
            countryCode={countryCode}
            size={44}
          />
        </PressableSurface>
      ))}
      {!isExpanded && (
        <PressableSurface
          aria-label="More limits"
          onPress={() => setIsExpanded(true)}
          style={styles.option}
        >
          <AppText variant="label" color="accent">
            More
          </AppText>
        </PressableSurface>
      )}
      {!isRequired && (
        <PressableSurface
          role="radio"
          aria-checked={isUnknown}
          color={isUnknown ? 'accentFill' : 'grouped'}
          onPress={() => onChange(null)}
          style={[styles.option, styles.unknownOption]}
        >
          <AppText variant="label" color={isUnknown ? 'white' : 'text'}>
            Not sure
          </AppText>
        </PressableSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  option: {
    minWidth: OPTION_SIZE,
    minHeight: OPTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  unknownOption: {
    flexGrow: 1,
    minHeight: 44,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
});
