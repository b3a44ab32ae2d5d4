import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartSkeleton } from '@/components/charts/chart-skeleton';
import { PeriodChip } from '@/components/finance/filters/period-chip';
import { InsightsOverview } from '@/components/insights/insights-overview';
import { EmptyState } from '@/components/ui/empty-state';
import { FilterBar } from '@/components/ui/filter-bar';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { usePeriod } from '@/hooks/finance/use-period';
import { useRateDownload } from '@/hooks/rates/use-rates';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import type { PeriodChoice } from '@/lib/finance/period';
import { getInsights, INSIGHT_TABLES } from '@/lib/insights/insights';

type Props = StaticScreenProps<{ periodChoice: PeriodChoice }>;

export function InsightsScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [periodChoice, setPeriodChoice] = useState(route.params.periodChoice);
  const period = usePeriod(periodChoice);
  useRateDownload([useProfile().base_currency]);
  const query = useLocalQuery({
    key: ['insights', period, today],
    tables: INSIGHT_TABLES,
    read: (db) => getInsights(db, period, today),
    keepsPreviousData: true,
  });

  const toolbar = query.data !== null && (
    <FilterBar>
      <PeriodChip value={periodChoice} onChange={setPeriodChoice} />
    </FilterBar>
  );
  const emptyState = (
    <EmptyState
      icon="chart-line"
      title={t('insights.empty.title')}
      message={t('insights.empty.message')}
      action={{
        label: t('appointments.newTitle'),
        onPress: () => navigation.navigate('AppointmentEditor', {}),
      }}
    />
  );
  return (
    <Screen title={t('insights.title')} toolbar={toolbar}>
      <QueryView query={query} skeleton={<ChartSkeleton />}>
        {(insights) => (insights ? <InsightsOverview insights={insights} /> : emptyState)}
      </QueryView>
    </Screen>
  );
}
