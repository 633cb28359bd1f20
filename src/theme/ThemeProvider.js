import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME = { isDark: true, colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

/** `appearance` is 'system', 'light' or 'dark'. */
export function ThemeProvider({ appearance, children }) {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStylesHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
