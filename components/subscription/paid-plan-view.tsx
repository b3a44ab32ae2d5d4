import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useManageSubscription } from '@/hooks/billing/use-manage-subscription';
import { useFormatter } from '@/hooks/use-formatter';
import type { PaidPlanStatus } from '@/lib/subscription/plan-status';
import { toWallClock } from '@/lib/time/zoned-time';

import { ProPlanCard } from './pro-plan-card';
import { SubscriptionLinks } from './subscription-links';

function BillingDetails({ status }: { status: PaidPlanStatus }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, timeZone } = useFormatter();
  const { subscription, endsAt } = status;
  const endKind = subscription?.will_renew && subscription.status === 'active' ? 'renews' : 'ends';
  return (
    <Section title={t('subscription.billing.title')}>
      <RowGroup>
        {subscription ? (
          <ListRow
            plain
            leading={<IconTile icon="credit-card-outline" />}
            title={t(`subscription.plans.${subscription.product_id}.name`)}
            subtitle={t(`subscription.billing.billedBy.${subscription.store}`)}
          />
        ) : (
          <ListRow
            plain
            leading={<IconTile icon="gift-outline" />}
            title={t('subscription.billing.granted.title')}
            subtitle={t('subscription.billing.granted.message')}
          />
        )}
        {endsAt ? (
          <ListRow
            plain
            leading={<IconTile icon={endKind === 'renews' ? 'autorenew' : 'calendar-end'} />}
            title={t(`subscription.billing.${endKind}.title`, {
              date: formatDate(toWallClock(endsAt, timeZone).date),
            })}
            subtitle={t(`subscription.billing.${endKind}.message`)}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}

interface PaidPlanViewProps {
  status: PaidPlanStatus;
  hasDraft: boolean;
}

export function PaidPlanView({ status, hasDraft }: PaidPlanViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const manageSubscription = useManageSubscription();
  const { subscription } = status;
  const footer = hasDraft && (
    <Button label={t('subscription.draft.return')} onPress={() => navigation.goBack()} />
  );
  return (
    <Screen title={t('subscription.title')} footer={footer}>
      <ScreenContent>
        {subscription?.status === 'grace_period' && (
          <Banner
            icon="credit-card-off-outline"
            title={t('subscription.lapsed.grace_period.title')}
            message={t('subscription.lapsed.grace_period.message')}
          />
        )}
        <ProPlanCard isActive />
        <BillingDetails status={status} />
        {subscription && (
          <Button
            variant="outlined"
            icon="open-in-new"
            label={t('subscription.manage')}
            onPress={() => manageSubscription(subscription)}
          />
        )}
        <SubscriptionLinks canRestore={false} />
      </ScreenContent>
    </Screen>
  );
}
