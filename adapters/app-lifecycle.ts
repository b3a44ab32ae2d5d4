import { AppState } from 'react-native';

import type { AppLifecycle } from '@/lib/ports/background';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
