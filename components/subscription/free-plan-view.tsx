import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { usePlanPurchase } from '@/hooks/billing/use-plan-purchase';
import { FREE_DOCUMENT_LIMIT } from '@/lib/subscription/document-usage';
import type { PlanStatus } from '@/lib/subscription/plan-status';

import { ExpiredPlanBanner } from './expired-plan-banner';
import { PlanOptions } from './plan-options';
import { ProPlanCard } from './pro-plan-card';
import { PurchaseFooter } from './purchase-footer';
import { SubscriptionLinks } from './subscription-links';
import { UsageCard } from './usage-card';

interface FreePlanViewProps {
  status: PlanStatus;
  hasDraft: boolean;
}

export function FreePlanView({ status, hasDraft }: FreePlanViewProps): ReactElement {
  const { t } = useTranslation();
  const purchase = usePlanPurchase();
  const canChoosePlan = ['ready', 'buying', 'cancelled'].includes(purchase.step);
  return (
    <Screen title={t('subscription.title')} footer={<PurchaseFooter purchase={purchase} />}>
      <ScreenContent>
        {hasDraft && (
          <Banner
            title={t('subscription.draft.title', { limit: FREE_DOCUMENT_LIMIT })}
            message={t('subscription.draft.message')}
          />
        )}
        {status.kind === 'expired' && <ExpiredPlanBanner endsAt={status.endsAt} />}
        <UsageCard />
        <ProPlanCard />
        {canChoosePlan && <PlanOptions purchase={purchase} />}
        <SubscriptionLinks canRestore={purchase.step !== 'unavailable'} />
      </ScreenContent>
    </Screen>
  );
}
