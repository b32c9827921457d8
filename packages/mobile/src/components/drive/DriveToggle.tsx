// The switch that starts and stops drive mode.

import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useStartDrive } from '../../hooks/useStartDrive';
import { useDriveState } from '../../hooks/useStores';
import { radii, sizes, spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PlayIcon, SquareIcon } from '../common/icons';
import { PressableSurface } from '../common/PressableSurface';

export function DriveToggle() {
  const { drive } = useRuntime();
  const isActive = useDriveState(state => state.isActive);
  const startDrive = useStartDrive();
  const foreground = isActive ? 'text' : 'white';
  return (
    <PressableSurface
      role="switch"
      aria-label="Drive mode"
      aria-checked={isActive}
      color={isActive ? 'grouped' : 'accentFill'}
      onPress={isActive ? drive.stopDrive : startDrive}
      style={styles.toggle}
    >
      <View style={styles.action}>
        <Icon
          icon={isActive ? SquareIcon : PlayIcon}
          color={foreground}
          size={18}
        />
        <AppText
          variant="header"
          color={foreground}
          maxFontSizeMultiplier={1.1}
        >
          {isActive ? 'Stop' : 'Start'}
        </AppText>
      </View>
      <AppText
        variant="secondary"
        color={foreground}
        maxFontSizeMultiplier={1.1}
      >
        drive mode
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.drivingControl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    minWidth: 92,
    borderRadius: radii.xl,
  },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
