import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '@/lib/ports/appearance';

export const appearance: Appearance = {
  setThemePreference(preference) {
    NativeAppearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
};
