import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ColorDot } from '@/components/ui/color-dot';
import { Headline } from '@/components/ui/headline';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { PALETTE, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { BarGroup } from '@/lib/charts/time-buckets';

import { BarChart } from './bar-chart';

interface BarChartCardProps {
  title: string;
  headline: string;
  /** Shown under the headline. */
  headlineDetail?: ReactNode;
  /** One or two. Those with a total appear in the legend. */
  series: { label: string; totalMinor?: number }[];
  groups: BarGroup[];
  currency: string;
  /** Shown under the chart. */
  children?: ReactNode;
}

export function BarChartCard({ groups, currency, ...props }: BarChartCardProps): ReactElement {
  const { formatMoney } = useFormatter();
  const { colors } = useTheme();
  const series = props.series.map((entry, index) => ({
    ...entry,
    color: index === 0 ? colors.primary : PALETTE.amber,
  }));
  return (
    <Card>
      <Row wrap gap="sm" justify="space-between" align="flex-start">
        <Column style={styles.column}>
          <Text variant="caption" color="secondaryText">
            {props.title}
          </Text>
          <Headline>{props.headline}</Headline>
          {props.headlineDetail}
        </Column>
        <Column gap="xs" style={styles.column}>
          {series.map(({ label, color, totalMinor }) =>
            totalMinor === undefined ? null : (
              <Row key={label} wrap justify="space-between" style={styles.legendLine}>
                <Row gap="xs">
                  <ColorDot color={color} />
                  <Text variant="caption" color="secondaryText">
                    {label}
                  </Text>
                </Row>
                <Text variant="control" tabular>
                  {formatMoney(totalMinor, currency)}
                </Text>
              </Row>
            ),
          )}
        </Column>
      </Row>
      <BarChart series={series} groups={groups} currency={currency} />
      {props.children}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '100%' },
  legendLine: { columnGap: SPACING.sm },
});
