import type { StoreKitBillingModule } from '@/modules/billing';

import { createStoreKitBilling } from './store-kit-billing';

function createBilling(nativeModule: Partial<StoreKitBillingModule>) {
  return createStoreKitBilling(nativeModule as StoreKitBillingModule);
}

test.each([
  ['success', 'purchased'],
  ['pending', 'pending'],
  ['userCancelled', 'cancelled'],
] as const)('reports the result %s as %s', async (result, expectedOutcome) => {
  const billing = createBilling({ purchaseProduct: async () => result });

  expect(await billing.purchaseProduct('monthly', 'user-id')).toBe(expectedOutcome);
});

test('lists an unfinished entitlement once', async () => {
  const billing = createBilling({
    getUnfinishedIds: async () => ['2'],
    getEntitlementIds: async () => ['1', '2'],
  });

  expect(await billing.listPurchases()).toEqual([
    { id: '2', state: 'unfinished' },
    { id: '1', state: 'finished' },
  ]);
});
