// A decorative icon in a theme colour.

import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/theme';
import type { IconComponent } from './icons';

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2.2} />
    </View>
  );
}
