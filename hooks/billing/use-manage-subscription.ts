import { useDependencies } from '@/hooks/use-dependencies';
import { useRunAction } from '@/hooks/use-run-action';
import { MANAGEMENT_URLS, type Subscription } from '@/lib/billing/plans';

/** Returns a function that opens the subscriptions page of the store that sold the plan. */
export function useManageSubscription(): (subscription: Subscription) => void {
  const { systemActions } = useDependencies();
  const runAction = useRunAction();
  return ({ store }) => void runAction(() => systemActions.openUrl(MANAGEMENT_URLS[store]));
}
