import Big from 'big.js';
import { asyncNoop, invariant, noop, withTimeout } from 'es-toolkit';

import type { Billing, PurchaseOutcome } from '@/lib/ports/billing';
import type { PlayBillingModule, PlayOffer } from '@/modules/billing';

const CONNECTION_TIMEOUT_MS = 15_000;
const MICROS_PER_UNIT = 1_000_000;

/** BillingClient.BillingResponseCode. */
const RESPONSE_CODES = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };

export function createPlayBilling(nativeModule: PlayBillingModule): Billing {
  let connection: Promise<void> | null = null;

  /** Connects once. From then on, the library reconnects by itself. */
  function openConnection(): Promise<void> {
    connection ??= withTimeout(() => nativeModule.startConnection(), CONNECTION_TIMEOUT_MS).catch(
      (error: unknown) => {
        connection = null;
        throw error;
      },
    );
    return connection;
  }

  /** Omits promotional offers, whose terms the Subscription screen does not state. */
  async function listBasePlans(productIds: string[]): Promise<PlayOffer[]> {
    await openConnection();
    return (await nativeModule.queryOffers(productIds)).filter((offer) => !offer.offerId);
  }

  const listPurchases: Billing['listPurchases'] = async () => {
    await openConnection();
    return (await nativeModule.queryPurchases()).map((purchase) => {
      const paidState = purchase.isAcknowledged ? 'finished' : 'unfinished';
      return { id: purchase.purchaseToken, state: purchase.isPurchased ? paidState : 'pending' };
    });
  };

  function subscribeToResponseCodes(listener: (responseCode: number) => void): () => void {
    const subscription = nativeModule.addListener('onPurchasesUpdated', (event) =>
      listener(event.responseCode),
    );
    return () => subscription.remove();
  }

  /** Resolves to the response code with which the purchase sheet closed or failed to open. */
  function runBillingFlow(offer: PlayOffer, accountToken: string): Promise<number> {
    let unsubscribe = noop;
    return new Promise<number>((resolve, reject) => {
      unsubscribe = subscribeToResponseCodes(resolve);
      nativeModule
        .launchBillingFlow(offer.productId, offer.offerToken, accountToken)
        .then((code) => {
          if (code !== RESPONSE_CODES.ok) resolve(code);
        }, reject);
    }).finally(() => unsubscribe());
  }

  async function getOutcome(responseCode: number): Promise<PurchaseOutcome> {
    if (responseCode === RESPONSE_CODES.userCanceled) return 'cancelled';
    if (responseCode !== RESPONSE_CODES.ok && responseCode !== RESPONSE_CODES.itemAlreadyOwned) {
      throw new Error(`The billing flow ended with responseCode ${responseCode}`);
    }
    const purchases = await listPurchases();
    return purchases.some(({ state }) => state === 'pending') ? 'pending' : 'purchased';
  }

  return {
    store: 'play_store',
    async listProducts(productIds) {
      return (await listBasePlans(productIds)).map((offer) => ({
        id: offer.productId,
        displayPrice: offer.formattedPrice,
        price: new Big(offer.priceAmountMicros).div(MICROS_PER_UNIT).toFixed(),
      }));
    },
    async purchaseProduct(productId, accountToken) {
      const [basePlan] = await listBasePlans([productId]);
      invariant(basePlan, `Google Play has no base plan for productId ${productId}`);
      return getOutcome(await runBillingFlow(basePlan, accountToken));
    },
    listPurchases,
    // Play keeps its purchase list current, and the server acknowledges each purchase.
    syncPurchases: asyncNoop,
    finishPurchase: asyncNoop,
    subscribeToPurchaseUpdates: subscribeToResponseCodes,
  };
}
