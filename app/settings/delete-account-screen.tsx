import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionCodeSheet } from '@/components/settings/deletion-code-sheet';
import { ExportRow } from '@/components/settings/export-row';
import { Banner, InlineNotice } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useManageSubscription } from '@/hooks/billing/use-manage-subscription';
import { useSyncState } from '@/hooks/sync/use-sync-state';
import { useWorkspace } from '@/hooks/use-workspace';
import { describeError } from '@/lib/errors/describe-error';
import { requestDeletionCode } from '@/lib/settings/account';

const CONSEQUENCES = ['records', 'booking', 'devices'] as const;

function ConsequencesCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="section">{t('settings.deletion.heading')}</Text>
      {CONSEQUENCES.map((consequence) => (
        <Row key={consequence} gap="sm" align="flex-start">
          <Icon name="close-circle-outline" color="error" />
          <Text>{t(`settings.deletion.consequences.${consequence}`)}</Text>
        </Row>
      ))}
      <Text variant="caption" color="secondaryText">
        {t('settings.deletion.keptData')}
      </Text>
    </Card>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const manageSubscription = useManageSubscription();
  const user = useSyncState().data?.user;
  const subscription = user?.subscription;
  const codeRequest = useMutation({ mutationFn: () => requestDeletionCode(api) });

  const footer = (
    <>
      {codeRequest.error && <InlineNotice color="error" title={describeError(codeRequest.error)} />}
      <Button
        variant="destructive"
        icon="email-outline"
        label={t('settings.deletion.requestCode')}
        loading={codeRequest.isPending}
        onPress={codeRequest.mutate}
      />
    </>
  );
  return (
    <Screen title={t('settings.deletion.title')} footer={footer}>
      <ScreenContent>
        <ConsequencesCard />
        <Section title={t('settings.deletion.preparationSection')}>
          {subscription?.will_renew && subscription.status !== 'expired' && (
            <Banner
              icon="credit-card-outline"
              title={t('settings.deletion.subscription.title')}
              message={t('settings.deletion.subscription.message')}
              action={{
                label: t('subscription.manage'),
                icon: 'open-in-new',
                onPress: () => manageSubscription(subscription),
              }}
            />
          )}
          <RowGroup>
            <ExportRow />
          </RowGroup>
        </Section>
      </ScreenContent>
      {codeRequest.isSuccess && user && (
        <DeletionCodeSheet email={user.email} onDismiss={codeRequest.reset} />
      )}
    </Screen>
  );
}
