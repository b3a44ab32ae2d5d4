import { and, eq, inArray, ne } from 'drizzle-orm';
import { compact, intersection } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type Client, clients } from '@/lib/db/schema/clients';
import { normalizeText } from '@/lib/text/normalize-text';

export type Identity = Pick<Client, 'name' | 'phones' | 'email'>;

interface NameGroup<Value> {
  first: Value;
  withoutAddress?: Value;
  byAddress: Map<string, Value>;
}

function listAddresses({ phones, email }: Identity): string[] {
  return compact([...phones, email?.toLowerCase()]);
}

/** Whether one can be an edit of the other: the name or an address stayed, or there is none. */
export function canBeSamePerson(first: Identity, second: Identity): boolean {
  const [firstAddresses, secondAddresses] = [listAddresses(first), listAddresses(second)];
  return (
    normalizeText(first.name) === normalizeText(second.name) ||
    intersection(firstAddresses, secondAddresses).length > 0 ||
    firstAddresses.length + secondAddresses.length === 0
  );
}

/**
 * Finds duplicates in constant time. Two people may share a phone or an email, so a duplicate
 * has the same name too: with a shared address, or with no address on one side.
 */
export class DuplicateIndex<Value extends object> {
  private readonly groupsByName = new Map<string, NameGroup<Value>>();

  add(identity: Identity, value: Value): void {
    const name = normalizeText(identity.name);
    const group: NameGroup<Value> = this.groupsByName.get(name) ?? {
      first: value,
      byAddress: new Map(),
    };
    const addresses = listAddresses(identity);
    if (addresses.length === 0) group.withoutAddress = value;
    addresses.forEach((address) => group.byAddress.set(address, value));
    this.groupsByName.set(name, group);
  }

  hasName(name: string): boolean {
    return this.groupsByName.has(normalizeText(name));
  }

  /** Finds only a duplicate with a shared address, which is certain enough to link. */
  findByAddress(identity: Identity): Value | undefined {
    const group = this.groupsByName.get(normalizeText(identity.name));
    return listAddresses(identity)
      .map((address) => group?.byAddress.get(address))
      .find(Boolean);
  }

  /** Like `findByAddress`, but also matches when neither side has an address. */
  findExact(identity: Identity): Value | undefined {
    if (listAddresses(identity).length > 0) return this.findByAddress(identity);
    return this.groupsByName.get(normalizeText(identity.name))?.withoutAddress;
  }

  find(identity: Identity): Value | undefined {
    const group = this.groupsByName.get(normalizeText(identity.name));
    if (!group) return undefined;
    if (listAddresses(identity).length === 0) return group.first;
    return this.findByAddress(identity) ?? group.withoutAddress;
  }
}

export async function findDuplicateClient(
  db: Db,
  identity: Identity,
  excludedId = '',
): Promise<Client | null> {
  const sameNameClients = await db
    .select()
    .from(clients)
    .where(
      and(
        // Naming both values lets SQLite use the index that starts with this column.
        inArray(clients.archived, [false, true]),
        eq(clients.normalized_name, normalizeText(identity.name)),
        ne(clients.id, excludedId),
      ),
    );
  const index = new DuplicateIndex<Client>();
  sameNameClients.forEach((client) => index.add(client, client));
  return index.find(identity) ?? null;
}
