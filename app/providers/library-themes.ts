import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import { DARK_THEME, FONT_FAMILIES, LIGHT_THEME, type Theme } from '@/constants/theme';

/** Names every color: importing one of Paper's own themes would bundle all of its components. */
export function buildPaperTheme({
  isDark,
  colors,
  getTint,
}: Theme): Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> {
  const { primary, onPrimary, surface, surfaceVariant, text } = colors;
  return {
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...colors,
      primaryContainer: getTint(primary),
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: surfaceVariant,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: surfaceVariant,
      onTertiaryContainer: primary,
      onError: onPrimary,
      errorContainer: getTint(colors.error),
      onErrorContainer: colors.error,
      surfaceDisabled: getTint(text),
      onSurfaceDisabled: getTint(text, 0.38),
      shadow: colors.backdrop,
      scrim: colors.backdrop,
      onBackground: text,
      onSurface: text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.border,
      outlineVariant: colors.border,
      inverseSurface: text,
      inverseOnSurface: surface,
      inversePrimary: (isDark ? LIGHT_THEME : DARK_THEME).colors.primary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: { ...colors, card: colors.surface, notification: colors.error },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    },
  };
}
