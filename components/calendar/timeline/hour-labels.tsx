import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/text';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { LABEL_GUTTER_WIDTH, MINUTE_HEIGHT } from '@/constants/timeline';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { formatHour, formatShortTime } from '@/lib/calendar/labels';
import {
  findCurrentColumn,
  listHourOffsets,
  type TimelineColumn,
} from '@/lib/calendar/timeline-layout';

const LABEL_HEIGHT = TYPOGRAPHY.caption.lineHeight;

function AxisLabel({ offsetMin, ...props }: TextProps & { offsetMin: number }): ReactElement {
  const top = offsetMin * MINUTE_HEIGHT - LABEL_HEIGHT / 2;
  return (
    <Text
      {...props}
      align="right"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={[styles.label, { top }]}
    />
  );
}

/** The hours beside a timeline. The current time replaces an hour that it would cover. */
export function HourLabels({ columns }: { columns: TimelineColumn[] }): ReactElement | null {
  const formatter = useFormatter();
  const now = useNow();
  const axis = columns[0]?.axis;
  if (!axis) return null;

  const nowOffset = findCurrentColumn(columns, now)?.axis.toOffset(now);
  const hourOffsets = listHourOffsets(axis).filter(
    (offset) =>
      nowOffset === undefined || Math.abs(offset - nowOffset) * MINUTE_HEIGHT >= LABEL_HEIGHT,
  );
  return (
    <View aria-hidden style={styles.gutter}>
      {hourOffsets.map((offset) => (
        <AxisLabel key={offset} offsetMin={offset} variant="caption" color="secondaryText">
          {formatHour(axis.toWallTime(offset), formatter)}
        </AxisLabel>
      ))}
      {nowOffset !== undefined && (
        <AxisLabel offsetMin={nowOffset} variant="badge" color="error" tabular>
          {formatShortTime(axis.toWallTime(nowOffset), formatter)}
        </AxisLabel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { width: LABEL_GUTTER_WIDTH },
  label: { position: 'absolute', left: 0, right: SPACING.sm },
});
