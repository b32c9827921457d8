// The app's theme colours as CSS variables that follow `color-scheme`.

import type { CSSProperties } from 'react';
import {
  THEMES,
  type ColorName,
} from '../../../packages/mobile/src/theme/theme';

const { light, dark } = THEMES;

export const THEME_VARIABLES: CSSProperties = Object.fromEntries(
  (Object.keys(light.colors) as ColorName[]).map(name => [
    `--${name}`,
    `light-dark(${light.colors[name]}, ${dark.colors[name]})`,
  ])
);
