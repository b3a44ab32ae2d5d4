import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { PlanPurchase } from '@/hooks/billing/use-plan-purchase';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { verifyQueuedPurchases } from '@/lib/billing/purchase-queue';
import { describeError } from '@/lib/errors/describe-error';

function UnverifiedPurchaseFooter(): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { start, isPending } = usePendingAction(() => verifyQueuedPurchases(workspace));
  return (
    <>
      <InlineNotice
        color="primary"
        icon="progress-check"
        title={t('subscription.steps.unverified.title')}
        message={t('subscription.steps.unverified.message')}
      />
      <Button
        variant="tonal"
        label={t('subscription.checkNow')}
        loading={isPending}
        onPress={start}
      />
    </>
  );
}

export function PurchaseFooter({ purchase }: { purchase: PlanPurchase }): ReactElement {
  const { t } = useTranslation();
  const { step, error, plansQuery, selectedPlan } = purchase;

  if (step === 'unverified') return <UnverifiedPurchaseFooter />;
  if (step === 'pending' || step === 'unavailable') {
    return (
      <InlineNotice
        icon={step === 'pending' ? 'clock-outline' : 'store-off-outline'}
        title={t(`subscription.steps.${step}.title`)}
        message={t(`subscription.steps.${step}.message`)}
      />
    );
  }
  if (plansQuery.isError) {
    return (
      <>
        <InlineNotice
          color="error"
          icon="store-off-outline"
          title={t('subscription.errors.prices.title')}
          message={t('subscription.errors.prices.message')}
        />
        <Button
          variant="tonal"
          icon="refresh"
          label={t('common.retry')}
          onPress={plansQuery.refetch}
        />
      </>
    );
  }
  return (
    <>
      {error && <InlineNotice color="error" title={describeError(error)} />}
      {step === 'cancelled' && (
        <InlineNotice
          color="primary"
          icon="information-outline"
          title={t('subscription.steps.cancelled')}
        />
      )}
      <Button
        label={t('subscription.subscribe')}
        disabled={!selectedPlan}
        loading={step === 'buying'}
        onPress={() => selectedPlan && purchase.buyPlan(selectedPlan.productId)}
      />
      {selectedPlan && (
        <Text variant="caption" color="secondaryText" align="center">
          {t(`subscription.plans.${selectedPlan.productId}.terms`, {
            price: selectedPlan.displayPrice,
          })}
        </Text>
      )}
    </>
  );
}
