import { and, between, eq, ne, type SQL, sql } from 'drizzle-orm';
import { sum } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import {
  accounts,
  type CategoryKind,
  transactions,
  type TransactionScope,
  transactionSplits as splits,
} from '@/lib/db/schema/finance';
import { RATE_TABLES } from '@/lib/db/schema/rates';
import { allocateAmount } from '@/lib/money/arithmetic';
import { type Money, sumByCurrency } from '@/lib/money/money';
import { type Converter, loadConverter } from '@/lib/rates/converter';
import type { PlainDate } from '@/lib/time/plain-date';
import type { Dimension } from '@/lib/trees/queries';

import type { Period } from './period';

export const TOTALS_TABLES = [accounts, ...RATE_TABLES, transactions];

/** The key of the splits that have no category, project or place. */
export const UNASSIGNED_KEY = '';

export interface TotalsFilter {
  period: Period;
  scope?: TransactionScope;
  accountId?: string;
}

interface KindTotals {
  /** In the base currency. */
  amountsByKey: Map<string, number>;
  /** The amounts that `amountsByKey` excludes because a rate is missing, one per currency. */
  unconvertedAmounts: Money[];
}

export type SplitTotals = Record<CategoryKind, KindTotals>;

type GroupColumn = 'date' | `${Dimension}_id`;
type BaseGroup = [key: string, kind: CategoryKind, amountMinor: number];
type ForeignSplit = [
  key: string,
  amountMinor: number,
  splitIndex: number,
  kind: CategoryKind,
  currency: string,
  date: PlainDate,
  typedRate: string | null,
  /** The transaction's account amount, when that account is in the base currency. */
  baseAmountMinor: number | null,
];
type ForeignTransaction = [ForeignSplit, ...ForeignSplit[]];

function matchFilter({ period, scope, accountId }: TotalsFilter): SQL | undefined {
  return and(
    between(splits.date, period.startDate, period.endDate),
    scope && eq(splits.scope, scope),
    accountId ? eq(splits.account_id, accountId) : undefined,
  );
}

function addAmount({ amountsByKey }: KindTotals, key: string, amountMinor: number): void {
  amountsByKey.set(key, (amountsByKey.get(key) ?? 0) + amountMinor);
}

function addUnconvertedAmount(totals: KindTotals, money: Money): void {
  totals.unconvertedAmounts = sumByCurrency([...totals.unconvertedAmounts, money]);
}

/** `rows` must be ordered by transaction and split index. */
function groupByTransaction(rows: ForeignSplit[]): ForeignTransaction[] {
  const groups: ForeignTransaction[] = [];
  for (const row of rows) {
    const [, , splitIndex] = row;
    if (splitIndex === 0) groups.push([row]);
    else groups.at(-1)?.push(row);
  }
  return groups;
}

function addForeignTransaction(
  totals: SplitTotals,
  rows: ForeignTransaction,
  convert: Converter,
): void {
  const [, , , kind, currency, date, typedRate, baseAmountMinor] = rows[0];
  const splitAmounts = rows.map(([, splitAmountMinor]) => splitAmountMinor);
  const amountMinor = sum(splitAmounts);
  const convertedMinor = baseAmountMinor ?? convert(amountMinor, currency, date, typedRate);
  if (convertedMinor === null) return addUnconvertedAmount(totals[kind], { amountMinor, currency });
  const shares = allocateAmount(convertedMinor, splitAmounts);
  rows.forEach(([key], index) => addAmount(totals[kind], key, shares[index] ?? 0));
}

/**
 * Sums income and expense by `groupColumn`. SQLite sums the amounts in the base currency. Each other
 * transaction converts once and its splits share the result, so every grouping has the same total.
 * Rows are read as tuples, because mapping them to objects would dominate the time.
 */
export async function sumSplits(
  db: Db,
  filter: TotalsFilter,
  baseCurrency: string,
  groupColumn: GroupColumn,
): Promise<SplitTotals> {
  const groupKey = sql`coalesce(${splits[groupColumn]}, ${UNASSIGNED_KEY})`;
  const baseGroups = await db.values<BaseGroup>(sql`
    select ${groupKey}, kind, sum(amount_minor) from ${splits}
    where ${and(matchFilter(filter), eq(splits.currency, baseCurrency))} group by 1, 2
  `);
  const foreignSplits = await db.values<ForeignSplit>(sql`
    select ${groupKey}, amount_minor, split_index, kind, currency, date, usd_rate, iif(
      account_id in (select id from ${accounts} where ${accounts.currency} = ${baseCurrency}),
      account_amount_minor, null
    )
    from ${splits} where ${and(matchFilter(filter), ne(splits.currency, baseCurrency))}
    order by date, transaction_id, split_index
  `);
  const convert = await loadConverter(db, baseCurrency, filter.period);

  const totals: SplitTotals = {
    income: { amountsByKey: new Map(), unconvertedAmounts: [] },
    expense: { amountsByKey: new Map(), unconvertedAmounts: [] },
  };
  for (const [key, kind, amountMinor] of baseGroups) addAmount(totals[kind], key, amountMinor);
  for (const rows of groupByTransaction(foreignSplits)) {
    addForeignTransaction(totals, rows, convert);
  }
  return totals;
}
