// The base of every control: a themed surface that dims while it is pressed.

import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/theme';

interface PressableSurfaceProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress: () => void;
  color?: ColorName;
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PressableSurface({
  onPress,
  color = 'transparent',
  isRaised,
  style,
  ...pressableProps
}: PressableSurfaceProps) {
  const { colors, shadow } = useTheme();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({ pressed }) => [
        { backgroundColor: colors[color] },
        isRaised && { boxShadow: shadow },
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.55 },
});
