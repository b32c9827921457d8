// Text in one of the theme's type styles and colours.

import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { typography, type ColorName } from '../../theme/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
