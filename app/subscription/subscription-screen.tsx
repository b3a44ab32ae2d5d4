import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FreePlanView } from '@/components/subscription/free-plan-view';
import { PaidPlanView } from '@/components/subscription/paid-plan-view';
import { SuspendedPlanView } from '@/components/subscription/suspended-plan-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { usePlanStatus } from '@/hooks/subscription/use-plan-status';

/** `hasDraft` is set when a blocked save opened the screen over its editor. */
type Props = StaticScreenProps<{ hasDraft?: boolean } | undefined>;

export function SubscriptionScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const statusQuery = usePlanStatus();
  const status = statusQuery.data;
  const hasDraft = route.params?.hasDraft ?? false;

  if (status?.kind === 'paid') return <PaidPlanView status={status} hasDraft={hasDraft} />;
  if (status?.kind === 'on_hold' || status?.kind === 'paused') {
    return <SuspendedPlanView status={status} hasDraft={hasDraft} />;
  }
  if (status) return <FreePlanView status={status} hasDraft={hasDraft} />;
  return (
    <Screen title={t('subscription.title')}>
      <QueryView query={statusQuery}>{() => null}</QueryView>
    </Screen>
  );
}
