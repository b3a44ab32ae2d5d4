import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { useSyncState } from '@/hooks/sync/use-sync-state';

export function ProfileRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSyncState().data?.user.email;
  return (
    <SettingsRow
      icon="account-outline"
      title={t('settings.profile.title')}
      value={email}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
