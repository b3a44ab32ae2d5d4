import type { RollForward } from '@/lib/balances/roll-forward';
import type { SettlementRow } from '@/lib/balances/settlements-report';
import { t } from '@/lib/i18n';
import { type Money, sumByCurrency } from '@/lib/money/money';
import type { TurnoverRow } from '@/lib/stock/turnover-report';

export type RollForwardName = 'turnover' | 'settlements';

interface RollForwardReport {
  rows: RollForward[];
  totals: RollForward;
}

export function listRollForwardLabels(name: RollForwardName): string[] {
  return [
    t('reports.columns.opening'),
    t(`reports.${name}.increase`),
    t(`reports.${name}.decrease`),
    t('reports.columns.closing'),
  ];
}

export function listRollForwardAmounts(amounts: RollForward): number[] {
  return [amounts.openingMinor, amounts.increaseMinor, amounts.decreaseMinor, amounts.closingMinor];
}

export function listTurnoverQuantities(row: TurnoverRow): number[] {
  return [row.openingQtyMilli, row.incomingQtyMilli, row.outgoingQtyMilli, row.closingQtyMilli];
}

/** Names a converted balance's own currency, since a client has one row per currency. */
export function getSettlementTitle(row: SettlementRow): string {
  const { clientName, currency, originalCurrency } = row;
  return currency === originalCurrency ? clientName : `${clientName} (${originalCurrency})`;
}

/** Returns, by currency, the closing amounts that `totals` excludes. */
export function listUnconvertedClosings({ rows, totals }: RollForwardReport): Money[] {
  const unconvertedRows = rows.filter((row) => row.currency !== totals.currency);
  return sumByCurrency(
    unconvertedRows.map(({ currency, closingMinor }) => ({ currency, amountMinor: closingMinor })),
  );
}
