import { sumBy, union } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import type { Money } from '@/lib/money/money';
import type { PlainDate } from '@/lib/time/plain-date';

import type { Period } from './period';
import { sumSplits, type TotalsFilter } from './split-totals';

interface DayTotals {
  date: PlainDate;
  incomeMinor: number;
  expenseMinor: number;
}

export interface FinanceSummary {
  period: Period;
  currency: string;
  incomeMinor: number;
  expenseMinor: number;
  netMinor: number;
  /** The dates with income or expense. */
  days: DayTotals[];
  /** What the totals exclude because a rate is missing. An expense is negative. */
  unconvertedAmounts: Money[];
}

export async function getFinanceSummary(
  db: Db,
  filter: TotalsFilter,
  baseCurrency: string,
): Promise<FinanceSummary> {
  const { income, expense } = await sumSplits(db, filter, baseCurrency, 'date');
  const dates = union([...income.amountsByKey.keys()], [...expense.amountsByKey.keys()]);
  const days = dates.map((date) => ({
    date,
    incomeMinor: income.amountsByKey.get(date) ?? 0,
    expenseMinor: expense.amountsByKey.get(date) ?? 0,
  }));
  const incomeMinor = sumBy(days, (day) => day.incomeMinor);
  const expenseMinor = sumBy(days, (day) => day.expenseMinor);
  return {
    period: filter.period,
    currency: baseCurrency,
    incomeMinor,
    expenseMinor,
    netMinor: incomeMinor - expenseMinor,
    days,
    unconvertedAmounts: [
      ...income.unconvertedAmounts,
      ...expense.unconvertedAmounts.map((money) => ({ ...money, amountMinor: -money.amountMinor })),
    ],
  };
}
