import { Appearance } from 'react-native';

import { appearance } from './appearance';

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the preference %s sets the color scheme %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setThemePreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
