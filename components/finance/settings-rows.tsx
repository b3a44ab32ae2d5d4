import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { useProfile } from '@/hooks/use-profile';

export function AccountsSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="wallet-outline"
      title={t('finance.accounts.title')}
      value={useProfile().base_currency}
      onPress={() => navigation.navigate('Accounts')}
    />
  );
}

export function TreesSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="file-tree-outline"
      title={t('trees.title')}
      onPress={() => navigation.navigate('Trees')}
    />
  );
}

export function ReportsSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="chart-donut"
      title={t('reports.title')}
      onPress={() => navigation.navigate('Reports', { periodChoice: 'thisMonth' })}
    />
  );
}
