import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/settings-row';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { APP_LOCK_SETTING, setAppLock } from '@/lib/settings/app-lock';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const runAction = useRunAction();
  const [isEnabled] = useDeviceSetting(APP_LOCK_SETTING);
  return (
    <SwitchRow
      icon="lock-outline"
      title={t('settings.appLock.title')}
      description={t('settings.appLock.description')}
      value={isEnabled}
      onChange={(value) => runAction(() => setAppLock(workspace, value))}
    />
  );
}
