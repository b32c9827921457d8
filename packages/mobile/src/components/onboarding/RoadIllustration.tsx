// A night road in headlights, behind whatever an onboarding step is about.

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {
  fixedColors,
  illustrationColors,
  radii,
  spacing,
} from '../../theme/theme';

const STARS = [
  [38, 52],
  [96, 96],
  [142, 34],
  [228, 70],
  [286, 38],
  [326, 112],
  [60, 140],
  [262, 132],
];

export function RoadIllustration({ children }: PropsWithChildren) {
  const { sky, farHills, ground, road } = illustrationColors;
  const { brand, white } = fixedColors;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 360"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={sky} />
            <Stop offset="1" stopColor={brand} />
          </LinearGradient>
          <LinearGradient id="beam" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={white} stopOpacity={0} />
            <Stop offset="1" stopColor={white} stopOpacity={0.4} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={210} fill="url(#sky)" />
        {STARS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1.2} fill={white} opacity={0.7} />
        ))}
        <Path
          d="M0 178c40-26 78-24 116-2s70 26 112 4 88-34 132-8v40H0z"
          fill={farHills}
        />
        <Rect y={204} width={360} height={156} fill={ground} />
        <Path d="M172 204h16l162 156H10z" fill={road} />
        <Path d="M172 204h16l162 156H10z" fill="url(#beam)" />
        <Path
          d="M179.4 208h1.2l.3 10h-1.8zM178.8 228h2.4l.6 18h-3.6zM177.6 262h4.8l1 30h-6.8zM176 314h8l1.4 46h-10.8z"
          fill={white}
        />
        <Path
          d="M173 204 26 360M187 204l147 156"
          stroke={white}
          strokeOpacity={0.6}
          strokeWidth={1.5}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 150,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.xl,
    overflow: 'hidden',
  },
});
