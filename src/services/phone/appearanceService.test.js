import { Appearance } from 'react-native';

import { appearanceService } from './appearanceService';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applies the appearance %s as the colour scheme %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearanceService.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
