import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { useFormatter } from '@/hooks/use-formatter';
import { CHART_HEIGHT, layOutBars } from '@/lib/charts/bar-layout';
import { createAxisFormat } from '@/lib/charts/number-text';
import type { BarGroup } from '@/lib/charts/time-buckets';

import { BarPlot } from './bar-plot';
import { ChartTooltip } from './chart-tooltip';

interface ChartSeries {
  label: string;
  color: string;
}

interface BarChartProps {
  series: ChartSeries[];
  groups: BarGroup[];
  currency: string;
}

/** Each group is a button that shows its amounts, and that a screen reader reads them from. */
export function BarChart({ series, groups, currency }: BarChartProps): ReactElement {
  const { formatMoney, locale } = useFormatter();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const formatAmount = createAxisFormat(currency, locale);
  const layout = layOutBars({ groups, seriesCount: series.length, width, formatAmount });
  const selectedGroup = groups[selectedIndex];

  const listAmountTexts = ({ amountsMinor }: BarGroup): string[] =>
    series.map(({ label }, index) => `${label} ${formatMoney(amountsMinor[index] ?? 0, currency)}`);

  return (
    <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <BarPlot
          layout={layout}
          width={width}
          seriesColors={series.map(({ color }) => color)}
          selectedIndex={selectedGroup ? selectedIndex : undefined}
        />
      )}
      <Row align="stretch" style={[StyleSheet.absoluteFill, { left: layout.plotLeft }]}>
        {groups.map((group, index) => (
          <Touchable
            key={index}
            accessibilityLabel={`${group.label}: ${listAmountTexts(group).join(', ')}`}
            onPress={() => setSelectedIndex(index === selectedIndex ? -1 : index)}
            style={styles.group}
          />
        ))}
      </Row>
      {selectedGroup && (
        <ChartTooltip
          title={selectedGroup.label}
          lines={listAmountTexts(selectedGroup)}
          groupLeft={layout.plotLeft + selectedIndex * layout.groupWidth}
          groupWidth={layout.groupWidth}
          chartWidth={width}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT }, group: { flex: 1 } });
