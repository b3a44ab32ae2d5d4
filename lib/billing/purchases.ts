import { ApiError } from '@/lib/api/api-error';
import type { PurchaseOutcome } from '@/lib/ports/billing';
import { getServerTime, hasPaidPlan } from '@/lib/subscription/document-usage';
import { getSyncState } from '@/lib/sync/sync-state';
import type { Workspace } from '@/lib/workspace/types';

import type { ProductId } from './plans';
import { enqueuePurchases, verifyQueuedPurchases } from './purchase-queue';
import { throwStoreError } from './store-error';

export async function buyPlan(
  workspace: Workspace,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const { ports, store } = workspace;
  const outcome = await ports.billing
    .purchaseProduct(productId, store.userId)
    .catch(throwStoreError);
  if (outcome === 'cancelled') return outcome;
  // The store answers with the existing purchase when the owner already has the plan.
  await enqueuePurchases(workspace, { includesFinished: true });
  try {
    await verifyQueuedPurchases(workspace);
  } catch (error) {
    // The payment has succeeded, and purchaseVerificationJob repeats the failed request.
    if (!(error instanceof ApiError)) throw error;
  }
  return outcome;
}

/** Resolves to whether the account has a paid plan afterwards. */
export async function restorePurchases(workspace: Workspace): Promise<boolean> {
  const { ports, store } = workspace;
  await ports.billing.syncPurchases().catch(throwStoreError);
  await enqueuePurchases(workspace, { includesFinished: true });
  await verifyQueuedPurchases(workspace);
  const { user } = await getSyncState(store.db);
  return hasPaidPlan(user, await getServerTime(store));
}
