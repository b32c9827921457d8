// The app's icon.

import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO_PATH, LOGO_SIZE, LOGO_STROKE_WIDTH } from '../../theme/logo';
import { fixedColors } from '../../theme/theme';
import { Surface } from './Surface';

export function AppLogo({ size }: { size: number }) {
  return (
    <Surface
      aria-hidden
      color="brand"
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.24 },
      ]}
    >
      <Svg
        width={size * 0.68}
        height={size * 0.68}
        viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}
      >
        <Path
          d={LOGO_PATH}
          fill="none"
          stroke={fixedColors.white}
          strokeWidth={LOGO_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
