import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceSetting } from '@/hooks/use-device-setting';
import { APP_LOCK_SETTING, isLockDue } from '@/lib/settings/app-lock';

interface AppLock {
  isLocked: boolean;
  /** True while the app is not in front, so that the app switcher shows no records. */
  isConcealed: boolean;
  unlock: () => void;
}

export function useAppLock(): AppLock {
  const [isEnabled] = useDeviceSetting(APP_LOCK_SETTING);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(AppState.currentState !== 'background');

  useEffect(() => {
    let backgroundedAtMs: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      setIsActive(state === 'active');
      if (state === 'background') backgroundedAtMs ??= Date.now();
      if (state === 'active' && backgroundedAtMs !== null) {
        if (isEnabled && isLockDue(Date.now() - backgroundedAtMs)) setIsLocked(true);
        backgroundedAtMs = null;
      }
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return { isLocked, isConcealed: isEnabled && !isActive, unlock: () => setIsLocked(false) };
}
