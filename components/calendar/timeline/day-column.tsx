import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { MINUTE_HEIGHT } from '@/constants/timeline';
import type { BlockDrag } from '@/hooks/calendar/use-block-drag';
import type { Lane, Span } from '@/lib/calendar/assign-lanes';
import type { TimelineColumn } from '@/lib/calendar/timeline-layout';

import { AppointmentBlockView } from './appointment-block-view';
import type { BlockFrame } from './block-content';
import { ColumnBackground } from './column-background';
import { EventBlockView } from './event-block-view';
import { NowLine } from './now-line';

const BLOCK_GAP = 1;

interface DayColumnProps {
  column: TimelineColumn;
  columnIndex: number;
  width: number;
  isOnlyColumn: boolean;
  createGesture: BlockDrag['createGesture'];
}

export function DayColumn({
  column,
  columnIndex,
  width,
  isOnlyColumn,
  createGesture,
}: DayColumnProps): ReactElement {
  const [leftInset, rightInset] = isOnlyColumn ? [SPACING.xs, SPACING.lg] : [2 * BLOCK_GAP, 0];

  function getFrame({ startMin, endMin, laneIndex, laneCount }: Span & Lane): BlockFrame {
    const laneWidth = (width - leftInset - rightInset) / laneCount;
    return {
      top: startMin * MINUTE_HEIGHT + BLOCK_GAP,
      height: (endMin - startMin) * MINUTE_HEIGHT - BLOCK_GAP,
      left: leftInset + laneIndex * laneWidth,
      width: laneWidth - BLOCK_GAP,
    };
  }

  return (
    <View style={{ width, height: column.axis.lengthMin * MINUTE_HEIGHT }}>
      <ColumnBackground column={column} isOnlyColumn={isOnlyColumn} />
      {column.blocks.map((block) =>
        'event' in block ? (
          <EventBlockView key={block.event.id} event={block.event} frame={getFrame(block)} />
        ) : (
          <AppointmentBlockView
            key={block.appointment.id}
            appointment={block.appointment}
            day={column.day}
            {...getFrame(block)}
            createGesture={() => createGesture(block, columnIndex)}
          />
        ),
      )}
      <NowLine column={column} />
    </View>
  );
}
