import { and, gt, inArray, lte, or, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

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

export const SEARCH_FILTERS = ['all', 'upcoming', 'awaitingOutcome'] as const;
export type SearchFilter = (typeof SEARCH_FILTERS)[number];

export interface AppointmentSearch {
  query: string;
  filter: SearchFilter;
  now: Instant;
  limit: number;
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
function matchTerm(db: Db, term: string, services: Service[]): SQL | undefined {
  const serviceIds = services
    .filter(({ name }) => splitWords(name).some((word) => word.startsWith(term)))
    .map((service) => service.id);
  const clientIds = db
    .select({ id: clientSearchTokens.client_id })
    .from(clientSearchTokens)
    .where(matchPrefix(clientSearchTokens.token, term));
  const idsByService = db
    .select({ id: appointmentServices.appointment_id })
    .from(appointmentServices)
    .where(isAnyOf(appointmentServices.service_id, serviceIds));
  const idsByNote = db
    .select({ id: appointmentNoteTokens.appointment_id })
    .from(appointmentNoteTokens)
    .where(matchPrefix(appointmentNoteTokens.token, term));
  return or(
    inArray(appointments.client_id, clientIds),
    inArray(appointments.id, idsByService),
    inArray(appointments.id, idsByNote),
  );
}

/** Every word of the query must match. Upcoming results are earliest first, others latest first. */
export async function searchAppointments(
  db: Db,
  { query, filter, now, limit }: AppointmentSearch,
): Promise<AppointmentSummary[]> {
  const { region } = await getProfile(db);
  const services = await listServices(db);
  const termFilters = uniq(buildQueryTerms(query, region)).map((term) =>
    matchTerm(db, term, services),
  );
  return listAppointmentSummaries(db, {
    filter: and(matchFilter(filter, now), ...termFilters),
    order: filter === 'upcoming' ? 'asc' : 'desc',
    limit,
  });
}

export async function countAwaitingOutcome(db: Db, now: Instant): Promise<number> {
  return db.$count(appointments, matchFilter('awaitingOutcome', now));
}
