import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { useSignOut } from '@/hooks/settings/use-sign-out';
import { useSyncState } from '@/hooks/sync/use-sync-state';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const email = useSyncState().data?.user.email;
  const signOut = useSignOut();
  return (
    <SettingsRow
      icon="logout"
      title={t('settings.signOut.action')}
      value={email}
      onPress={signOut}
    />
  );
}
