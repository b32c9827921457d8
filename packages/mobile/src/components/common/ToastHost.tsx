// Shows the current toast below the header, and dismisses it after its duration.

import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../../context/RuntimeContext';
import {
  MAX_DRIVING_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { CircleAlertIcon, CircleCheckIcon, InfoIcon } from './icons';
import { Surface } from './Surface';

const DEFAULT_DURATION_MS = 4000;
const HEADER_CLEARANCE = 60;
const TONE_ICONS = { success: CircleCheckIcon, error: CircleAlertIcon };

export function ToastHost() {
  const {
    platform,
    services: { toasts },
  } = useRuntime();
  const toast = useStore(toasts.store, state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    return platform.clock.setTimeout(
      toasts.dismissToast,
      toast.durationMs ?? DEFAULT_DURATION_MS
    );
  }, [platform, toast, toasts]);

  if (!toast) return null;
  const { action, message, tone } = toast;
  return (
    <View
      style={[
        styles.container,
        action ? styles.interactive : styles.inert,
        { top: insets.top + HEADER_CLEARANCE },
      ]}
    >
      <Surface role="status" color="toast" isRaised style={styles.toast}>
        <Icon icon={tone ? TONE_ICONS[tone] : InfoIcon} color="white" />
        <AppText
          variant="label"
          color="white"
          maxFontSizeMultiplier={MAX_DRIVING_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Button
            isLarge
            label={action.label}
            onPress={() => {
              toasts.dismissToast();
              action.onPress();
            }}
          />
        )}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
  },
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.xl,
  },
  message: { flex: 1 },
});
