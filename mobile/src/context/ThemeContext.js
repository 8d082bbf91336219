import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useStoredPreference } from './useStoredPreference';
import { PALETTES } from '../styles/tokens';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];

const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const [preference, setPreference] = useStoredPreference('theme', 'system');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(
    () => ({ scheme, colors: PALETTES[scheme], preference, setPreference }),
    [scheme, preference, setPreference],
  );
  return preference ? <ThemeContext value={theme}>{children}</ThemeContext> : null;
}

export function useTheme() {
  return useContext(ThemeContext);
}

export function useToneColors(tone) {
  const { colors } = useTheme();
  return { foreground: colors[`${tone}Foreground`], tint: colors[`${tone}Tint`] };
}

/** Returns a hook for the styles that `buildStyles(colors)` gives in the current scheme. */
export function createThemedStyles(buildStyles) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
