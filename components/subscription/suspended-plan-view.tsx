import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { useManageSubscription } from '@/hooks/billing/use-manage-subscription';
import { FREE_DOCUMENT_LIMIT } from '@/lib/subscription/document-usage';
import type { SuspendedPlanStatus } from '@/lib/subscription/plan-status';

import { ProPlanCard } from './pro-plan-card';
import { SubscriptionLinks } from './subscription-links';
import { UsageCard } from './usage-card';

interface SuspendedPlanViewProps {
  status: SuspendedPlanStatus;
  hasDraft: boolean;
}

/** Sells no plan: once the suspended subscription resumed, the store would bill both. */
export function SuspendedPlanView({ status, hasDraft }: SuspendedPlanViewProps): ReactElement {
  const { t } = useTranslation();
  const manageSubscription = useManageSubscription();
  const footer = (
    <Button
      icon="open-in-new"
      label={t('subscription.manage')}
      onPress={() => manageSubscription(status.subscription)}
    />
  );
  return (
    <Screen title={t('subscription.title')} footer={footer}>
      <ScreenContent>
        {hasDraft && (
          <Banner
            title={t('subscription.draft.title', { limit: FREE_DOCUMENT_LIMIT })}
            message={t('subscription.draft.suspendedMessage')}
          />
        )}
        <Banner
          icon={status.kind === 'paused' ? 'pause-circle-outline' : 'credit-card-off-outline'}
          title={t(`subscription.lapsed.${status.kind}.title`)}
          message={t(`subscription.lapsed.${status.kind}.message`)}
        />
        <UsageCard />
        <ProPlanCard />
        <SubscriptionLinks canRestore />
      </ScreenContent>
    </Screen>
  );
}
