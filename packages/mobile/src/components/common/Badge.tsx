// A short status word on a tinted pill.

import { StyleSheet } from 'react-native';
import { radii, spacing, TONE_COLORS, type Tone } from '../../theme/theme';
import { AppText } from './AppText';
import { Surface } from './Surface';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps) {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <Surface color={background} style={styles.badge}>
      <AppText
        variant="secondaryStrong"
        color={foreground}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
