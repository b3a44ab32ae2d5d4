import { sql } from 'drizzle-orm';
import { range, uniq } from 'es-toolkit';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import type { Db } from '@/lib/db/database';
import { clients, clientSearchTokens } from '@/lib/db/schema/clients';
import { isAnyOf } from '@/lib/db/sql';
import { normalizeText } from '@/lib/text/normalize-text';
import { splitWords } from '@/lib/text/split-words';

import { parsePhone } from './phone';

const MIN_PHONE_SUFFIX_LENGTH = 4;
const PHONE_QUERY = /^[\d\s()+.-]*\d[\d\s()+.-]*$/;

const extractDigits = (text: string): string => text.replace(/\D/g, '');

/** A query matches a token by prefix, so indexing suffixes finds digits anywhere in a number. */
function buildPhoneTokens(phone: string): string[] {
  const digits = extractDigits(phone);
  const suffixCount = digits.length - MIN_PHONE_SUFFIX_LENGTH + 1;
  const nationalText = parsePhoneNumberFromString(phone)?.formatNational() ?? phone;
  return [extractDigits(nationalText), ...range(suffixCount).map((start) => digits.slice(start))];
}

/** Returns the prefixes that a client's tokens must all match. */
export function buildQueryTerms(query: string, region: string): string[] {
  if (PHONE_QUERY.test(query)) return [extractDigits(parsePhone(query, region) ?? query)];
  return splitWords(query);
}

export async function refreshClientSearchIndex(db: Db, clientIds: string[]): Promise<void> {
  const rows = await db
    .select({ id: clients.id, name: clients.name, phones: clients.phones })
    .from(clients)
    .where(isAnyOf(clients.id, clientIds));
  const entriesJson = JSON.stringify(
    rows.map(({ id, name, phones }) => ({
      id,
      name: normalizeText(name),
      tokens: uniq([...splitWords(name), ...phones.flatMap(buildPhoneTokens)]),
    })),
  );

  await db.delete(clientSearchTokens).where(isAnyOf(clientSearchTokens.client_id, clientIds));
  await db.run(sql`
    insert into ${clientSearchTokens} (token, client_id)
    select token.value, entry.value ->> 'id'
    from json_each(${entriesJson}) entry, json_each(entry.value, '$.tokens') token
  `);
  await db.run(sql`
    update ${clients} set normalized_name = entry.value ->> 'name'
    from json_each(${entriesJson}) entry where ${clients.id} = entry.value ->> 'id'
  `);
}
