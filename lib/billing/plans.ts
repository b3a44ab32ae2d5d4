import Big from 'big.js';

import type { User } from '@/lib/api/types';
import type { Billing, StoreName, StoreProduct } from '@/lib/ports/billing';

import { throwStoreError } from './store-error';

export type Subscription = NonNullable<User['subscription']>;
export type ProductId = Subscription['product_id'];

const YEARLY_PRODUCT_ID = 'tallyday_pro_yearly';
const MONTHLY_PRODUCT_ID = 'tallyday_pro_monthly';
const PRODUCT_IDS: ProductId[] = [YEARLY_PRODUCT_ID, MONTHLY_PRODUCT_ID];

export const MANAGEMENT_URLS: Record<StoreName, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

export interface Plan {
  productId: ProductId;
  displayPrice: string;
  /** Compared with twelve monthly payments, rounded down. */
  savingsPercent: number;
}

function calculateSavingsPercent(product: StoreProduct, allProducts: StoreProduct[]): number {
  const monthlyProduct = allProducts.find(({ id }) => id === MONTHLY_PRODUCT_ID);
  if (product.id !== YEARLY_PRODUCT_ID || !monthlyProduct) return 0;
  const monthlyTotal = new Big(monthlyProduct.price).times(12);
  const savings = monthlyTotal.minus(product.price);
  return savings.times(100).div(monthlyTotal).round(0, Big.roundDown).toNumber();
}

/** Returns the plans at the store's prices, the yearly one first. */
export async function listPlans(billing: Billing): Promise<Plan[]> {
  const products = await billing.listProducts(PRODUCT_IDS).catch(throwStoreError);
  if (products.length === 0) throwStoreError(new Error('The store returned no product'));
  return PRODUCT_IDS.flatMap((productId) => {
    const product = products.find(({ id }) => id === productId);
    if (!product) return [];
    const savingsPercent = calculateSavingsPercent(product, products);
    return [{ productId, displayPrice: product.displayPrice, savingsPercent }];
  });
}
