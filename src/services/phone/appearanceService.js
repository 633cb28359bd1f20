import { Appearance } from 'react-native';

/** Makes native dialogs, pickers and the keyboard follow `appearance`: 'system', 'light' or 'dark'. */
function setAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

export const appearanceService = { setAppearance };
