// The current speed in tabular digits, with its unit.

import { StyleSheet, View } from 'react-native';
import { useSpeedText } from '../../hooks/useSpeedText';
import type { ColorName } from '../../theme/theme';
import { AppText } from '../common/AppText';

interface SpeedReadoutProps {
  fontSize: number;
  color: ColorName;
}

export function SpeedReadout({ fontSize, color }: SpeedReadoutProps) {
  const { speedText, unitText, accessibilityLabel } = useSpeedText();
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.readout}
    >
      <AppText
        allowFontScaling={false}
        color={color}
        style={[
          styles.digits,
          {
            fontSize,
            lineHeight: fontSize * 1.05,
            letterSpacing: -fontSize * 0.04,
          },
        ]}
      >
        {speedText}
      </AppText>
      <AppText
        allowFontScaling={false}
        variant="label"
        color={color === 'text' ? 'textSecondary' : color}
        style={{
          fontSize: Math.max(13, fontSize * 0.15),
          marginTop: -fontSize * 0.08,
        }}
      >
        {unitText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
  digits: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
