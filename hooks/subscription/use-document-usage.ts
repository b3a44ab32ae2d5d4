import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-now';
import { useWorkspace } from '@/hooks/use-workspace';
import { appointments } from '@/lib/db/schema/appointments';
import { profiles } from '@/lib/db/schema/profiles';
import { documents } from '@/lib/db/schema/stock';
import { syncState } from '@/lib/db/schema/sync';
import {
  type DocumentUsage,
  getDocumentUsage,
  getServerTime,
} from '@/lib/subscription/document-usage';

export function useDocumentUsage(): UseQueryResult<DocumentUsage> {
  const { store } = useWorkspace();
  return useLocalQuery({
    key: ['documentUsage', useToday()],
    tables: [appointments, documents, profiles, syncState],
    read: async (db) => getDocumentUsage(db, await getServerTime(store)),
  });
}
