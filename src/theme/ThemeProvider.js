import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from './themes';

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
