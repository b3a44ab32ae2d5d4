import { and, eq, gte, inArray, lt, type SQL } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { type Client, clients, clientSearchTokens } from '@/lib/db/schema/clients';

import { buildQueryTerms } from './search-index';

const MAX_CODE_POINT = '\u{10ffff}';

export interface ClientSearch {
  query: string;
  region: string;
  isArchived: boolean;
  limit: number;
}

function matchTokenPrefix(db: Db, prefix: string): SQL {
  const { token, client_id } = clientSearchTokens;
  const matchingIds = db
    .select({ client_id })
    .from(clientSearchTokens)
    .where(and(gte(token, prefix), lt(token, prefix + MAX_CODE_POINT)));
  return inArray(clients.id, matchingIds);
}

export function searchClients(db: Db, search: ClientSearch): Promise<Client[]> {
  const terms = buildQueryTerms(search.query, search.region);
  const termFilters = terms.map((term) => matchTokenPrefix(db, term));
  return db
    .select()
    .from(clients)
    .where(and(eq(clients.archived, search.isArchived), ...termFilters))
    .orderBy(clients.normalized_name)
    .limit(search.limit);
}
