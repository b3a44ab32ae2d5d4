import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useIntegrations } from '@/hooks/settings/use-integrations';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useWorkspace } from '@/hooks/use-workspace';
import { listPlans, type Plan, type ProductId } from '@/lib/billing/plans';
import { HAS_PENDING_PURCHASE_SETTING, PURCHASE_QUEUE_SETTING } from '@/lib/billing/purchase-queue';
import { buyPlan } from '@/lib/billing/purchases';

type PurchaseStep = 'unavailable' | 'buying' | 'unverified' | 'pending' | 'cancelled' | 'ready';

export interface PlanPurchase {
  step: PurchaseStep;
  error: Error | null;
  plansQuery: UseQueryResult<Plan[]>;
  selectedPlan: Plan | undefined;
  selectPlan: (productId: ProductId) => void;
  buyPlan: (productId: ProductId) => void;
}

export function usePlanPurchase(): PlanPurchase {
  const workspace = useWorkspace();
  const { billing } = workspace.ports;
  // A server without the store's credentials could never verify the payment.
  const isUnavailable = useIntegrations()[billing.store] === false;
  const [purchaseQueue] = useDeviceSetting(PURCHASE_QUEUE_SETTING);
  const [hasPendingPurchase] = useDeviceSetting(HAS_PENDING_PURCHASE_SETTING);
  const [selectedProductId, selectPlan] = useState<ProductId>();
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => listPlans(billing) });
  const purchase = useMutation({
    mutationFn: (productId: ProductId) => buyPlan(workspace, productId),
  });

  function getStep(): PurchaseStep {
    if (isUnavailable) return 'unavailable';
    if (purchase.isPending) return 'buying';
    if (purchaseQueue.some(({ state }) => state !== 'pending')) return 'unverified';
    if (hasPendingPurchase || purchase.data === 'pending') return 'pending';
    return purchase.data === 'cancelled' ? 'cancelled' : 'ready';
  }

  const plans = plansQuery.data ?? [];
  return {
    step: getStep(),
    error: purchase.error,
    plansQuery,
    selectedPlan: plans.find(({ productId }) => productId === selectedProductId) ?? plans[0],
    selectPlan,
    buyPlan: purchase.mutate,
  };
}
