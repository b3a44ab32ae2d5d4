import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentRecords } from '@/components/insights/appointment-records';
import { FIGURE_ICONS } from '@/components/insights/figure-icons';
import { RecordsScreen } from '@/components/insights/records-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import type { Period } from '@/lib/finance/period';
import {
  type AppointmentFigure,
  matchFigure,
  matchUpcoming,
} from '@/lib/insights/appointment-filters';
import { getDateInterval } from '@/lib/time/zoned-time';

type Props = StaticScreenProps<{ figure: AppointmentFigure | 'upcoming'; period: Period }>;

export function InsightAppointmentsScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const today = useToday();
  const { figure, period } = route.params;
  const interval = getDateInterval(period.startDate, period.endDate, timeZone);
  const isUpcoming = figure === 'upcoming';
  return (
    <RecordsScreen
      title={t(`insights.figures.${figure}.title`)}
      definition={t(`insights.figures.${figure}.definition`)}
      period={isUpcoming ? undefined : period}
    >
      <AppointmentRecords
        queryKey={[figure, interval, today]}
        filter={isUpcoming ? matchUpcoming(today, timeZone) : matchFigure(figure, interval)}
        order={isUpcoming ? 'asc' : 'desc'}
        showsFees={figure === 'fees'}
        emptyState={
          <EmptyState icon={FIGURE_ICONS[figure]} title={t(`insights.figures.${figure}.empty`)} />
        }
      />
    </RecordsScreen>
  );
}
