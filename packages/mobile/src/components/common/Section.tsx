// A titled block of a page, with an optional footnote.

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  footnote?: string;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
