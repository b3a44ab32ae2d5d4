import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnconvertedBanner } from '@/components/rates/unconverted-banner';
import { RowGroup } from '@/components/ui/card';
import { ScreenContent } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { formatPeriod } from '@/lib/finance/period';
import { describeFigures } from '@/lib/insights/figure-text';
import type { Insights } from '@/lib/insights/insights';

import { FigureCard } from './figure-card';
import { DueClientsRow } from './navigation-rows';
import { RevenueCard } from './revenue-card';
import { ServiceProfitSection } from './service-profit-section';

export function InsightsOverview({ insights }: { insights: Insights }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const figures = describeFigures(insights, formatter);
  const { period } = insights.current;
  const current = formatPeriod(period, formatter);
  const previous = insights.previous && formatPeriod(insights.previous.period, formatter);

  const renderAppointmentCard = (figure: 'bookedTime' | 'noShows' | 'upcoming'): ReactElement => (
    <FigureCard
      name={figure}
      figure={figures[figure]}
      onPress={() => navigation.navigate('InsightAppointments', { figure, period })}
    />
  );
  const renderClientCard = (figure: 'newClients' | 'returningClients'): ReactElement => (
    <FigureCard
      name={figure}
      figure={figures[figure]}
      onPress={() => navigation.navigate('InsightClients', { figure, period })}
    />
  );

  return (
    <ScreenContent>
      <Text variant="caption" color="secondaryText">
        {previous ? t('insights.comparedPeriods', { current, previous }) : current}
      </Text>
      <UnconvertedBanner amounts={insights.unconvertedAmounts} baseCurrency={insights.currency} />
      <RevenueCard insights={insights} figure={figures.revenue} />
      <Row gap="md" align="stretch">
        {renderAppointmentCard('bookedTime')}
        {renderAppointmentCard('noShows')}
      </Row>
      <Row gap="md" align="stretch">
        {renderClientCard('newClients')}
        {renderClientCard('returningClients')}
      </Row>
      <Row>{renderAppointmentCard('upcoming')}</Row>
      <ServiceProfitSection insights={insights} />
      <RowGroup>
        <DueClientsRow />
      </RowGroup>
    </ScreenContent>
  );
}
