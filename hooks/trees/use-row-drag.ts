import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/constants/theme';
import type { DragOffset } from '@/lib/trees/drop-target';

/** Rows have one height, so a drag's distance gives its position without measuring. */
export const TREE_ROW_HEIGHT = 52;
export const TREE_INDENT = SPACING.xl;
/** Below a scroll view's own threshold, so the drag wins on the handle. */
const ACTIVATION_DISTANCE = 2;

export interface RowDragHandlers {
  /** Called when the offset changes, and with null when the drag ends. */
  onDrag: (offset: DragOffset | null) => void;
  onDrop: (offset: DragOffset) => void;
}

interface RowDrag {
  gesture: PanGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** The row follows the finger on the UI thread; the handlers run only once per row or level. */
export function useRowDrag({ onDrag, onDrop }: RowDragHandlers): RowDrag {
  const translation = useSharedValue({ x: 0, y: 0 });
  const offset = useSharedValue<DragOffset | null>(null);

  const gesture = Gesture.Pan()
    .minDistance(ACTIVATION_DISTANCE)
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      translation.set({ x: translationX, y: translationY });
      const rowOffset = Math.round(translationY / TREE_ROW_HEIGHT);
      const depthOffset = Math.trunc(translationX / TREE_INDENT);
      const previous = offset.get();
      if (previous?.rowOffset === rowOffset && previous.depthOffset === depthOffset) return;
      offset.set({ rowOffset, depthOffset });
      scheduleOnRN(onDrag, { rowOffset, depthOffset });
    })
    .onEnd((_event, isCompleted) => {
      'worklet';
      const finalOffset = offset.get();
      if (isCompleted && finalOffset) scheduleOnRN(onDrop, finalOffset);
      translation.set({ x: 0, y: 0 });
      offset.set(null);
      scheduleOnRN(onDrag, null);
    });

  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: translation.get().x }, { translateY: translation.get().y }],
  }));
  return { gesture, style };
}
