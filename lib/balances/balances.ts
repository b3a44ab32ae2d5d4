import { and, eq, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { type ClientBalance, clientBalances, ledgerEntries } from '@/lib/db/schema/balances';
import { transactions } from '@/lib/db/schema/finance';
import { profiles } from '@/lib/db/schema/profiles';
import { documents } from '@/lib/db/schema/stock';
import type { Money } from '@/lib/money/money';

/** The nonzero balances, by client id. */
export type BalancesByClient = Record<string, ClientBalance[]>;

/** The tables from which balances are derived. */
export const BALANCE_TABLES = [appointments, documents, transactions, profiles];

/** SQLite uses the partial index only for a literal, not for a bound 0. */
const IS_NONZERO = sql`${clientBalances.balance_minor} <> 0`;

export function listOpenBalances(db: Db): Promise<ClientBalance[]> {
  return db.select().from(clientBalances).where(IS_NONZERO);
}

export async function getBalancesByClient(db: Db): Promise<BalancesByClient> {
  return groupBy(await listOpenBalances(db), (balance) => balance.client_id);
}

export function findBalance(
  balancesByClient: BalancesByClient,
  clientId: string,
  currency: string,
): number {
  const balances = balancesByClient[clientId] ?? [];
  return balances.find((balance) => balance.currency === currency)?.balance_minor ?? 0;
}

/** Matches a `clientId` that has debt in any currency. */
export function matchClientsWithDebt(clientId: SQLWrapper): SQL {
  return sql`${clientId} in (
    select client_id from ${clientBalances} where ${IS_NONZERO} and balance_minor > 0
  )`;
}

/** Sums everything that the client was ever charged, paid or not. */
export function sumChargesByCurrency(db: Db, clientId: string): Promise<Money[]> {
  const { client_id, currency, kind, amount_minor } = ledgerEntries;
  return db
    .select({ currency, amountMinor: sql<number>`sum(${amount_minor})` })
    .from(ledgerEntries)
    .where(and(eq(client_id, clientId), ne(kind, 'payment')))
    .groupBy(currency);
}
