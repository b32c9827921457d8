// A dismissible card that asks the driver something without covering the readouts.

import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_DRIVING_FONT_SCALE, radii, spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { XIcon } from '../common/icons';
import { RoundButton } from '../common/RoundButton';
import { Surface } from '../common/Surface';

interface PromptCardProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose?: () => void;
}

export function PromptCard({
  title,
  subtitle,
  leading,
  onClose,
  children,
}: PromptCardProps) {
  useAnnouncement(title);
  return (
    <Surface
      role="group"
      aria-label={title}
      color="page"
      isRaised
      style={styles.card}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          {leading}
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="header"
              maxFontSizeMultiplier={MAX_DRIVING_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText
                variant="secondary"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_DRIVING_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {onClose && (
            <RoundButton icon={XIcon} label="Close" onPress={onClose} />
          )}
        </View>
        {children}
      </ScrollView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  // The automatic margin keeps the card at the top, clear of the car.
  card: { flexShrink: 1, marginBottom: 'auto', borderRadius: radii.xl },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
