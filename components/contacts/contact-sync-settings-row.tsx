import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';

export function ContactSyncSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="account-sync-outline"
      title={t('contacts.sync.title')}
      onPress={() => navigation.navigate('ContactSync')}
    />
  );
}
