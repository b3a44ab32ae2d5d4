import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { products } from '@/lib/db/schema/stock';
import { listProducts, type StockedProduct } from '@/lib/stock/products';

/** Includes archived products. */
export function useProducts(): UseQueryResult<StockedProduct[]> {
  return useLocalQuery({ key: ['products'], tables: [products], read: (db) => listProducts(db) });
}
