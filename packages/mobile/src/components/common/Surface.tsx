// A view with a theme background, optionally raised above the map.

import { View, type ViewProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/theme';

interface SurfaceProps extends ViewProps {
  color: ColorName;
  isRaised?: boolean;
}

export function Surface({
  color,
  isRaised,
  style,
  ...viewProps
}: SurfaceProps) {
  const { colors, shadow } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        { backgroundColor: colors[color] },
        isRaised && { boxShadow: shadow },
        style,
      ]}
    />
  );
}
