import * as Haptics from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { LABEL_GUTTER_WIDTH, MINUTE_HEIGHT } from '@/constants/timeline';
import type { BlockDrag, DropTarget } from '@/hooks/calendar/use-block-drag';
import { useFormatter } from '@/hooks/use-formatter';
import { createStyles, useTheme } from '@/hooks/use-theme';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { getAppointmentColor } from '@/lib/appointments/summary-text';
import { formatShortTime } from '@/lib/calendar/labels';
import type { TimelineColumn } from '@/lib/calendar/timeline-layout';
import { addMinutes, getDurationMin } from '@/lib/time/instant';
import { toWallClock } from '@/lib/time/zoned-time';

import { BLOCK_STYLE, BlockContent, BlockText } from './block-content';

interface DragPreviewProps {
  appointment: AppointmentSummary;
  dropTarget: BlockDrag['dropTarget'];
  columns: TimelineColumn[];
  columnWidth: number;
}

/** The dragged block at its drop target. The gutter repeats the time, which a finger can cover. */
export function DragPreview({
  appointment,
  dropTarget,
  columns,
  columnWidth,
}: DragPreviewProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { getTint } = useTheme();
  const [start, setStart] = useState(appointment.start_at);
  const color = getAppointmentColor(appointment);
  const durationMin = getDurationMin(appointment);
  const frame = {
    top: 0,
    left: LABEL_GUTTER_WIDTH,
    width: columns.length === 1 ? columnWidth - SPACING.md : columnWidth,
    height: Math.max(durationMin * MINUTE_HEIGHT, SPACING.xl),
  };

  const showTarget = ({ columnIndex, offsetMin }: DropTarget): void => {
    const targetStart = columns[columnIndex]?.axis.toInstant(offsetMin);
    if (!targetStart || targetStart === start) return;
    setStart(targetStart);
    void Haptics.selectionAsync();
  };

  useAnimatedReaction(
    () => dropTarget.get(),
    (target, previous) => {
      const isUnchanged =
        target?.offsetMin === previous?.offsetMin && target?.columnIndex === previous?.columnIndex;
      if (target && !isUnchanged) scheduleOnRN(showTarget, target);
    },
  );
  const verticalStyle = useAnimatedStyle(() => ({
    opacity: dropTarget.get() ? 1 : 0,
    transform: [{ translateY: (dropTarget.get()?.offsetMin ?? 0) * MINUTE_HEIGHT }],
  }));
  const horizontalStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (dropTarget.get()?.columnIndex ?? 0) * columnWidth }],
  }));

  return (
    <Animated.View testID="drag-preview" aria-hidden style={[styles.preview, verticalStyle]}>
      <View style={styles.time}>
        <BlockText variant="badge" color="onPrimary" align="center" tabular>
          {formatShortTime(toWallClock(start, formatter.timeZone).time, formatter)}
        </BlockText>
      </View>
      <Animated.View
        style={[
          BLOCK_STYLE,
          frame,
          {
            borderLeftColor: color,
            backgroundColor: getTint(color, 0.16),
            boxShadow: FLOATING_SHADOW,
          },
          horizontalStyle,
        ]}
      >
        <BlockContent
          frame={frame}
          title={appointment.clientName}
          interval={{ start_at: start, end_at: addMinutes(start, durationMin) }}
          trailing={null}
        />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  time: {
    top: -10,
    left: 2,
    width: LABEL_GUTTER_WIDTH - SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
