// Design tokens. Every text colour keeps a 4.5:1 contrast on its surfaces.

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export const radii = { sm: 8, md: 12, lg: 16, xl: 22, round: 999 } as const;

/** Minimum touch targets, and the widest that a column of content grows. */
export const sizes = {
  control: 44,
  drivingControl: 64,
  contentWidth: 560,
} as const;

/** Text over the map scales only this far, so that the road stays visible. */
export const MAX_DRIVING_FONT_SCALE = 1.3;

export const typography = {
  display: { fontSize: 32, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, fontWeight: '700', letterSpacing: -0.4 },
  header: { fontSize: 20, fontWeight: '700', letterSpacing: -0.3 },
  row: { fontSize: 17, fontWeight: '400' },
  rowStrong: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 16, fontWeight: '400', lineHeight: 22 },
  label: { fontSize: 15, fontWeight: '600' },
  secondary: { fontSize: 13, fontWeight: '400', lineHeight: 18 },
  secondaryStrong: { fontSize: 13, fontWeight: '600', lineHeight: 18 },
} as const;

/** Colours that are the same in both schemes: signals, signs and the head-up display. */
export const fixedColors = {
  white: '#FFFFFF',
  ink: '#111114',
  black: '#000000',
  brand: '#0761E0',
  red: '#D5281E',
  headUp: '#5CFFB0',
  headUpAlert: '#FF5A4F',
  scrim: 'rgba(0, 0, 0, 0.5)',
  track: 'rgba(0, 0, 0, 0.18)',
  transparent: 'transparent',
};

export const illustrationColors = {
  sky: '#06163A',
  farHills: '#0A2F78',
  ground: '#07183D',
  road: '#14264F',
};

const lightColors = {
  ...fixedColors,
  page: '#FCFCFC',
  grouped: '#F2F2F7',
  card: '#FFFFFF',
  floating: '#FFFFFF',
  toast: '#1C1C1E',
  separator: '#DCDCE2',
  control: '#C4C4CB',
  text: '#111114',
  textSecondary: '#62626B',
  accent: '#0761E0',
  accentFill: '#0761E0',
  accentSoft: '#E8F0FD',
  green: '#34C759',
  greenText: '#16702F',
  greenSoft: '#E2F6E7',
  amber: '#FFCC00',
  amberText: '#7A5200',
  amberSoft: '#FFF3C7',
  redText: '#BF1F16',
  redSoft: '#FDE9E7',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...fixedColors,
  page: '#1C1C1E',
  grouped: '#2C2C2E',
  card: '#3A3A3C',
  floating: '#2C2C2E',
  toast: '#48484C',
  separator: '#444448',
  control: '#636368',
  text: '#FFFFFF',
  textSecondary: '#B0B0B8',
  accent: '#66B2FF',
  accentFill: '#0A6FE0',
  accentSoft: '#17304F',
  green: '#30D158',
  greenText: '#5CDD7E',
  greenSoft: '#1B3524',
  amber: '#FFD60A',
  amberText: '#FFD60A',
  amberSoft: '#3D3410',
  redText: '#FF918A',
  redSoft: '#45211F',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  shadow: string;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    shadow: '0 2px 10px rgba(17, 17, 20, 0.16)',
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    shadow: '0 2px 12px rgba(0, 0, 0, 0.55)',
  },
};

export type Tone = 'neutral' | 'accent' | 'green' | 'amber' | 'red';

export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

/** A tinted surface with its text colour. */
export const TONE_COLORS: Record<Tone, ColorPair> = {
  neutral: { background: 'grouped', foreground: 'textSecondary' },
  accent: { background: 'accentSoft', foreground: 'accent' },
  green: { background: 'greenSoft', foreground: 'greenText' },
  amber: { background: 'amberSoft', foreground: 'amberText' },
  red: { background: 'redSoft', foreground: 'redText' },
};
