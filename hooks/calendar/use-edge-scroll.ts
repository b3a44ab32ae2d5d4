import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const EDGE_HEIGHT = 48;
const SCROLL_DISTANCE_PER_MS = 0.35;

export interface EdgeScroll {
  scrollY: SharedValue<number>;
  /** The dragging pointer's distance from the top of the viewport, or null outside a drag. */
  pointerY: SharedValue<number | null>;
}

/** Scrolls while a dragging pointer is near the top or the bottom of the viewport. */
export function useEdgeScroll(
  scrollRef: AnimatedRef<Animated.ScrollView>,
  viewportHeight: number,
): EdgeScroll {
  const scrollY = useScrollOffset(scrollRef);
  const pointerY = useSharedValue<number | null>(null);

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const y = pointerY.get();
    if (y === null || (y >= EDGE_HEIGHT && y <= viewportHeight - EDGE_HEIGHT)) return;
    const distance = SCROLL_DISTANCE_PER_MS * (timeSincePreviousFrame ?? 0);
    scrollTo(scrollRef, 0, scrollY.get() + (y < EDGE_HEIGHT ? -distance : distance), false);
  }, false);

  useAnimatedReaction(
    () => pointerY.get() !== null,
    (isDragging, wasDragging) => {
      if (isDragging !== wasDragging) scheduleOnRN(setActive, isDragging);
    },
  );

  return { scrollY, pointerY };
}
