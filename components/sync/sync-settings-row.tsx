import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { useSyncSummary } from '@/hooks/sync/use-sync-summary';

import { CONDITION_APPEARANCE } from './condition-appearance';

export function SyncSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { condition } = useSyncSummary();
  return (
    <SettingsRow
      icon={CONDITION_APPEARANCE[condition].icon}
      title={t('sync.title')}
      value={t(`sync.conditions.${condition}.title`)}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
