import { useTranslation } from 'react-i18next';

import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import {
  isNewAccount,
  listCompletedSteps,
  SETUP_STEPS,
  SETUP_TABLES,
  type SetupStep,
} from '@/lib/onboarding/setup-steps';
import type { DeviceSetting } from '@/lib/settings/device-settings';

const IS_DISMISSED_SETTING: DeviceSetting<boolean> = {
  key: 'onboarding.isDismissed',
  defaultValue: false,
};

export interface SetupChecklist {
  completedSteps: SetupStep[];
  dismissChecklist: () => void;
}

/** Returns null once the checklist is dismissed or complete, or the account is no longer new. */
export function useSetupChecklist(): SetupChecklist | null {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useDeviceSetting(IS_DISMISSED_SETTING);
  const isEnabled = isNewAccount(useProfile(), useToday()) && !isDismissed;
  const { data: completedSteps } = useLocalQuery({
    key: ['onboarding', 'completedSteps'],
    tables: SETUP_TABLES,
    read: listCompletedSteps,
    enabled: isEnabled,
  });

  function dismissChecklist(): void {
    setIsDismissed(true);
    showSnackbar({
      text: t('onboarding.dismissed'),
      action: { label: t('common.undo'), onPress: () => setIsDismissed(false) },
    });
  }

  if (!isEnabled || !completedSteps || completedSteps.length === SETUP_STEPS.length) return null;
  return { completedSteps, dismissChecklist };
}
