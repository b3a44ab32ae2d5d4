import type {
  Billing,
  PurchaseOutcome,
  StoreName,
  StoreProduct,
  StorePurchase,
} from '@/lib/ports/billing';

import { FakeEventSource } from './event-source';

const PRODUCTS: StoreProduct[] = [
  { id: 'tallyday_pro_monthly', displayPrice: '$7.99', price: '7.99' },
  { id: 'tallyday_pro_yearly', displayPrice: '$59.99', price: '59.99' },
];

export const EXAMPLE_LEGAL_URLS = {
  terms: 'https://tallyday.example/terms',
  privacy: 'https://tallyday.example/privacy',
};

/** server/dev/fake_store.py verifies the purchases that this store makes. */
export class FakeBilling implements Billing {
  isReachable = true;
  /** What the owner does in the purchase sheet. */
  nextOutcome: PurchaseOutcome = 'purchased';
  readonly statesByPurchaseId = new Map<string, StorePurchase['state']>();
  private readonly updateEvents = new FakeEventSource();
  readonly subscribeToPurchaseUpdates = this.updateEvents.subscribe;

  constructor(readonly store: StoreName = 'play_store') {}

  async listProducts(productIds: string[]): Promise<StoreProduct[]> {
    this.checkConnection();
    return PRODUCTS.filter((product) => productIds.includes(product.id));
  }

  async purchaseProduct(productId: string, accountToken: string): Promise<PurchaseOutcome> {
    this.checkConnection();
    if (this.nextOutcome !== 'cancelled') {
      const state = this.nextOutcome === 'pending' ? 'pending' : 'unfinished';
      this.statesByPurchaseId.set(`${productId}.${accountToken}`, state);
    }
    return this.nextOutcome;
  }

  async listPurchases(): Promise<StorePurchase[]> {
    this.checkConnection();
    return Array.from(this.statesByPurchaseId, ([id, state]) => ({ id, state }));
  }

  async syncPurchases(): Promise<void> {
    this.checkConnection();
  }

  async finishPurchase(purchaseId: string): Promise<void> {
    this.statesByPurchaseId.set(purchaseId, 'finished');
  }

  completePendingPayments(): void {
    this.statesByPurchaseId.forEach((state, id) => {
      if (state === 'pending') this.statesByPurchaseId.set(id, 'unfinished');
    });
    this.updateEvents.emit();
  }

  private checkConnection(): void {
    if (!this.isReachable) throw new Error('FakeBilling.isReachable is false');
  }
}
