import { and, gt, inArray, lte, or, type SQL } from 'drizzle-orm';
import { sortBy, uniq } from 'es-toolkit';

import { buildQueryTerms } from '@/lib/clients/search-index';
import { countRowsUpTo } from '@/lib/db/count-rows';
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

const MAX_TOKEN_COUNT = 2_000;

export const SEARCH_FILTERS = ['all', 'upcoming', 'awaitingOutcome'] as const;
export type SearchFilter = (typeof SEARCH_FILTERS)[number];

export interface AppointmentSearch {
  query: string;
  filter: SearchFilter;
  now: Instant;
  limit: number;
}

interface SearchTerm {
  condition: SQL | undefined;
  serviceCount: number;
  /** The matching client and note tokens, each counted up to MAX_TOKEN_COUNT. */
  tokenCount: number;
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

/** Matches a word that starts with `term` in the client's name or phone, a service or the note. */
async function buildSearchTerm(db: Db, term: string, services: Service[]): Promise<SearchTerm> {
  const isClientToken = matchPrefix(clientSearchTokens.token, term);
  const isNoteToken = matchPrefix(appointmentNoteTokens.token, term);
  const serviceIds = services
    .filter(({ name }) => splitWords(name).some((word) => word.startsWith(term)))
    .map((service) => service.id);
  const clientIds = db
    .select({ id: clientSearchTokens.client_id })
    .from(clientSearchTokens)
    .where(isClientToken);
  const idsByService = db
    .select({ id: appointmentServices.appointment_id })
    .from(appointmentServices)
    .where(isAnyOf(appointmentServices.service_id, serviceIds));
  const idsByNote = db
    .select({ id: appointmentNoteTokens.appointment_id })
    .from(appointmentNoteTokens)
    .where(isNoteToken);
  const condition = or(
    inArray(appointments.client_id, clientIds),
    inArray(appointments.id, idsByService),
    inArray(appointments.id, idsByNote),
  );
  const tokenCount =
    (await countRowsUpTo(db, clientSearchTokens, isClientToken, MAX_TOKEN_COUNT)) +
    (await countRowsUpTo(db, appointmentNoteTokens, isNoteToken, MAX_TOKEN_COUNT));
  return { condition, serviceCount: serviceIds.length, tokenCount };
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
  // SQLite reads the rows of the first term and tests the others on them, so the rarest goes first.
  const termFilters = sortBy(terms, ['serviceCount', 'tokenCount']).map((term) => term.condition);
  return listAppointmentSummaries(db, {
    filter: and(matchFilter(filter, now), ...termFilters),
    order: filter === 'upcoming' ? 'asc' : 'desc',
    limit,
  });
}

export async function countAwaitingOutcome(db: Db, now: Instant): Promise<number> {
  return db.$count(appointments, matchFilter('awaitingOutcome', now));
}
