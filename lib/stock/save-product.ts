import { type Product, products } from '@/lib/db/schema/stock';
import type { Writer } from '@/lib/sync/writer';

import { type AdjustmentInput, saveAdjustment } from './adjustments';

export interface ProductInput extends Pick<
  Product,
  'name' | 'unit' | 'icon' | 'sale_price_minor' | 'currency' | 'low_stock_qty'
> {
  openingStock: AdjustmentInput | null;
}

export async function saveProduct(
  writer: Writer,
  { openingStock, ...values }: ProductInput,
  productId?: string,
): Promise<Product> {
  const product = await writer.saveRow(products, productId, values);
  if (openingStock) await saveAdjustment(writer, product, openingStock);
  return product;
}
