import { compact, zip } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BarChartCard } from '@/components/charts/bar-chart-card';
import { Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useCardLineLength } from '@/hooks/use-card-line-length';
import { useFormatter } from '@/hooks/use-formatter';
import type { RollForward } from '@/lib/balances/roll-forward';
import {
  listRollForwardAmounts,
  listRollForwardLabels,
  type RollForwardName,
} from '@/lib/reports/roll-forward-columns';

const COLUMN_COUNTS = [4, 2];

interface Figure {
  label: string;
  amountText: string;
  quantityText?: string;
}

interface FiguresProps {
  name: RollForwardName;
  amounts: RollForward;
  quantityTexts?: string[];
}

function useFigures({ name, amounts, quantityTexts = [] }: FiguresProps): Figure[] {
  const { formatMoney } = useFormatter();
  return zip(listRollForwardLabels(name), listRollForwardAmounts(amounts)).map(
    ([label, amountMinor], index) => ({
      label,
      amountText: formatMoney(amountMinor, amounts.currency),
      quantityText: quantityTexts[index],
    }),
  );
}

/** Lays the figures out in as many equal columns as their longest text allows. */
function FigureColumns({ figures }: { figures: Figure[] }): ReactElement {
  const lineLength = useCardLineLength()('body');
  const maxLength = Math.max(
    ...figures.flatMap(({ label, amountText }) => [label.length, amountText.length]),
  );
  const columnCount = COLUMN_COUNTS.find((count) => count * maxLength <= lineLength) ?? 1;
  return (
    <Row wrap align="flex-start" style={styles.figures}>
      {figures.map(({ label, amountText, quantityText }, index) => (
        <Column key={label} style={[styles.figure, { width: `${100 / columnCount}%` }]}>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Text variant={index === figures.length - 1 ? 'control' : 'body'}>{amountText}</Text>
          {quantityText ? <Text variant="caption">{quantityText}</Text> : null}
        </Column>
      ))}
    </Row>
  );
}

interface RollForwardRowProps extends FiguresProps {
  title: string;
  onPress: () => void;
}

export function RollForwardRow({ title, onPress, ...props }: RollForwardRowProps): ReactElement {
  const figures = useFigures(props);
  const figureTexts = figures.map((figure) => compact(Object.values(figure)).join(' '));
  return (
    <Touchable
      accessibilityLabel={[title, ...figureTexts].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="sm" justify="space-between">
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
      <FigureColumns figures={figures} />
    </Touchable>
  );
}

export function RollForwardChart({ name, amounts }: FiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const figures = useFigures({ name, amounts });
  const groups = zip(figures, listRollForwardAmounts(amounts)).map(([{ label }, amountMinor]) => ({
    label,
    axisLabel: label,
    amountsMinor: [amountMinor],
  }));
  return (
    <BarChartCard
      title={t(`reports.${name}.headline`)}
      headline={formatMoney(amounts.closingMinor, amounts.currency)}
      series={[{ label: t('common.total') }]}
      groups={groups}
      currency={amounts.currency}
    >
      <Divider />
      <FigureColumns figures={figures} />
    </BarChartCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, gap: SPACING.xs },
  figures: { rowGap: SPACING.xs, marginRight: -SPACING.sm },
  figure: { paddingRight: SPACING.xs },
});
