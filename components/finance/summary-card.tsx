import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChartCard } from '@/components/charts/bar-chart-card';
import { UnconvertedBanner } from '@/components/rates/unconverted-banner';
import { Column } from '@/components/ui/stack';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { buildTimeBuckets } from '@/lib/charts/time-buckets';
import { formatSignedMoney } from '@/lib/finance/signed-money';
import type { FinanceSummary } from '@/lib/finance/summary';

export function SummaryCard({ summary }: { summary: FinanceSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  return (
    <Column gap="md">
      <BarChartCard
        title={t('finance.net')}
        headline={formatSignedMoney(summary.netMinor, summary.currency, formatter)}
        series={[
          { label: t('finance.types.income'), totalMinor: summary.incomeMinor },
          { label: t('finance.types.expense'), totalMinor: summary.expenseMinor },
        ]}
        groups={buildTimeBuckets(summary.days, ['incomeMinor', 'expenseMinor'], {
          period: summary.period,
          today,
          formatter,
        })}
        currency={summary.currency}
      />
      <UnconvertedBanner amounts={summary.unconvertedAmounts} baseCurrency={summary.currency} />
    </Column>
  );
}
