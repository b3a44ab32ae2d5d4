import { and, desc, eq, inArray, lte, ne, type SQL, sql } from 'drizzle-orm';
import { difference, uniqBy } from 'es-toolkit';

import { countRowsUpTo } from '@/lib/db/count-rows';
import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { type Client, clients, clientSearchTokens } from '@/lib/db/schema/clients';
import { matchPrefix } from '@/lib/db/sql';
import type { Instant } from '@/lib/time/instant';

import { ACTIVE_CLIENTS_FILTER, type ClientFilter } from './filters';
import { buildQueryTerms } from './search-index';

const COMMON_PREFIX_TOKEN_COUNT = 2_000;
const MAX_SORTED_CLIENT_COUNT = 500;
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

const { token, client_id } = clientSearchTokens;

function countTokens(db: Db, prefix: string): Promise<number> {
  const hasPrefix = matchPrefix(token, prefix);
  return countRowsUpTo(db, clientSearchTokens, hasPrefix, COMMON_PREFIX_TOKEN_COUNT);
}

/**
 * Rare prefixes are fastest as a list of their clients. A common one, such as an area code, is
 * fastest as a test of each client in sort order, because the page fills early.
 */
async function matchSearch(db: Db, search: ClientSearch): Promise<SQL | undefined> {
  const { condition } = search.filter ?? ACTIVE_CLIENTS_FILTER;
  const prefixes = buildQueryTerms(search.query, search.region);
  const tokenCounts = await Promise.all(prefixes.map((prefix) => countTokens(db, prefix)));
  const rarePrefixes = prefixes.filter(
    (_, index) => tokenCounts[index] !== COMMON_PREFIX_TOKEN_COUNT,
  );
  const selectClientIds = (prefix: string, clientFilter?: SQL): SQL =>
    db
      .select({ client_id })
      .from(clientSearchTokens)
      .where(and(clientFilter, matchPrefix(token, prefix)))
      .getSQL();

  const commonFilters = difference(prefixes, rarePrefixes).map(
    (prefix) => sql`exists (${selectClientIds(prefix, eq(client_id, clients.id))})`,
  );
  if (rarePrefixes.length === 0) return and(condition, ...commonFilters);

  const idLists = rarePrefixes.map((prefix) => selectClientIds(prefix));
  const candidateIds = sql`(${sql.join(idLists, sql` intersect `)})`;
  const hasFewCandidates =
    Math.min(...tokenCounts) <= MAX_SORTED_CLIENT_COUNT ||
    (await db.$count(candidateIds)) <= MAX_SORTED_CLIENT_COUNT;
  // With the unary plus, SQLite reads and sorts the candidates instead of scanning the sort index.
  const clientFilter = condition && hasFewCandidates ? sql`+(${condition})` : condition;
  return and(inArray(clients.id, candidateIds), clientFilter, ...commonFilters);
}

export async function searchClients(db: Db, search: ClientSearch): Promise<Client[]> {
  return db
    .select()
    .from(clients)
    .where(await matchSearch(db, search))
    .orderBy(...SORT_ORDERS[search.sortOrder ?? 'name'], clients.id)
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
