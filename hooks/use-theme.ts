import { memoize } from 'es-toolkit';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
