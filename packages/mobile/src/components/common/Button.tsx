// A labelled button. `isLarge` gives it the size of a driving control.

import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  MAX_DRIVING_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type ColorPair,
} from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { PressableSurface } from './PressableSurface';

const VARIANT_COLORS = {
  primary: { background: 'accentFill', foreground: 'white' },
  secondary: { background: 'accentSoft', foreground: 'accent' },
  destructive: { background: 'redSoft', foreground: 'redText' },
  plain: { background: 'transparent', foreground: 'accent' },
} satisfies Record<string, ColorPair>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  isLarge?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isLoading,
  isDisabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isLoading}
      color={background}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isLarge && styles.large, style]}
    >
      {isLoading && (
        <ActivityIndicator aria-label="Working" color={colors[foreground]} />
      )}
      {!isLoading && icon && <Icon icon={icon} color={foreground} size={20} />}
      <AppText
        variant="rowStrong"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isLarge ? MAX_DRIVING_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  large: { minHeight: sizes.drivingControl },
  label: { flexShrink: 1 },
});
