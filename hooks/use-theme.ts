import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT_THEME, type Theme } from '@/constants/theme';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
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
