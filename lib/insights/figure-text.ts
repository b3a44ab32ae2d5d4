import { formatShare } from '@/lib/charts/number-text';
import type { Formatter } from '@/lib/format/formatter';
import { t } from '@/lib/i18n';

import type { Insights, PeriodFigures } from './insights';
import type { VisitorFigure } from './visitors';

export interface Change {
  direction: 'up' | 'down' | 'unchanged';
  text: string;
}

export interface FigureText {
  valueText: string;
  /** The counts behind a share or an amount. */
  detail?: string;
  /** Null when either period has no value. */
  change: Change | null;
}

/** Compares the formatted values for equality, so that a difference too small to show is none. */
export function describeValue(
  value: number | undefined,
  previousValue: number | undefined,
  formatValue: (value: number) => string,
): FigureText {
  if (value === undefined) return { valueText: t('insights.noValue'), change: null };
  const valueText = formatValue(value);
  if (previousValue === undefined) return { valueText, change: null };

  const previous = formatValue(previousValue);
  const trend = value > previousValue ? 'up' : 'down';
  const direction = previous === valueText ? 'unchanged' : trend;
  return {
    valueText,
    change: { direction, text: t(`insights.change.${direction}`, { previous }) },
  };
}

function describeFigure(
  { current, previous }: Insights,
  getValue: (figures: PeriodFigures) => number | undefined,
  formatValue: (value: number) => string,
): FigureText {
  return describeValue(getValue(current), previous ? getValue(previous) : undefined, formatValue);
}

function getRatio(part: number, total: number): number | undefined {
  return total > 0 ? part / total : undefined;
}

export function describeFigures(
  insights: Insights,
  { formatMoney, locale }: Formatter,
): Record<'revenue' | 'bookedTime' | 'noShows' | 'upcoming' | VisitorFigure, FigureText> {
  const { current, upcoming, currency } = insights;
  const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, currency);
  const formatRatio = (ratio: number): string => formatShare(ratio, 1, locale);
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const formatNumber = (value: number): string => numberFormat.format(value);
  const describeVisitors = (figure: VisitorFigure): FigureText =>
    describeFigure(insights, (figures) => figures.visitorCounts[figure], formatNumber);

  return {
    revenue: describeFigure(insights, ({ revenue }) => revenue.totalMinor, formatAmount),
    bookedTime: {
      ...describeFigure(
        insights,
        ({ bookedMin, workingMin }) => getRatio(bookedMin, workingMin),
        formatRatio,
      ),
      detail: t('insights.figures.bookedTime.detail', {
        booked: formatNumber(current.bookedMin / 60),
        working: formatNumber(current.workingMin / 60),
      }),
    },
    noShows: {
      ...describeFigure(
        insights,
        ({ noShowCount, visitCount }) => getRatio(noShowCount, noShowCount + visitCount),
        formatRatio,
      ),
      detail: t('insights.figures.noShows.detail', {
        missed: formatNumber(current.noShowCount),
        total: formatNumber(current.noShowCount + current.visitCount),
      }),
    },
    newClients: describeVisitors('newClients'),
    returningClients: describeVisitors('returningClients'),
    upcoming: {
      valueText: formatAmount(upcoming.valueMinor),
      detail: t('insights.figures.upcoming.detail', { count: upcoming.appointmentCount }),
      change: null,
    },
  };
}
