// A single choice among a few options, as a wrapping row of chips.

import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  /** Puts each chip on a line of its own. */
  isStacked?: boolean;
  onSelect: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  selectedValue,
  isStacked,
  onSelect,
}: ChipGroupProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isStacked && styles.row]}
    >
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            color={isSelected ? 'accentFill' : 'grouped'}
            onPress={() => onSelect(option.value)}
            style={[styles.chip, !isStacked && styles.chipInRow]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'white' : 'text'}
              align="center"
            >
              {option.label}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  chipInRow: { flexGrow: 1, flexShrink: 1 },
  chip: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
