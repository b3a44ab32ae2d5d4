import { useLocalQuery } from '@/hooks/use-local-query';
import { syncOps } from '@/lib/db/schema/sync';
import { listOverLimitRows } from '@/lib/subscription/over-limit';

/** Whether the server refused the document `rowId`. All callers share one query. */
export function useIsOverLimit(rowId: string): boolean {
  const { data: rowIds = [] } = useLocalQuery({
    key: ['overLimitRowIds'],
    tables: [syncOps],
    read: async (db) => (await listOverLimitRows(db)).map((row) => row.id),
  });
  return rowIds.includes(rowId);
}
