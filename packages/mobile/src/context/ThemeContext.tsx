// Resolves the theme setting against the system's colour scheme.

import { createContext, use, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useSetting } from '../hooks/useStores';
import { THEMES, type Theme } from '../theme/theme';

const ThemeContext = createContext<Theme>(THEMES.light);

export function ThemeProvider({ children }: PropsWithChildren) {
  const themeSetting = useSetting('theme');
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeSetting === 'system' ? deviceScheme : themeSetting;
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
