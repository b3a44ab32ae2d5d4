import { and, gt, inArray } from 'drizzle-orm';
import { chunk, groupBy, sortBy } from 'es-toolkit';

import {
  type AppointmentSummary,
  listAppointmentSummaries,
  MAX_APPOINTMENT_DURATION_MIN,
} from '@/lib/appointments/queries';
import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { isAnyOf } from '@/lib/db/sql';
import type { Formatter } from '@/lib/format/formatter';
import { t } from '@/lib/i18n';
import { buildClientUrl } from '@/lib/links/deep-links';
import type { CallerSnapshot } from '@/lib/ports/phone-calls';
import { addMinutes, type Instant } from '@/lib/time/instant';

import { createDetailBuilder } from './caller-details';
import { listCallerKeys } from './caller-keys';

/** Each batch awaits a query, so that the JavaScript thread handles input between batches. */
const CLIENTS_PER_BATCH = 250;

interface CallerEntry {
  caller: CallerSnapshot['callers'][number];
  keys: string[];
  nextStartMs: number;
  archived: boolean;
}

function listUpcomingAppointments(
  db: Db,
  clientIds: string[],
  now: Instant,
): Promise<AppointmentSummary[]> {
  const filter = and(
    isAnyOf(appointments.client_id, clientIds),
    gt(appointments.start_at, addMinutes(now, -MAX_APPOINTMENT_DURATION_MIN)),
    gt(appointments.end_at, now),
    inArray(appointments.status, ['booked', 'pending_online']),
  );
  return listAppointmentSummaries(db, { filter });
}

async function listCallerEntries(
  db: Db,
  formatter: Formatter,
  now: Instant,
): Promise<CallerEntry[]> {
  const { id, name, phones, archived } = clients;
  const clientRows = await db.select({ id, name, phones, archived }).from(clients);
  const buildDetails = createDetailBuilder(formatter);
  const entries: CallerEntry[] = [];
  for (const batch of chunk(clientRows, CLIENTS_PER_BATCH)) {
    const clientIds = batch.map((client) => client.id);
    const batchAppointments = await listUpcomingAppointments(db, clientIds, now);
    const appointmentsByClientId = groupBy(batchAppointments, (row) => row.client_id);
    for (const client of batch) {
      const upcoming = appointmentsByClientId[client.id] ?? [];
      const details = upcoming.flatMap(buildDetails);
      entries.push({
        caller: { name: client.name, url: buildClientUrl(client.id), details },
        keys: client.phones.flatMap((phone) => listCallerKeys(phone, formatter.region)),
        nextStartMs: upcoming[0] ? Date.parse(upcoming[0].start_at) : Infinity,
        archived: client.archived,
      });
    }
  }
  return entries.filter((entry) => entry.keys.length > 0);
}

/** A number that clients share belongs to the one who is due first, and else to an active one. */
export async function buildCallerSnapshot(
  db: Db,
  formatter: Formatter,
  now: Instant,
): Promise<CallerSnapshot> {
  const entries = sortBy(await listCallerEntries(db, formatter, now), ['nextStartMs', 'archived']);
  const callerIndexesByKey: Record<string, number> = {};
  for (const [index, { keys }] of entries.entries()) {
    for (const key of keys) callerIndexesByKey[key] ??= index;
  }
  return {
    callerIndexesByKey,
    callers: entries.map((entry) => entry.caller),
    defaultDetail: t('calls.card.noAppointment'),
    closeLabel: t('common.close'),
  };
}
