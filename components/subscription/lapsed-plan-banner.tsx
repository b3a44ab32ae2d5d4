import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useManageSubscription } from '@/hooks/billing/use-manage-subscription';
import { useFormatter } from '@/hooks/use-formatter';
import type { PlanStatus } from '@/lib/subscription/plan-status';
import { toWallClock } from '@/lib/time/zoned-time';

/** Says why an owner who had the paid plan is on the free one. */
export function LapsedPlanBanner({ status }: { status: PlanStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, timeZone } = useFormatter();
  const manageSubscription = useManageSubscription();

  if (status.kind === 'free' || status.kind === 'paid') return null;
  if (status.kind === 'expired') {
    const date = formatDate(toWallClock(status.endsAt, timeZone).date);
    return (
      <Banner
        icon="calendar-end"
        title={t('subscription.lapsed.expired.title', { date })}
        message={t('subscription.lapsed.expired.message')}
      />
    );
  }
  return (
    <Banner
      icon={status.kind === 'paused' ? 'pause-circle-outline' : 'credit-card-off-outline'}
      title={t(`subscription.lapsed.${status.kind}.title`)}
      message={t(`subscription.lapsed.${status.kind}.message`)}
      action={{
        label: t('subscription.manage'),
        icon: 'open-in-new',
        onPress: () => manageSubscription(status.subscription),
      }}
    />
  );
}
