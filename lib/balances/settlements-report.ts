import { gte, sql } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type ClientBalance, ledgerEntries } from '@/lib/db/schema/balances';
import { clients } from '@/lib/db/schema/clients';
import { isAnyOf } from '@/lib/db/sql';
import type { Period } from '@/lib/finance/period';
import { t } from '@/lib/i18n';

import { listOpenBalances } from './balances';
import { loadRollForwardConverter, type RollForward, sumRollForwards } from './roll-forward';

/** One client's balance in one currency. The increase was charged, and the decrease was paid. */
export interface SettlementRow extends RollForward {
  clientId: string;
  clientName: string;
  /** The currency of the charges. `currency` is the base currency, unless a rate is missing. */
  originalCurrency: string;
}

export interface SettlementsReport {
  /** Largest closing debt first. */
  rows: SettlementRow[];
  /** Excludes the rows that are not in the base currency. */
  totals: RollForward;
}

type BalanceKey = Pick<ClientBalance, 'client_id' | 'currency'>;

interface Activity extends BalanceKey {
  chargedMinor: number;
  paidMinor: number;
  changeSinceStartMinor: number;
}

const NO_ACTIVITY = { chargedMinor: 0, paidMinor: 0, changeSinceStartMinor: 0 };

function indexByBalanceKey<Row extends BalanceKey>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [`${row.client_id} ${row.currency}`, row]));
}

function listActivities(db: Db, { startDate, endDate }: Period): Promise<Activity[]> {
  const { client_id, currency, date, kind, amount_minor } = ledgerEntries;
  return (
    db
      .select({
        client_id,
        currency,
        chargedMinor: sql<number>`sum(iif(${date} <= ${endDate} and ${kind} <> 'payment', ${amount_minor}, 0))`,
        paidMinor: sql<number>`-sum(iif(${date} <= ${endDate} and ${kind} = 'payment', ${amount_minor}, 0))`,
        changeSinceStartMinor: sql<number>`sum(${amount_minor})`,
      })
      .from(ledgerEntries)
      .where(gte(date, startDate))
      // The unary plus keeps SQLite from scanning the whole client index to avoid a sort.
      .groupBy(sql`+${client_id}`, currency)
  );
}

async function loadClientNames(db: Db, clientIds: string[]): Promise<Map<string, string>> {
  const { id, name } = clients;
  const rows = await db.select({ id, name }).from(clients).where(isAnyOf(id, clientIds));
  return new Map(rows.map((row) => [row.id, row.name]));
}

/** Derives each opening balance from the current one, so no entry before the period is read. */
export async function getSettlementsReport(
  db: Db,
  period: Period,
  baseCurrency: string,
): Promise<SettlementsReport> {
  const balances = indexByBalanceKey(await listOpenBalances(db));
  const activities = indexByBalanceKey(await listActivities(db, period));
  for (const [key, balance] of balances) {
    if (!activities.has(key)) activities.set(key, { ...balance, ...NO_ACTIVITY });
  }
  const clientIds = [...activities.values()].map((activity) => activity.client_id);
  const clientNames = await loadClientNames(db, clientIds);
  const convertAmounts = await loadRollForwardConverter(db, baseCurrency, period.endDate);

  const rows: SettlementRow[] = [];
  for (const [key, activity] of activities) {
    const { client_id, currency, chargedMinor, paidMinor } = activity;
    const openingMinor = (balances.get(key)?.balance_minor ?? 0) - activity.changeSinceStartMinor;
    if (openingMinor === 0 && chargedMinor === 0 && paidMinor === 0) continue;
    rows.push({
      clientId: client_id,
      clientName: clientNames.get(client_id) ?? t('clients.deletedClient'),
      originalCurrency: currency,
      ...convertAmounts({
        currency,
        openingMinor,
        increaseMinor: chargedMinor,
        decreaseMinor: paidMinor,
        closingMinor: openingMinor + chargedMinor - paidMinor,
      }),
    });
  }
  return {
    rows: orderBy(rows, ['closingMinor', 'increaseMinor'], ['desc', 'desc']),
    totals: sumRollForwards(rows, baseCurrency),
  };
}
