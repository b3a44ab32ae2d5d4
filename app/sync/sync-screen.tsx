import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DriveSettingsRow } from '@/components/drive/drive-settings-row';
import { RejectedOpCard } from '@/components/sync/rejected-op-card';
import { SyncStatusCard } from '@/components/sync/sync-status-card';
import { RowGroup } from '@/components/ui/card';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useLocalQuery } from '@/hooks/use-local-query';
import { syncOps } from '@/lib/db/schema/sync';
import { listRejectedOps } from '@/lib/sync/rejected-ops';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: rejectedOps = [] } = useLocalQuery({
    key: ['sync', 'rejectedOps'],
    tables: [syncOps],
    read: listRejectedOps,
  });
  return (
    <Screen title={t('sync.title')}>
      <ScreenContent>
        <SyncStatusCard />
        <RowGroup>
          <DriveSettingsRow />
        </RowGroup>
        {rejectedOps.length > 0 && (
          <Section title={t('sync.rejectedSection')} detail={String(rejectedOps.length)}>
            {rejectedOps.map((op) => (
              <RejectedOpCard key={op.id} op={op} />
            ))}
          </Section>
        )}
      </ScreenContent>
    </Screen>
  );
}
