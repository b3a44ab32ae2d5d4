import { FakeEventSource } from '@/dev/fakes/event-source';

import { createPlayBilling } from './play-billing';

const BASE_PLAN = {
  productId: 'monthly',
  offerId: null,
  offerToken: 'base-token',
  formattedPrice: '7,99 €',
  priceAmountMicros: '7990000',
};
const TRIAL_OFFER = { ...BASE_PLAN, offerId: 'trial', offerToken: 'trial-token' };
const PURCHASE = { purchaseToken: 'token', isPurchased: true, isAcknowledged: false };

function createFixture({ responseCode = 0, purchases = [PURCHASE] } = {}) {
  const events = new FakeEventSource<{ responseCode: number }>();
  const nativeModule = {
    startConnection: jest.fn(async () => {}),
    queryOffers: async () => [TRIAL_OFFER, BASE_PLAN],
    queryPurchases: async () => purchases,
    launchBillingFlow: jest.fn(async () => {
      setTimeout(() => events.emit({ responseCode }));
      return 0;
    }),
    addListener: (_name: string, listener: (event: { responseCode: number }) => void) => ({
      remove: events.subscribe(listener),
    }),
  };
  return { nativeModule, billing: createPlayBilling(nativeModule) };
}

test('lists the price of the base plan', async () => {
  expect(await createFixture().billing.listProducts(['monthly'])).toEqual([
    { id: 'monthly', displayPrice: '7,99 €', price: '7.99' },
  ]);
});

test('buys the base plan with the account token', async () => {
  const { billing, nativeModule } = createFixture();

  await billing.purchaseProduct('monthly', 'user-id');

  expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith('monthly', 'base-token', 'user-id');
});

test.each([
  [0, 'purchased'],
  [1, 'cancelled'],
  [7, 'purchased'],
])('reports response code %i as %s', async (responseCode, expectedOutcome) => {
  const { billing } = createFixture({ responseCode });

  expect(await billing.purchaseProduct('monthly', 'user-id')).toBe(expectedOutcome);
});

test('reports an unpaid purchase as pending', async () => {
  const { billing } = createFixture({ purchases: [{ ...PURCHASE, isPurchased: false }] });

  expect(await billing.purchaseProduct('monthly', 'user-id')).toBe('pending');
});

test('rejects when the purchase sheet fails to open', async () => {
  const { billing, nativeModule } = createFixture();
  nativeModule.launchBillingFlow.mockResolvedValue(3);

  await expect(billing.purchaseProduct('monthly', 'user-id')).rejects.toThrow('responseCode 3');
});

test('lists a purchase as finished once it is acknowledged', async () => {
  const purchases = [PURCHASE, { ...PURCHASE, purchaseToken: 'old', isAcknowledged: true }];

  expect(await createFixture({ purchases }).billing.listPurchases()).toEqual([
    { id: 'token', state: 'unfinished' },
    { id: 'old', state: 'finished' },
  ]);
});

test('concurrent calls share one connection', async () => {
  const { billing, nativeModule } = createFixture();

  await Promise.all([billing.listPurchases(), billing.listProducts(['monthly'])]);

  expect(nativeModule.startConnection).toHaveBeenCalledTimes(1);
});

test('connects again after a failed connection', async () => {
  const { billing, nativeModule } = createFixture();
  nativeModule.startConnection.mockRejectedValueOnce(new Error('responseCode 2'));
  await expect(billing.listPurchases()).rejects.toThrow('responseCode 2');

  expect(await billing.listPurchases()).toHaveLength(1);
});
