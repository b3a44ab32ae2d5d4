import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-now';
import { appointments } from '@/lib/db/schema/appointments';
import { profiles } from '@/lib/db/schema/profiles';
import { documents } from '@/lib/db/schema/stock';
import { syncState } from '@/lib/db/schema/sync';
import { type DocumentUsage, getDocumentUsage } from '@/lib/subscription/document-usage';
import { getSyncState } from '@/lib/sync/sync-state';

export function useDocumentUsage(): UseQueryResult<DocumentUsage> {
  return useLocalQuery({
    key: ['documentUsage', useToday()],
    tables: [appointments, documents, profiles, syncState],
    async read(db) {
      const { clock_offset_ms } = await getSyncState(db);
      return getDocumentUsage(db, new Date(Date.now() + clock_offset_ms).toISOString());
    },
  });
}
