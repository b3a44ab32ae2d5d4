import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChartCard } from '@/components/charts/bar-chart-card';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useRelativeDate } from '@/hooks/use-relative-date';
import { buildTimeBuckets } from '@/lib/charts/time-buckets';
import { buildProfitTables } from '@/lib/printouts/report-tables';
import { STOCK_TABLES } from '@/lib/stock/products';
import {
  type DailySalesRow,
  getSalesProfitReport,
  type SalesReport,
} from '@/lib/stock/sales-report';

import { type LoadedReport, ReportFrame, type ReportProps } from './report-frame';
import { ReportList } from './report-list';

function ProfitChart({
  report,
  period,
  currency,
}: LoadedReport<SalesReport<DailySalesRow>>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  return (
    <BarChartCard
      title={t('reports.columns.profit')}
      headline={formatter.formatMoney(report.totals.profitMinor, currency)}
      series={[
        { label: t('reports.columns.revenue'), totalMinor: report.totals.revenueMinor },
        { label: t('reports.columns.cost'), totalMinor: report.totals.costMinor },
      ]}
      groups={buildTimeBuckets(report.rows, ['revenueMinor', 'costMinor'], {
        period,
        today,
        formatter,
      })}
      currency={currency}
    />
  );
}

function ProfitRow({ row, currency }: { row: DailySalesRow; currency: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const period = { startDate: row.date, endDate: row.date };
  return (
    <ListRow
      plain
      title={formatRelativeDate(row.date)}
      subtitle={t('reports.profit.rowDetail', {
        revenue: formatMoney(row.revenueMinor, currency),
        cost: formatMoney(row.costMinor, currency),
      })}
      amount={formatMoney(row.profitMinor, currency)}
      amountColor={row.profitMinor < 0 ? 'error' : 'success'}
      onPress={() => navigation.navigate('DocumentList', { kind: 'sale', period })}
    />
  );
}

export function ProfitReport({ initialPeriod }: ReportProps): ReactElement {
  return (
    <ReportFrame
      name="profit"
      initialPeriod={initialPeriod}
      sourceTables={STOCK_TABLES}
      loadReport={getSalesProfitReport}
      buildExportTables={buildProfitTables}
    >
      {(loaded) => (
        <ReportList
          name="profit"
          currency={loaded.currency}
          unconvertedAmounts={loaded.report.unconvertedAmounts}
          chart={<ProfitChart {...loaded} />}
          rows={[...loaded.report.rows].reverse()}
          renderRow={(row) => <ProfitRow row={row} currency={loaded.currency} />}
        />
      )}
    </ReportFrame>
  );
}
