import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MINUTE_HEIGHT, TIMELINE_TOP_PADDING } from '@/constants/timeline';
import { useMoveAppointment } from '@/hooks/appointments/use-move-appointment';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { type SlotGrid, snapToGrid } from '@/lib/calendar/slot-grid';
import {
  type AppointmentBlock,
  getSlotGrid,
  type TimelineColumn,
} from '@/lib/calendar/timeline-layout';

import type { EdgeScroll } from './use-edge-scroll';

export const DRAG_ACTIVATION_DELAY_MS = 350;
/** A shorter movement leaves the time unchanged, even when it is not on the slot grid. */
const MIN_DRAG_DISTANCE = 6;

export interface DropTarget {
  columnIndex: number;
  offsetMin: number;
}

interface DragState {
  origin: DropTarget;
  /** The grid of the appointment's schedule in each column. */
  grids: SlotGrid[];
  columnWidth: number;
  initialScrollY: number;
  initialPointerY: number;
  translationX: number;
  translationY: number;
}

function findDropTarget(state: DragState, scrollY: number): DropTarget {
  'worklet';
  const { origin, grids } = state;
  const columnShift = Math.round(state.translationX / state.columnWidth);
  const columnIndex = clamp(origin.columnIndex + columnShift, 0, grids.length - 1);
  const distance = state.translationY + scrollY - state.initialScrollY;
  const grid = grids[columnIndex];
  if (!grid || Math.abs(distance) < MIN_DRAG_DISTANCE) return { ...origin, columnIndex };
  return { columnIndex, offsetMin: snapToGrid(origin.offsetMin + distance / MINUTE_HEIGHT, grid) };
}

export interface BlockDrag {
  draggedAppointment: AppointmentSummary | null;
  dropTarget: DerivedValue<DropTarget | null>;
  createGesture: (block: AppointmentBlock, columnIndex: number) => PanGesture;
}

/** Moves an appointment by a long press and a drag, which the UI thread tracks. */
export function useBlockDrag(
  columns: TimelineColumn[],
  columnWidth: number,
  edgeScroll: EdgeScroll,
): BlockDrag {
  const { scrollY, pointerY } = edgeScroll;
  const moveAppointment = useMoveAppointment();
  const [draggedAppointment, setDraggedAppointment] = useState<AppointmentSummary | null>(null);
  const dragState = useSharedValue<DragState | null>(null);
  const dropTarget = useDerivedValue(() => {
    const state = dragState.get();
    return state && findDropTarget(state, scrollY.get());
  });

  function createGesture(
    { appointment, startMin }: AppointmentBlock,
    columnIndex: number,
  ): PanGesture {
    const origin = { columnIndex, offsetMin: startMin };
    const grids = columns.map((column) => getSlotGrid(column, appointment.schedule_id));
    const blockTop = TIMELINE_TOP_PADDING + startMin * MINUTE_HEIGHT;
    const startDrag = (): void => setDraggedAppointment(appointment);
    const finishDrag = async (target: DropTarget | null): Promise<void> => {
      const start = target && columns[target.columnIndex]?.axis.toInstant(target.offsetMin);
      if (start && !isEqual(target, origin)) await moveAppointment(appointment, start);
      setDraggedAppointment(null);
      dragState.set(null);
    };

    return Gesture.Pan()
      .activateAfterLongPress(DRAG_ACTIVATION_DELAY_MS)
      .onStart(({ y }) => {
        'worklet';
        const initialScrollY = scrollY.get();
        const initialPointerY = blockTop + y - initialScrollY;
        dragState.set({
          origin,
          grids,
          columnWidth,
          initialScrollY,
          initialPointerY,
          translationX: 0,
          translationY: 0,
        });
        scheduleOnRN(startDrag);
      })
      .onUpdate(({ translationX, translationY }) => {
        'worklet';
        const state = dragState.get();
        if (!state) return;
        dragState.set({ ...state, translationX, translationY });
        const hasMoved = Math.abs(translationY) >= MIN_DRAG_DISTANCE;
        pointerY.set(hasMoved ? state.initialPointerY + translationY : null);
      })
      .onEnd((_event, isCompleted) => {
        'worklet';
        const state = dragState.get();
        pointerY.set(null);
        scheduleOnRN(
          finishDrag,
          isCompleted && state ? findDropTarget(state, scrollY.get()) : null,
        );
      });
  }

  return { draggedAppointment, dropTarget, createGesture };
}
