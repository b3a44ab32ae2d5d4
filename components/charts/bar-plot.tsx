import type { ReactElement } from 'react';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { type BarLayout, CHART_HEIGHT } from '@/lib/charts/bar-layout';

import { getMarkOpacity } from './mark-opacity';

interface BarPlotProps {
  layout: BarLayout;
  width: number;
  seriesColors: string[];
  selectedIndex: number | undefined;
}

export function BarPlot({
  layout,
  width,
  seriesColors,
  selectedIndex,
}: BarPlotProps): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = TYPOGRAPHY.caption;
  const labelProps = { fontFamily, fontSize, fill: colors.secondaryText };
  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      {layout.valueTicks.map(({ label, y, isZero }) => (
        <G key={y}>
          <Line
            x1={layout.plotLeft}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.border}
            strokeDasharray={isZero ? undefined : [SPACING.xs, SPACING.xs]}
          />
          <SvgText
            {...labelProps}
            x={layout.plotLeft - SPACING.xs}
            y={y + SPACING.xs}
            textAnchor="end"
          >
            {label}
          </SvgText>
        </G>
      ))}
      {layout.bars.map(({ groupIndex, seriesIndex, ...bounds }) => (
        <Rect
          key={`${groupIndex} ${seriesIndex}`}
          {...bounds}
          rx={Math.min(RADIUS.mark, bounds.width / 2)}
          fill={seriesColors[seriesIndex]}
          opacity={getMarkOpacity(groupIndex, selectedIndex)}
        />
      ))}
      {layout.groupTicks.map(({ label, x }) => (
        <SvgText
          key={x}
          {...labelProps}
          fontSize={fontSize * layout.groupLabelScale}
          x={x}
          y={CHART_HEIGHT - SPACING.xs}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      ))}
    </Svg>
  );
}
