export type ThemePreference = 'system' | 'light' | 'dark';

export interface Appearance {
  /** Applies to what the system draws: keyboards, date pickers and share sheets. */
  setThemePreference(preference: ThemePreference): void;
}
