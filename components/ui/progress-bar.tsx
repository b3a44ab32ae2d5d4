import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const BAR_STYLE = { height: SPACING.sm, borderRadius: RADIUS.full };

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[BAR_STYLE, { backgroundColor: colors.border }]}
    >
      <View style={[BAR_STYLE, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
