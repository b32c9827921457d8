// A notice with an icon, and optionally the action that resolves it.

import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  MAX_DRIVING_FONT_SCALE,
  radii,
  sizes,
  spacing,
  TONE_COLORS,
  type Tone,
} from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { CircleAlertIcon, XIcon, type IconComponent } from './icons';
import { PressableSurface } from './PressableSurface';
import { RoundButton } from './RoundButton';
import { Surface } from './Surface';

export interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  actions?: { label: string; onPress: () => void }[];
  onDismiss?: () => void;
  isFloating?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = CircleAlertIcon,
  actions = [],
  onDismiss,
  isFloating,
}: BannerProps) {
  const { background, foreground } = TONE_COLORS[tone];
  const maxFontScale = isFloating ? MAX_DRIVING_FONT_SCALE : undefined;
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <Surface
      role="alert"
      color={background}
      isRaised={isFloating}
      style={styles.banner}
    >
      <View style={styles.icon}>
        <Icon icon={icon} color={foreground} size={20} />
      </View>
      <View style={[styles.body, actions.length > 0 && styles.bodyWithActions]}>
        {title !== undefined && (
          <AppText variant="label" maxFontSizeMultiplier={maxFontScale}>
            {title}
          </AppText>
        )}
        <AppText style={styles.message} maxFontSizeMultiplier={maxFontScale}>
          {message}
        </AppText>
        <View style={styles.actions}>
          {actions.map(action => (
            <PressableSurface
              key={action.label}
              onPress={action.onPress}
              style={styles.action}
            >
              <AppText
                variant="label"
                color="accent"
                maxFontSizeMultiplier={maxFontScale}
              >
                {action.label}
              </AppText>
            </PressableSurface>
          ))}
        </View>
      </View>
      {onDismiss && (
        <RoundButton
          icon={XIcon}
          label="Dismiss"
          color="transparent"
          iconColor="textSecondary"
          onPress={onDismiss}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: radii.lg },
  icon: { padding: spacing.md },
  body: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.sm },
  bodyWithActions: { paddingBottom: 0 },
  message: { fontSize: 15, lineHeight: 20 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  action: {
    minHeight: sizes.control,
    minWidth: sizes.control,
    flexShrink: 1,
    justifyContent: 'center',
  },
});
