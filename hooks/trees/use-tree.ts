import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { DIMENSION_TABLES, getDimension, loadTree, type TreeName } from '@/lib/trees/queries';
import type { TreeItem } from '@/lib/trees/tree';

/** Returns the roots, archived ones included. */
export function useTree(treeName: TreeName): UseQueryResult<TreeItem[]> {
  return useLocalQuery({
    key: ['trees', treeName],
    tables: [DIMENSION_TABLES[getDimension(treeName)]],
    read: (db) => loadTree(db, treeName),
  });
}
