import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';

import { BrandLayout } from '@/components/auth/brand-layout';
import { InlineNotice } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDependencies } from '@/hooks/use-dependencies';
import { useWorkspace } from '@/hooks/use-workspace';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { session, reportError } = useDependencies();
  const { syncEngine } = useWorkspace();
  const { failure, isSyncing, pulledChangeCount } = useStore(syncEngine.status);

  return (
    <BrandLayout title={t('sync.first.title')}>
      {failure && !isSyncing ? (
        <>
          <InlineNotice color="error" title={t(`sync.first.${failure}`)} />
          <Button label={t('common.retry')} onPress={() => syncEngine.runSync().catch(noop)} />
          <Button
            variant="text"
            label={t('settings.signOut.action')}
            onPress={() => session.signOut().catch(reportError)}
          />
        </>
      ) : (
        <Row gap="md">
          <ActivityIndicator aria-label={t('common.loading')} />
          <Text color="secondaryText" tabular>
            {t('sync.first.progress', { count: pulledChangeCount })}
          </Text>
        </Row>
      )}
    </BrandLayout>
  );
}
