import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { DARK_THEME, LIGHT_THEME } from './themes';

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStylesHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
