import { and, between, inArray, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { ledgerEntries } from '@/lib/db/schema/balances';
import type { Money } from '@/lib/money/money';
import { getSalesProfitReport } from '@/lib/stock/sales-report';
import type { PlainDate } from '@/lib/time/plain-date';

import type { PeriodContext } from './context';

/** What was charged, paid or not, in the base currency. */
export interface Revenue {
  totalMinor: number;
  amountsBySource: { visits: number; goods: number; fees: number };
  /** A date can occur more than once. */
  datedAmounts: { date: PlainDate; revenueMinor: number }[];
  unconvertedAmounts: Money[];
}

export async function getRevenue(context: PeriodContext): Promise<Revenue> {
  const { db, period, baseCurrency, convert } = context;
  const { date, kind, currency, amount_minor } = ledgerEntries;
  const charges = await db
    .select({ date, kind, currency, amountMinor: sql<number>`sum(${amount_minor})` })
    .from(ledgerEntries)
    .where(
      and(between(date, period.startDate, period.endDate), inArray(kind, ['appointment', 'fee'])),
    )
    .groupBy(date, kind, currency);
  const sales = await getSalesProfitReport(db, period, baseCurrency);

  const amountsBySource = { visits: 0, goods: sales.totals.revenueMinor, fees: 0 };
  const datedAmounts: Revenue['datedAmounts'] = [...sales.rows];
  const unconvertedAmounts = [...sales.unconvertedAmounts];
  for (const charge of charges) {
    const revenueMinor = convert(charge.amountMinor, charge.currency, charge.date);
    if (revenueMinor === null) {
      unconvertedAmounts.push(charge);
    } else {
      amountsBySource[charge.kind === 'fee' ? 'fees' : 'visits'] += revenueMinor;
      datedAmounts.push({ date: charge.date, revenueMinor });
    }
  }
  const totalMinor = sumBy(datedAmounts, (row) => row.revenueMinor);
  return { totalMinor, amountsBySource, datedAmounts, unconvertedAmounts };
}
