import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientList } from '@/components/clients/client-list';
import { FIGURE_ICONS } from '@/components/insights/figure-icons';
import { RecordsScreen } from '@/components/insights/records-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { usePagedRows } from '@/hooks/use-paged-rows';
import type { Period } from '@/lib/finance/period';
import { INSIGHT_TABLES } from '@/lib/insights/insights';
import { listVisitors, type VisitorFigure } from '@/lib/insights/visitors';

type Props = StaticScreenProps<{ figure: VisitorFigure; period: Period }>;

export function InsightClientsScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { figure, period } = route.params;
  const { query, loadMore } = usePagedRows({
    key: ['insights', 'clients', figure, period],
    tables: INSIGHT_TABLES,
    read: (db, limit) => listVisitors(db, figure, period, limit),
  });
  return (
    <RecordsScreen
      title={t(`insights.figures.${figure}.title`)}
      definition={t(`insights.figures.${figure}.definition`)}
      period={period}
    >
      <QueryView query={query}>
        {(clients) =>
          clients.length > 0 ? (
            <ClientList clients={clients} sortOrder="name" onEndReached={loadMore} />
          ) : (
            <EmptyState icon={FIGURE_ICONS[figure]} title={t(`insights.figures.${figure}.empty`)} />
          )
        }
      </QueryView>
    </RecordsScreen>
  );
}
