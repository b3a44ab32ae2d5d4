import { eq, getTableColumns } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { parsePhone } from '@/lib/clients/phone';
import type { Db } from '@/lib/db/database';
import { type Client, clients, clientSearchTokens } from '@/lib/db/schema/clients';
import { isAnyOf } from '@/lib/db/sql';
import type { LoggedCall, PhoneCalls } from '@/lib/ports/phone-calls';

const MAX_LOGGED_CALL_COUNT = 100;

export interface RecentCall {
  /** E.164. */
  phone: string;
  /** Null for the call in progress. */
  loggedCall: LoggedCall | null;
  client: Client | null;
}

/** Active clients come first. A token can also be the suffix of a longer number. */
function listCandidateClients(db: Db, phones: string[]): Promise<Client[]> {
  const tokens = phones.map((phone) => phone.replace('+', ''));
  return db
    .select(getTableColumns(clients))
    .from(clientSearchTokens)
    .innerJoin(clients, eq(clients.id, clientSearchTokens.client_id))
    .where(isAnyOf(clientSearchTokens.token, tokens))
    .orderBy(clients.archived);
}

/** Lists each number once, the call in progress first. Withheld and short numbers are omitted. */
export async function listRecentCalls(
  db: Db,
  phoneCalls: PhoneCalls,
  region: string,
): Promise<RecentCall[]> {
  const activeNumber = await phoneCalls.getActiveCallNumber();
  const loggedCalls = await phoneCalls.listRecentCalls(MAX_LOGGED_CALL_COUNT);
  const parsedCalls = [
    ...(activeNumber ? [{ number: activeNumber, loggedCall: null }] : []),
    ...loggedCalls.map((loggedCall) => ({ number: loggedCall.number, loggedCall })),
  ].flatMap(({ number, loggedCall }) => {
    const phone = parsePhone(number, region);
    return phone ? [{ phone, loggedCall }] : [];
  });

  const calls = uniqBy(parsedCalls, (call) => call.phone);
  const phones = calls.map((call) => call.phone);
  const candidates = await listCandidateClients(db, phones);
  return calls.map((call) => ({
    ...call,
    client: candidates.find((client) => client.phones.includes(call.phone)) ?? null,
  }));
}
