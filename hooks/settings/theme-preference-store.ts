import { create } from 'zustand';

import type { Ports } from '@/lib/ports';
import type { ThemePreference } from '@/lib/ports/appearance';

/** Outside the user's device settings, so that the sign-in screen follows it too. */
const STORAGE_KEY = 'themePreference';

export const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export const useThemePreference = create<ThemePreference>(() => 'system');

function applyThemePreference(ports: Ports, preference: ThemePreference): void {
  useThemePreference.setState(preference, true);
  ports.appearance.setThemePreference(preference);
}

export async function loadThemePreference(ports: Ports): Promise<void> {
  const storedValue = await ports.settingsStorage.getItem(STORAGE_KEY);
  if (storedValue) applyThemePreference(ports, storedValue as ThemePreference);
}

export function saveThemePreference(ports: Ports, preference: ThemePreference): Promise<void> {
  applyThemePreference(ports, preference);
  return ports.settingsStorage.setItem(STORAGE_KEY, preference);
}
