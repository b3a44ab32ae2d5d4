import type { ReactElement } from 'react';
import { SegmentedButtons } from 'react-native-paper';

import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useMaxFontScale } from '@/hooks/use-max-font-scale';
import { createStyles, useTheme } from '@/hooks/use-theme';

/** Labels up to this length get equal widths; a longer one gets a proportionally wider segment. */
const EQUAL_WIDTH_LABEL_LENGTH = 10;

/** Paper sets each corner in an inline style, so each is overridden in an inline style. */
const SEGMENT_CORNERS = {
  borderTopLeftRadius: RADIUS.control,
  borderTopRightRadius: RADIUS.control,
  borderBottomLeftRadius: RADIUS.control,
  borderBottomRightRadius: RADIUS.control,
};

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  const hasLongLabel = options.some(({ label }) => label.length > EQUAL_WIDTH_LABEL_LENGTH);
  const hasNarrowSegments = options.length > 2;
  const usesSmallLabels = useIsNarrowWindow() && hasLongLabel;
  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      density="small"
      style={styles.track}
      buttons={options.map((option) => ({
        ...option,
        checkedColor: colors.onPrimary,
        uncheckedColor: colors.secondaryText,
        hitSlop: { top: SPACING.xs, bottom: SPACING.xs },
        labelMaxFontSizeMultiplier: hasNarrowSegments ? maxFontScale : undefined,
        labelStyle: [styles.label, usesSmallLabels && styles.smallLabel],
        style: [
          styles.segment,
          SEGMENT_CORNERS,
          option.value === value && styles.selectedSegment,
          { flex: Math.max(option.label.length, EQUAL_WIDTH_LABEL_LENGTH) },
        ],
      }))}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  segment: {
    minWidth: 0,
    overflow: 'hidden',
    borderWidth: 0,
  },
  selectedSegment: { backgroundColor: colors.primary },
  label: { ...TYPOGRAPHY.control, maxWidth: 400, marginHorizontal: -SPACING.md },
  smallLabel: { fontSize: TYPOGRAPHY.badge.fontSize },
}));
