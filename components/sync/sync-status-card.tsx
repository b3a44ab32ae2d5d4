import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useSyncState } from '@/hooks/sync/use-sync-state';
import { useSyncSummary } from '@/hooks/sync/use-sync-summary';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';

import { CONDITION_APPEARANCE } from './condition-appearance';

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useWorkspace();
  const { formatDateTime } = useFormatter();
  const runAction = useRunAction();
  const { condition, pendingOpCount } = useSyncSummary();
  const isSyncing = useStore(syncEngine.status, (status) => status.isSyncing);
  const lastSyncedAt = useSyncState().data?.last_synced_at;

  return (
    <Card>
      <Row gap="md">
        <IconTile {...CONDITION_APPEARANCE[condition]} size={56} round />
        <Column fill>
          <Text variant="section">{t(`sync.conditions.${condition}.title`)}</Text>
          {lastSyncedAt ? (
            <Text variant="caption" color="secondaryText">
              {t('sync.lastSynced', { time: formatDateTime(lastSyncedAt, 'monthDay') })}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Text color="secondaryText">{t(`sync.conditions.${condition}.message`)}</Text>
      {pendingOpCount > 0 && (
        <Row>
          <Badge color="warning" label={t('sync.pendingCount', { count: pendingOpCount })} />
        </Row>
      )}
      <Button
        variant="tonal"
        icon="sync"
        label={t('sync.syncNow')}
        loading={isSyncing}
        onPress={() => runAction(syncEngine.runSync)}
      />
    </Card>
  );
}
