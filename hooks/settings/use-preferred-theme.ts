import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import type { Ports } from '@/lib/ports';

import { loadThemePreference, useThemePreference } from './theme-preference-store';

/** Resolves the owner's preference against the system's color scheme, for ThemeContext. */
export function usePreferredTheme(ports: Ports): Theme {
  const preference = useThemePreference();
  const systemScheme = useColorScheme();

  useEffect(() => {
    loadThemePreference(ports).catch(ports.reportError);
  }, [ports]);

  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
