import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DonutChartCard, getSliceColor } from '@/components/charts/donut-chart-card';
import type { CategoryKind } from '@/lib/db/schema/finance';
import type { TotalsFilter } from '@/lib/finance/split-totals';
import type { Breakdown, BreakdownRow } from '@/lib/reports/breakdown-report';
import type { Dimension } from '@/lib/trees/queries';
import { flattenTree } from '@/lib/trees/tree';

import { BreakdownLine } from './breakdown-line';
import { ReportList } from './report-list';

interface BreakdownListProps {
  breakdown: Breakdown;
  kind: CategoryKind;
  dimension: Dimension;
  filter: TotalsFilter;
  currency: string;
}

const isNested = (row: BreakdownRow): boolean => row.ancestorNames.length > 0;

export function BreakdownList(props: BreakdownListProps): ReactElement {
  const { breakdown, kind, dimension, filter, currency } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  function openTransactions({ name, nodeIds }: BreakdownRow): void {
    const selection = { kind, dimension, nodeIds };
    navigation.navigate('ReportTransactions', { title: name, filter: { ...filter, selection } });
  }

  return (
    <ReportList
      name={dimension}
      currency={currency}
      unconvertedAmounts={breakdown.unconvertedAmounts}
      chart={
        <DonutChartCard
          title={t(`reports.totals.${kind}`)}
          entries={breakdown.rows.map(({ name, totalMinor }) => ({
            name,
            amountMinor: totalMinor,
          }))}
          period={filter.period}
          currency={currency}
        />
      }
      rows={flattenTree(breakdown.rows, ({ id }) => expandedIds.includes(id))}
      isNested={isNested}
      renderRow={(row) => (
        <BreakdownLine
          row={row}
          color={isNested(row) ? undefined : getSliceColor(breakdown.rows.indexOf(row))}
          reportTotalMinor={breakdown.totalMinor}
          currency={currency}
          isExpanded={expandedIds.includes(row.id)}
          onToggle={() => setExpandedIds(xor(expandedIds, [row.id]))}
          onPress={() => openTransactions(row)}
        />
      )}
    />
  );
}
