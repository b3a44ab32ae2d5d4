import { scaleLinear } from 'd3-scale';
import { clamp } from 'es-toolkit';

import type { BarGroup } from './time-buckets';

export const CHART_HEIGHT = 180;
const PLOT_TOP = 10;
const PLOT_BOTTOM = CHART_HEIGHT - 24;
const TICK_COUNT = 4;
/** An estimate for the caption font, since SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 8;
const BAR_GAP = 1.5;
const MIN_BAR_LENGTH = 2;
const MAX_BAR_WIDTH = 28;

interface Bar {
  groupIndex: number;
  seriesIndex: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface BarLayout {
  plotLeft: number;
  groupWidth: number;
  bars: Bar[];
  valueTicks: { label: string; y: number; isZero: boolean }[];
  groupTicks: { label: string; x: number }[];
  /** Below 1 when every group needs its label, and the labels must shrink to fit. */
  groupLabelScale: number;
}

interface LayoutOptions {
  groups: BarGroup[];
  seriesCount: number;
  width: number;
  formatAmount: (amountMinor: number) => string;
}

function estimateLabelWidth(labels: string[]): number {
  return Math.max(0, ...labels.map((label) => label.length)) * CHARACTER_WIDTH + LABEL_GAP;
}

export function layOutBars({ groups, seriesCount, width, formatAmount }: LayoutOptions): BarLayout {
  const amounts = groups.flatMap((group) => group.amountsMinor);
  const domain = [Math.min(0, ...amounts), Math.max(TICK_COUNT, ...amounts)];
  const getY = scaleLinear(domain, [PLOT_BOTTOM, PLOT_TOP]).nice(TICK_COUNT);
  const valueTicks = getY
    .ticks(TICK_COUNT)
    .map((amount) => ({ label: formatAmount(amount), y: getY(amount), isZero: amount === 0 }));

  const plotLeft = estimateLabelWidth(valueTicks.map((tick) => tick.label));
  const groupWidth = (width - plotLeft) / groups.length;
  const getCenterX = (groupIndex: number): number => plotLeft + (groupIndex + 0.5) * groupWidth;
  const barWidth = clamp((groupWidth * 0.8) / seriesCount - BAR_GAP, 1, MAX_BAR_WIDTH);
  const bars = groups.flatMap((group, groupIndex) =>
    group.amountsMinor.flatMap((amount, seriesIndex) => {
      if (amount === 0) return [];
      const offset = (seriesIndex - (seriesCount - 1) / 2) * (barWidth + BAR_GAP);
      const x = getCenterX(groupIndex) + offset - barWidth / 2;
      const height = Math.max(Math.abs(getY(amount) - getY(0)), MIN_BAR_LENGTH);
      const y = amount > 0 ? getY(0) - height : getY(0);
      return { groupIndex, seriesIndex, x, y, width: barWidth, height };
    }),
  );

  const axisLabels = groups.map((group) => group.axisLabel);
  const labelStep = Math.ceil(estimateLabelWidth(axisLabels) / groupWidth);
  const showsEveryLabel = groups.length <= TICK_COUNT;
  const fittingScale = (groupWidth + LABEL_GAP / 2) / estimateLabelWidth(axisLabels);
  const groupLabelScale = showsEveryLabel ? Math.min(1, fittingScale) : 1;
  const groupTicks = axisLabels
    .map((label, index) => ({ label, x: getCenterX(index) }))
    .filter((_tick, index) => showsEveryLabel || index % labelStep === 0);
  return { plotLeft, groupWidth, bars, valueTicks, groupTicks, groupLabelScale };
}
