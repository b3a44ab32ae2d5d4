import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartSkeleton } from '@/components/charts/chart-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { useFinanceSummary } from '@/hooks/finance/use-finance-summary';
import type { TotalsFilter } from '@/lib/finance/split-totals';

import { SummaryCard } from './summary-card';
import { TransactionList } from './transaction-list';

/** The totals, the chart and the transactions that match `filter`. */
export function FinanceOverview({ filter }: { filter: TotalsFilter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowed = Boolean(filter.accountId ?? filter.scope);
  const emptyState = (
    <EmptyState
      icon="wallet-outline"
      title={t(isNarrowed ? 'finance.empty.filteredTitle' : 'finance.empty.title')}
      message={t(isNarrowed ? 'finance.empty.filteredMessage' : 'finance.empty.message')}
      action={{
        label: t('finance.empty.action'),
        icon: 'plus',
        onPress: () => navigation.navigate('TransactionEditor'),
      }}
    />
  );
  return (
    <QueryView query={useFinanceSummary(filter)} skeleton={<ChartSkeleton />}>
      {(summary) => (
        <TransactionList
          filter={filter}
          summary={summary}
          header={<SummaryCard summary={summary} />}
          emptyState={emptyState}
        />
      )}
    </QueryView>
  );
}
