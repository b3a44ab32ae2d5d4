import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useSyncSummary } from '@/hooks/sync/use-sync-summary';

import { CONDITION_APPEARANCE } from './condition-appearance';

export function SyncButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { condition, pendingOpCount, rejectedOpCount } = useSyncSummary();
  const statusText =
    pendingOpCount > 0
      ? t('sync.pendingCount', { count: pendingOpCount })
      : t(`sync.conditions.${condition}.title`);
  return (
    <IconButton
      {...CONDITION_APPEARANCE[condition]}
      accessibilityLabel={`${t('sync.title')}: ${statusText}`}
      badgeCount={pendingOpCount + rejectedOpCount}
      badgeColor={rejectedOpCount > 0 ? 'error' : 'warning'}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
