import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-button';
import { LABEL_GUTTER_WIDTH, MINUTE_HEIGHT, TIMELINE_TOP_PADDING } from '@/constants/timeline';
import { useBlockDrag } from '@/hooks/calendar/use-block-drag';
import { useEdgeScroll } from '@/hooks/calendar/use-edge-scroll';
import { getInitialOffset, type TimelineColumn } from '@/lib/calendar/timeline-layout';
import { getCurrentInstant } from '@/lib/time/instant';

import { DayColumn } from './day-column';
import { DragPreview } from './drag-preview';
import { HourLabels } from './hour-labels';

/** The minutes shown above the now line. A short window shows fewer, which keeps the line in view. */
const LEAD_MIN = { regular: 160, short: 60 };
const REGULAR_MIN_HEIGHT = 700;

export function TimelineGrid({ columns }: { columns: TimelineColumn[] }): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const hasScrolled = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const { width, height } = useWindowDimensions();
  const columnWidth = (width - LABEL_GUTTER_WIDTH) / columns.length;
  const edgeScroll = useEdgeScroll(scrollRef, viewportHeight);
  const { draggedAppointment, dropTarget, createGesture } = useBlockDrag(
    columns,
    columnWidth,
    edgeScroll,
  );

  function scrollToInitialOffset(): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const leadMin = height < REGULAR_MIN_HEIGHT ? LEAD_MIN.short : LEAD_MIN.regular;
    const offsetMin = getInitialOffset(columns, getCurrentInstant(), leadMin);
    scrollRef.current?.scrollTo({ y: offsetMin * MINUTE_HEIGHT, animated: false });
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={scrollToInitialOffset}
      contentContainerStyle={styles.content}
    >
      <View style={styles.columns}>
        <HourLabels columns={columns} />
        {columns.map((column, index) => (
          // Keyed by position, so that a swipe reuses each column's cells.
          <DayColumn
            key={index}
            column={column}
            columnIndex={index}
            width={columnWidth}
            isOnlyColumn={columns.length === 1}
            createGesture={createGesture}
          />
        ))}
        {draggedAppointment && (
          <DragPreview
            appointment={draggedAppointment}
            dropTarget={dropTarget}
            columns={columns}
            columnWidth={columnWidth}
          />
        )}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: TIMELINE_TOP_PADDING, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  columns: { flexDirection: 'row' },
});
