import { mix, toHex } from 'color2k';

const LIGHT_COLORS = {
  primary: '#417351',
  onPrimary: '#FFFFFF',
  /** For fills only: it lacks contrast as text. */
  accent: '#8FBF6A',
  background: '#F8FAF7',
  surface: '#FFFFFF',
  surfaceVariant: '#EEF5E8',
  text: '#111827',
  secondaryText: '#5F6B66',
  border: '#E5EDE8',
  success: '#15733A',
  warning: '#9A5B00',
  error: '#C22F2F',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  primary: '#6AAF80',
  onPrimary: '#0D1B2A',
  accent: '#A8D485',
  background: '#0D1B2A',
  surface: '#152233',
  surfaceVariant: '#1C2E42',
  text: '#EEF2F0',
  secondaryText: '#8FA3A0',
  border: '#243547',
  success: '#4ADE80',
  warning: '#FBBF24',
  error: '#F87171',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

/** The same in both color schemes. */
export const BRAND_COLORS = {
  dark: '#16301F',
  main: '#417351',
  accent: '#8FBF6A',
  onBrand: '#FFFFFF',
};

/** For services and chart series. */
export const PALETTE = {
  green: '#4E9A62',
  pink: '#D0648C',
  blue: '#4C8BD4',
  teal: '#2BA5A5',
  amber: '#DE9526',
  violet: '#8B6FD0',
  coral: '#E0705A',
  olive: '#98A03A',
  brown: '#A47551',
  slate: '#6B7F99',
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPOGRAPHY = {
  amount: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  screenTitle: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.5,
  },
  section: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 14 },
  groupLabel: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { mark: 3, badge: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;
export const SIZES = {
  compactControl: 36,
  touchTarget: 44,
  button: 48,
  windowMinWidth: 320,
  contentMaxWidth: 640,
  tabletMinWidth: 768,
} as const;
export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.2)';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Mixes `color` into the surface color. The result is opaque. */
  getTint(color: string, ratio?: number): string;
}

function createTheme(isDark: boolean, colors: Theme['colors']): Theme {
  return {
    isDark,
    colors,
    getTint: (color, ratio = 0.12) => toHex(mix(colors.surface, color, ratio)),
  };
}

export const LIGHT_THEME = createTheme(false, LIGHT_COLORS);
export const DARK_THEME = createTheme(true, DARK_COLORS);
