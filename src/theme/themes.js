import { DARK_COLORS, LIGHT_COLORS } from './colors';

export const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME = { isDark: true, colors: DARK_COLORS };
