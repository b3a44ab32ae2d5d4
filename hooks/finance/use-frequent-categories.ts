import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { categories, type CategoryKind } from '@/lib/db/schema/finance';
import { listFrequentCategories } from '@/lib/finance/frequent-categories';
import type { TreeItem } from '@/lib/trees/tree';

export function useFrequentCategories(kind: CategoryKind): UseQueryResult<TreeItem[]> {
  return useLocalQuery({
    key: ['categories', 'frequent', kind],
    tables: [categories],
    read: (db) => listFrequentCategories(db, kind),
  });
}
