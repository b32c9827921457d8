// One line of a list. With `onPress` it is a button.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ChevronRightIcon, type IconComponent } from './icons';
import { PressableSurface } from './PressableSurface';

interface RowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconComponent;
  /** Colours the title and the icon. */
  color?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  value,
  icon,
  color,
  leading,
  trailing,
  onPress,
}: RowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {icon && <Icon icon={icon} color={color ?? 'accent'} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText variant="row" color={color}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value !== undefined && (
          <AppText variant="row" color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <Icon icon={ChevronRightIcon} color="textSecondary" size={18} />
      )}
    </>
  );
  return onPress ? (
    <PressableSurface onPress={onPress} style={styles.row}>
      {content}
    </PressableSurface>
  ) : (
    // A screen reader reads the texts as one, unless that would hide a control.
    <View accessible={!trailing} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1, gap: 2 },
  value: { flexShrink: 1 },
});
