// A report type's icon on its colour: round for cameras, square for events.

import { isCameraType, type ReportType } from '@highbeam/shared';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { REPORT_ICONS } from '../../theme/reportIcons';
import { fixedColors } from '../../theme/theme';

interface ReportIconProps {
  type: ReportType;
  size?: number;
  /** Sets the icon apart from a coloured background. */
  hasOutline?: boolean;
}

export function ReportIcon({ type, size = 36, hasOutline }: ReportIconProps) {
  const { background, foreground, path } = REPORT_ICONS[type];
  const borderRadius = size * (isCameraType(type) ? 0.5 : 0.3);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        hasOutline && styles.outline,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: background,
        },
      ]}
    >
      <Svg width={size * 0.6} height={size * 0.6} viewBox="0 0 24 24">
        <Path
          d={path}
          fill="none"
          stroke={foreground}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 2, borderColor: fixedColors.white },
});
