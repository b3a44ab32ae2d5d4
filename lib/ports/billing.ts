import type { ApiSchemas } from '@/lib/api/types';

import type { Unsubscribe } from './background';

export type StoreName = ApiSchemas['PurchaseRequest']['store'];
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export interface StoreProduct {
  id: string;
  /** The price as the store writes it for the buyer's country. */
  displayPrice: string;
  /** A decimal string, in major units. */
  price: string;
}

export interface StorePurchase {
  /** What the server needs to look the purchase up. */
  id: string;
  /** A `pending` purchase is unpaid. A paid one is `unfinished` until the server has verified it. */
  state: 'pending' | 'unfinished' | 'finished';
}

/** The device's app store. Each call rejects when the store is unreachable. */
export interface Billing {
  store: StoreName;
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** The store records `accountToken`, a UUID, with the purchase. */
  purchaseProduct(productId: string, accountToken: string): Promise<PurchaseOutcome>;
  listPurchases(): Promise<StorePurchase[]>;
  /** Refreshes what `listPurchases` returns. The store may ask the owner to sign in. */
  syncPurchases(): Promise<void>;
  finishPurchase(purchaseId: string): Promise<void>;
  /** Reports changes such as a pending payment that completes. */
  subscribeToPurchaseUpdates(listener: () => void): Unsubscribe;
}
