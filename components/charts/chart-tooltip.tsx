import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useMaxFontScale } from '@/hooks/use-max-font-scale';
import { createStyles } from '@/hooks/use-theme';

interface ChartTooltipProps {
  title: string;
  lines: string[];
  groupLeft: number;
  groupWidth: number;
  chartWidth: number;
}

/** Appears beside a group of bars, on the side that has more room, so it never covers them. */
export function ChartTooltip(props: ChartTooltipProps): ReactElement {
  const { groupLeft, groupWidth, chartWidth } = props;
  const maxFontScale = useMaxFontScale();
  const position =
    groupLeft + groupWidth / 2 < chartWidth / 2
      ? { left: groupLeft + groupWidth }
      : { right: chartWidth - groupLeft };
  return (
    <View role="tooltip" style={[useStyles().tooltip, position]}>
      <Text variant="badge" color="surface" maxFontSizeMultiplier={maxFontScale} numberOfLines={2}>
        {props.title}
      </Text>
      {props.lines.map((line) => (
        <Text
          key={line}
          variant="caption"
          color="surface"
          maxFontSizeMultiplier={maxFontScale}
          tabular
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tooltip: {
    position: 'absolute',
    top: 0,
    maxWidth: '48%',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
