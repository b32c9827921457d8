// The report types as large tiles, three to a row.

import { REPORT_TYPES, type ReportType } from '@highbeam/shared';
import { StyleSheet, View } from 'react-native';
import { REPORT_TYPE_LABELS } from '../../helpers/format';
import {
  MAX_DRIVING_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../theme/theme';
import { AppText } from '../common/AppText';
import { PressableSurface } from '../common/PressableSurface';
import { ReportIcon } from '../common/ReportIcon';

const TILE_LABELS: Record<ReportType, string> = {
  ...REPORT_TYPE_LABELS,
  fixed: 'Camera',
  mobile: 'Mobile',
  redlight: 'Red light',
  average: 'Average',
};

interface TypeGridProps {
  types?: readonly ReportType[];
  /** When given, the tiles are a single choice instead of buttons. */
  selectedType?: ReportType;
  onSelect: (type: ReportType) => void;
}

export function TypeGrid({
  types = REPORT_TYPES,
  selectedType,
  onSelect,
}: TypeGridProps) {
  const isChoice = selectedType !== undefined;
  return (
    <View
      role={isChoice ? 'radiogroup' : 'group'}
      aria-label="Report type"
      style={styles.grid}
    >
      {types.map(type => {
        const isSelected = type === selectedType;
        return (
          <PressableSurface
            key={type}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? isSelected : undefined}
            aria-label={REPORT_TYPE_LABELS[type]}
            color={isSelected ? 'accentFill' : 'grouped'}
            onPress={() => onSelect(type)}
            style={styles.tile}
          >
            <ReportIcon type={type} hasOutline={isSelected} />
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'white' : 'text'}
              align="center"
              maxFontSizeMultiplier={MAX_DRIVING_FONT_SCALE}
            >
              {TILE_LABELS[type]}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: sizes.drivingControl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
});
