import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentRecords } from '@/components/insights/appointment-records';
import { FIGURE_ICONS } from '@/components/insights/figure-icons';
import { RecordsScreen } from '@/components/insights/records-screen';
import { ServiceProfitCard } from '@/components/insights/service-profit-card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListHeader } from '@/components/ui/list-header';
import { QueryView } from '@/components/ui/query-view';
import { GroupLabel } from '@/components/ui/section';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Period } from '@/lib/finance/period';
import { matchServiceVisits } from '@/lib/insights/appointment-filters';
import { loadPeriodContext } from '@/lib/insights/context';
import { INSIGHT_TABLES } from '@/lib/insights/insights';
import { getServiceProfitReport } from '@/lib/insights/service-profit';
import { getDateInterval } from '@/lib/time/zoned-time';

type Props = StaticScreenProps<{ serviceId: string; period: Period }>;

export function ServiceProfitScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { serviceId, period } = route.params;
  const interval = getDateInterval(period.startDate, period.endDate, useFormatter().timeZone);
  const query = useLocalQuery({
    key: ['insights', 'serviceProfit', period],
    tables: INSIGHT_TABLES,
    read: async (db) => getServiceProfitReport(await loadPeriodContext(db, period)),
  });
  const row = query.data?.rows.find(({ service }) => service.id === serviceId);

  const header = row && (
    <ListHeader>
      <ServiceProfitCard row={row} />
      <GroupLabel title={t('insights.services.visitCount', { count: row.visitCount })} />
    </ListHeader>
  );
  return (
    <RecordsScreen
      title={row?.service.name ?? t('insights.services.title')}
      definition={t('insights.services.definition')}
      period={period}
    >
      <QueryView query={query}>
        {() => (
          <AppointmentRecords
            queryKey={[serviceId, interval]}
            filter={matchServiceVisits(serviceId, interval)}
            header={header}
            emptyState={
              <EmptyState icon={FIGURE_ICONS.visits} title={t('insights.figures.visits.empty')} />
            }
          />
        )}
      </QueryView>
    </RecordsScreen>
  );
}
