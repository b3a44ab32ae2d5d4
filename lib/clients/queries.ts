import { and, count, desc, eq, exists, inArray, lte, ne, type SQL } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { type Client, clients, clientSearchTokens } from '@/lib/db/schema/clients';
import { matchPrefix } from '@/lib/db/sql';
import type { Instant } from '@/lib/time/instant';

import { ACTIVE_CLIENTS_FILTER, type ClientFilter } from './filters';
import { buildQueryTerms } from './search-index';

const COMMON_PREFIX_TOKEN_COUNT = 2_000;
const RECENT_CLIENT_COUNT = 5;
const RECENT_APPOINTMENT_COUNT = 50;

const SORT_ORDERS = {
  name: [clients.normalized_name],
  lastVisit: [desc(clients.last_visit_at), clients.normalized_name],
};

export type ClientSortOrder = keyof typeof SORT_ORDERS;

export interface ClientSearch {
  query: string;
  region: string;
  limit: number;
  filter?: ClientFilter;
  sortOrder?: ClientSortOrder;
}

/**
 * A rare prefix is fastest as a list of its clients. A common one, such as an area code, is
 * fastest as a test of each client in sort order, because the page fills early.
 */
async function matchTokenPrefix(db: Db, prefix: string): Promise<SQL> {
  const { token, client_id } = clientSearchTokens;
  const hasPrefix = matchPrefix(token, prefix);
  const sample = db.select({ token }).from(clientSearchTokens).where(hasPrefix);
  const [tokens] = await db
    .select({ count: count() })
    .from(sample.limit(COMMON_PREFIX_TOKEN_COUNT).as('sample'));

  const clientIds = db.select({ client_id }).from(clientSearchTokens);
  return tokens?.count === COMMON_PREFIX_TOKEN_COUNT
    ? exists(clientIds.where(and(eq(client_id, clients.id), hasPrefix)))
    : inArray(clients.id, clientIds.where(hasPrefix));
}

export async function searchClients(db: Db, search: ClientSearch): Promise<Client[]> {
  const { filter = ACTIVE_CLIENTS_FILTER, sortOrder = 'name' } = search;
  const terms = buildQueryTerms(search.query, search.region);
  const termFilters = await Promise.all(terms.map((term) => matchTokenPrefix(db, term)));
  return db
    .select()
    .from(clients)
    .where(and(filter.condition, ...termFilters))
    .orderBy(...SORT_ORDERS[sortOrder])
    .limit(search.limit);
}

/** Lists the active clients whose appointments started most recently. */
export async function listRecentClients(db: Db, now: Instant): Promise<Client[]> {
  const rows = await db
    .select({ client: clients })
    .from(appointments)
    .leftJoin(clients, eq(clients.id, appointments.client_id))
    .where(and(lte(appointments.start_at, now), ne(appointments.status, 'cancelled')))
    .orderBy(desc(appointments.start_at))
    .limit(RECENT_APPOINTMENT_COUNT);
  const activeClients = rows.flatMap(({ client }) => (client && !client.archived ? client : []));
  return uniqBy(activeClients, (client) => client.id).slice(0, RECENT_CLIENT_COUNT);
}
