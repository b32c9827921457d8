// A round icon button, flat on a page or floating over the map.

import { StyleSheet } from 'react-native';
import { radii, sizes, type ColorName } from '../../theme/theme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { PressableSurface } from './PressableSurface';

interface RoundButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  isFloating?: boolean;
  isLarge?: boolean;
  isDisabled?: boolean;
  color?: ColorName;
  iconColor?: ColorName;
}

export function RoundButton({
  icon,
  label,
  onPress,
  isFloating,
  isLarge,
  isDisabled,
  color = isFloating ? 'floating' : 'grouped',
  iconColor,
}: RoundButtonProps) {
  const size = isLarge ? sizes.drivingControl : sizes.control;
  return (
    <PressableSurface
      aria-label={label}
      color={color}
      disabled={isDisabled}
      isRaised={isFloating}
      onPress={onPress}
      style={[styles.button, { width: size, height: size }]}
    >
      <Icon icon={icon} color={iconColor} size={isLarge ? 28 : 22} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
