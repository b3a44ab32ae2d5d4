import { and, eq, gt, lte, or, type SQL, sql, type Table } from 'drizzle-orm';
import { sortBy, uniq } from 'es-toolkit';

import { buildQueryTerms } from '@/lib/clients/search-index';
import type { Db } from '@/lib/db/database';
import {
  appointmentNoteTokens,
  appointments,
  appointmentServices,
} from '@/lib/db/schema/appointments';
import { clientSearchTokens } from '@/lib/db/schema/clients';
import type { Service } from '@/lib/db/schema/services';
import { isAnyOf, matchPrefix } from '@/lib/db/sql';
import { getProfile } from '@/lib/profile/profile';
import { listServices } from '@/lib/services/queries';
import { splitWords } from '@/lib/text/split-words';
import type { Instant } from '@/lib/time/instant';

import { type AppointmentSummary, IS_OPEN, listAppointmentSummaries } from './queries';

const COMMON_TERM_MATCH_COUNT = 1_000;

export const SEARCH_FILTERS = ['all', 'upcoming', 'awaitingOutcome'] as const;
export type SearchFilter = (typeof SEARCH_FILTERS)[number];

export interface AppointmentSearch {
  query: string;
  filter: SearchFilter;
  now: Instant;
  limit: number;
}

interface SearchTerm {
  /** Starts from the matching ids, which is fastest for a rare term. */
  idListCondition: SQL;
  /** Tests each row in date order, which is fastest for a common term: the page fills early. */
  rowCondition: SQL | undefined;
  /** Counted up to COMMON_TERM_MATCH_COUNT. */
  matchCount: number;
}

function matchFilter(filter: SearchFilter, now: Instant): SQL | undefined {
  switch (filter) {
    case 'all':
      return undefined;
    case 'upcoming':
      return and(IS_OPEN, gt(appointments.end_at, now));
    case 'awaitingOutcome':
      return and(IS_OPEN, lte(appointments.end_at, now));
  }
}

/** Lists the tables in which a row can show that an appointment matches `term`. */
function listTermSources(term: string, services: Service[]): { table: Table; condition?: SQL }[] {
  const serviceIds = services
    .filter(({ name }) => splitWords(name).some((word) => word.startsWith(term)))
    .map((service) => service.id);
  return [
    {
      table: clientSearchTokens,
      condition: and(
        eq(clientSearchTokens.client_id, appointments.client_id),
        matchPrefix(clientSearchTokens.token, term),
      ),
    },
    {
      table: appointmentServices,
      condition: and(
        eq(appointmentServices.appointment_id, appointments.id),
        isAnyOf(appointmentServices.service_id, serviceIds),
      ),
    },
    {
      table: appointmentNoteTokens,
      condition: and(
        eq(appointmentNoteTokens.appointment_id, appointments.id),
        matchPrefix(appointmentNoteTokens.token, term),
      ),
    },
  ];
}

/** Matches a word that starts with `term` in the client's name or phone, a service or the note. */
async function buildSearchTerm(db: Db, term: string, services: Service[]): Promise<SearchTerm> {
  const sources = listTermSources(term, services);
  const rowIdLists = sources.map(
    ({ table, condition }) =>
      sql`select ${appointments}.rowid from ${table} cross join ${appointments} where ${condition}`,
  );
  const rowTests = sources.map(
    ({ table, condition }) => sql`exists (select 1 from ${table} where ${condition})`,
  );
  const rowIds = sql.join(rowIdLists, sql` union all `);
  return {
    idListCondition: sql`${appointments}.rowid in (${rowIds})`,
    rowCondition: or(...rowTests),
    matchCount: await db.$count(sql`(${rowIds} limit ${COMMON_TERM_MATCH_COUNT})`),
  };
}

function matchTerms(terms: SearchTerm[]): SQL | undefined {
  const conditions = sortBy(terms, ['matchCount']).map((term, index) =>
    index === 0 && term.matchCount < COMMON_TERM_MATCH_COUNT
      ? term.idListCondition
      : term.rowCondition,
  );
  return and(...conditions);
}

/** Every word of the query must match. Upcoming results are earliest first, others latest first. */
export async function searchAppointments(
  db: Db,
  { query, filter, now, limit }: AppointmentSearch,
): Promise<AppointmentSummary[]> {
  const { region } = await getProfile(db);
  const services = await listServices(db);
  const terms = await Promise.all(
    uniq(buildQueryTerms(query, region)).map((term) => buildSearchTerm(db, term, services)),
  );
  return listAppointmentSummaries(db, {
    filter: and(matchFilter(filter, now), matchTerms(terms)),
    order: filter === 'upcoming' ? 'asc' : 'desc',
    limit,
  });
}

export async function countAwaitingOutcome(db: Db, now: Instant): Promise<number> {
  return db.$count(appointments, matchFilter('awaitingOutcome', now));
}
