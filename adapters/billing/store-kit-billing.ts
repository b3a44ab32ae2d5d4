import { union } from 'es-toolkit';

import type { Billing, PurchaseOutcome } from '@/lib/ports/billing';
import type { StoreKitBillingModule, StoreKitPurchaseResult } from '@/modules/billing';

const OUTCOMES_BY_RESULT: Record<StoreKitPurchaseResult, PurchaseOutcome> = {
  success: 'purchased',
  pending: 'pending',
  userCancelled: 'cancelled',
};

export function createStoreKitBilling(nativeModule: StoreKitBillingModule): Billing {
  return {
    store: 'app_store',
    listProducts: (productIds) => nativeModule.getProducts(productIds),
    async purchaseProduct(productId, accountToken) {
      return OUTCOMES_BY_RESULT[await nativeModule.purchaseProduct(productId, accountToken)];
    },
    async listPurchases() {
      const [unfinishedIds, entitlementIds] = await Promise.all([
        nativeModule.getUnfinishedIds(),
        nativeModule.getEntitlementIds(),
      ]);
      return union(unfinishedIds, entitlementIds).map((id) => ({
        id,
        state: unfinishedIds.includes(id) ? 'unfinished' : 'finished',
      }));
    },
    syncPurchases: () => nativeModule.syncTransactions(),
    finishPurchase: (purchaseId) => nativeModule.finishTransaction(purchaseId),
    subscribeToPurchaseUpdates(listener) {
      const subscription = nativeModule.addListener('onTransactionUpdated', listener);
      return () => subscription.remove();
    },
  };
}
