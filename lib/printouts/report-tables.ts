import type { RollForward } from '@/lib/balances/roll-forward';
import type { SettlementsReport } from '@/lib/balances/settlements-report';
import { t } from '@/lib/i18n';
import type { Money } from '@/lib/money/money';
import type { BreakdownReport } from '@/lib/reports/breakdown-report';
import {
  getSettlementTitle,
  listRollForwardAmounts,
  listRollForwardLabels,
  listTurnoverQuantities,
  listUnconvertedClosings,
} from '@/lib/reports/roll-forward-columns';
import { formatUnit } from '@/lib/stock/quantity';
import type {
  DailySalesRow,
  ProductSalesRow,
  SalesAmounts,
  SalesReport,
} from '@/lib/stock/sales-report';
import type { TurnoverReport } from '@/lib/stock/turnover-report';
import { flattenTree } from '@/lib/trees/tree';

import { type PrintoutTable, toMoneyCells } from './printout';

function buildUnconvertedTables(label: string, amounts: Money[]): PrintoutTable[] {
  if (amounts.length === 0) return [];
  const headers = [t('reports.columns.unconverted'), t('finance.amount')];
  return [{ headers, rows: amounts.map((amount) => [label, amount]) }];
}

export function buildBreakdownTables(report: BreakdownReport, currency: string): PrintoutTable[] {
  return (['income', 'expense'] as const).flatMap((kind) => {
    const { rows, totalMinor, unconvertedAmounts } = report[kind];
    const label = t(`finance.types.${kind}`);
    const table: PrintoutTable = {
      headers: [label, t('finance.amount'), t('reports.columns.subtotal')],
      // Every amount appears once in the first number column, so a spreadsheet can sum it.
      rows: flattenTree(rows).map(({ name, ancestorNames, children, ...row }) => [
        { name, ancestorNames },
        row.ownMinor !== 0 || children.length === 0 ? { amountMinor: row.ownMinor, currency } : '',
        children.length > 0 || ancestorNames.length === 0
          ? { amountMinor: row.totalMinor, currency }
          : '',
      ]),
      totalRows: [[t('common.total'), '', { amountMinor: totalMinor, currency }]],
    };
    return [table, ...buildUnconvertedTables(label, unconvertedAmounts)];
  });
}

function listSalesHeaders(): string[] {
  return [t('reports.columns.revenue'), t('reports.columns.cost'), t('reports.columns.profit')];
}

function toSalesCells(amounts: SalesAmounts, currency: string): Money[] {
  return toMoneyCells(currency, amounts.revenueMinor, amounts.costMinor, amounts.profitMinor);
}

export function buildProfitTables(
  { rows, totals, unconvertedAmounts }: SalesReport<DailySalesRow>,
  currency: string,
): PrintoutTable[] {
  const table: PrintoutTable = {
    headers: [t('common.date'), ...listSalesHeaders()],
    rows: rows.map((row) => [{ date: row.date }, ...toSalesCells(row, currency)]),
    totalRows: [[t('common.total'), ...toSalesCells(totals, currency)]],
  };
  return [table, ...buildUnconvertedTables(t('reports.columns.revenue'), unconvertedAmounts)];
}

export function buildProductSalesTables(
  { rows, totals, unconvertedAmounts }: SalesReport<ProductSalesRow>,
  currency: string,
): PrintoutTable[] {
  const table: PrintoutTable = {
    headers: [
      t('reports.columns.product'),
      t('reports.columns.unit'),
      t('reports.columns.quantity'),
      ...listSalesHeaders(),
    ],
    textColumnCount: 2,
    rows: rows.map(({ product, qtyMilli, ...amounts }) => [
      product.name,
      formatUnit(product.unit),
      { qtyMilli },
      ...toSalesCells(amounts, currency),
    ]),
    totalRows: [[t('common.total'), '', '', ...toSalesCells(totals, currency)]],
  };
  return [table, ...buildUnconvertedTables(t('reports.columns.revenue'), unconvertedAmounts)];
}

function toRollForwardCells(amounts: RollForward): Money[] {
  return toMoneyCells(amounts.currency, ...listRollForwardAmounts(amounts));
}

export function buildTurnoverTables(report: TurnoverReport): PrintoutTable[] {
  const labels = listRollForwardLabels('turnover');
  const table: PrintoutTable = {
    headers: [
      t('reports.columns.product'),
      t('reports.columns.unit'),
      ...labels,
      ...labels.map((label) => t('reports.columns.value', { label })),
    ],
    textColumnCount: 2,
    rows: report.rows.map((row) => [
      row.product.name,
      formatUnit(row.product.unit),
      ...listTurnoverQuantities(row).map((qtyMilli) => ({ qtyMilli })),
      ...toRollForwardCells(row),
    ]),
    totalRows: [
      [t('common.total'), '', ...labels.map(() => ''), ...toRollForwardCells(report.totals)],
    ],
  };
  const unconvertedAmounts = listUnconvertedClosings(report);
  return [table, ...buildUnconvertedTables(t('reports.columns.closing'), unconvertedAmounts)];
}

export function buildSettlementsTables(report: SettlementsReport): PrintoutTable[] {
  const table: PrintoutTable = {
    headers: [t('reports.columns.client'), ...listRollForwardLabels('settlements')],
    rows: report.rows.map((row) => [getSettlementTitle(row), ...toRollForwardCells(row)]),
    totalRows: [[t('common.total'), ...toRollForwardCells(report.totals)]],
  };
  const unconvertedAmounts = listUnconvertedClosings(report);
  return [table, ...buildUnconvertedTables(t('reports.columns.closing'), unconvertedAmounts)];
}
