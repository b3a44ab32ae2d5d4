import { getSettlementsReport } from '@/lib/balances/settlements-report';
import { listAccounts } from '@/lib/finance/accounts';
import { listRollForwardAmounts, listTurnoverQuantities } from '@/lib/reports/roll-forward-columns';
import { fromMilli } from '@/lib/stock/quantity';
import { getSalesProfitReport, type SalesAmounts } from '@/lib/stock/sales-report';
import { getTurnoverReport } from '@/lib/stock/turnover-report';
import type { Store } from '@/lib/sync/store';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

/** A report's rows for February 2027. Amounts are in minor units, and quantities are strings. */
type Rows = (string | number)[][];

function listSalesAmounts({ revenueMinor, costMinor, profitMinor }: SalesAmounts): number[] {
  return [revenueMinor, costMinor, profitMinor];
}

/** The columns are date, revenue, cost and profit. */
export async function readProfit({ db }: Store, currency: string): Promise<Rows> {
  const { rows } = await getSalesProfitReport(db, FEBRUARY, currency);
  return rows.map((row) => [row.date, ...listSalesAmounts(row)]);
}

/** The columns are product, then opening, in, out and closing in quantity and again in value. */
export async function readTurnover({ db }: Store, currency: string): Promise<Rows> {
  const { rows } = await getTurnoverReport(db, FEBRUARY, currency);
  return rows.map((row) => [
    row.product.name,
    ...listTurnoverQuantities(row).map(fromMilli),
    ...listRollForwardAmounts(row),
  ]);
}

/** The columns are client, opening, charged, paid and closing. */
export async function readSettlements({ db }: Store, currency: string): Promise<Rows> {
  const { rows } = await getSettlementsReport(db, FEBRUARY, currency);
  return rows.map((row) => [row.clientName, ...listRollForwardAmounts(row)]);
}

export async function readAccountBalances({ db }: Store): Promise<Record<string, number>> {
  return Object.fromEntries((await listAccounts(db)).map((row) => [row.name, row.balanceMinor]));
}
