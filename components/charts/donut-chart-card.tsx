import { sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { PALETTE } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { formatShare } from '@/lib/charts/number-text';
import { formatPeriod, type Period } from '@/lib/finance/period';

import { DonutChart } from './donut-chart';

const { green, blue, amber, pink, teal, violet, coral, slate } = PALETTE;
const SLICE_COLORS = [green, blue, amber, pink, teal, violet, coral];

/** The entries after the last color share one grey slice. */
export function getSliceColor(index: number): string {
  return SLICE_COLORS[index] ?? slate;
}

interface DonutChartCardProps {
  title: string;
  /** Largest first. */
  entries: { name: string; amountMinor: number }[];
  period: Period;
  currency: string;
}

export function DonutChartCard({ entries, currency, ...props }: DonutChartCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const totalMinor = sumBy(entries, (entry) => entry.amountMinor);
  const otherMinor = sumBy(entries.slice(SLICE_COLORS.length), (entry) => entry.amountMinor);
  const slices = [
    ...entries.slice(0, SLICE_COLORS.length),
    { name: t('reports.other'), amountMinor: otherMinor },
  ].filter((slice) => slice.amountMinor > 0);
  const selectedSlice = slices.find((_slice, index) => index === selectedIndex);
  return (
    <Card>
      <DonutChart
        slices={slices.map((slice, index) => ({
          value: slice.amountMinor,
          color: getSliceColor(index),
        }))}
        selectedIndex={selectedSlice && selectedIndex}
        onSelect={setSelectedIndex}
        title={selectedSlice?.name ?? props.title}
        headline={formatter.formatMoney(selectedSlice?.amountMinor ?? totalMinor, currency)}
        caption={
          selectedSlice
            ? formatShare(selectedSlice.amountMinor, totalMinor, formatter.locale)
            : formatPeriod(props.period, formatter)
        }
      />
    </Card>
  );
}
