import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BarChartCard } from '@/components/charts/bar-chart-card';
import { Divider } from '@/components/ui/card';
import { SettingsRow } from '@/components/ui/settings-row';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { buildTimeBuckets } from '@/lib/charts/time-buckets';
import type { FigureText } from '@/lib/insights/figure-text';
import type { Insights } from '@/lib/insights/insights';

import { ChangeLabel } from './change-label';
import { FigureCard } from './figure-card';

const SOURCES = ['visits', 'goods', 'fees'] as const;

interface RevenueCardProps {
  insights: Insights;
  figure: FigureText;
}

export function RevenueCard({ insights, figure }: RevenueCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { period, revenue } = insights.current;
  const title = t('insights.figures.revenue.title');

  function openRecords(source: (typeof SOURCES)[number]): void {
    if (source === 'goods') navigation.navigate('DocumentList', { kind: 'sale', period });
    else navigation.navigate('InsightAppointments', { figure: source, period });
  }

  if (revenue.totalMinor === 0) {
    return (
      <Row>
        <FigureCard name="revenue" figure={figure} onPress={() => openRecords('visits')} />
      </Row>
    );
  }
  return (
    <BarChartCard
      title={title}
      headline={figure.valueText}
      headlineDetail={figure.change && <ChangeLabel change={figure.change} />}
      series={[{ label: title }]}
      groups={buildTimeBuckets(revenue.datedAmounts, ['revenueMinor'], {
        period,
        today,
        formatter,
      })}
      currency={insights.currency}
    >
      <Text variant="caption" color="secondaryText">
        {t('insights.figures.revenue.definition')}
      </Text>
      <Column style={styles.sources}>
        {SOURCES.filter((source) => revenue.amountsBySource[source] > 0).map((source) => (
          <Fragment key={source}>
            <Divider />
            <SettingsRow
              title={t(`insights.figures.${source}.title`)}
              value={formatter.formatMoney(revenue.amountsBySource[source], insights.currency)}
              onPress={() => openRecords(source)}
            />
          </Fragment>
        ))}
      </Column>
    </BarChartCard>
  );
}

const styles = StyleSheet.create({ sources: { marginBottom: -SPACING.lg } });
