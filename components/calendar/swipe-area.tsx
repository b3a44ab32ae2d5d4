import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 64;
/** A fast swipe counts the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;
const ENTRY_DISTANCE = 160;
const FADE_DISTANCE = 320;

interface SwipeAreaProps {
  /** Receives 1 for the next period and -1 for the previous one. */
  onSwipe: (periodCount: number) => void;
  fill?: boolean;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, fill, children }: SwipeAreaProps): ReactElement {
  const translateX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(translateX.get()) / FADE_DISTANCE),
    transform: [{ translateX: translateX.get() }],
  }));
  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      'worklet';
      translateX.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        const periodCount = distance < 0 ? 1 : -1;
        translateX.set(periodCount * ENTRY_DISTANCE);
        scheduleOnRN(onSwipe, periodCount);
      }
      translateX.set(withTiming(0, { duration: 220 }));
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.area, fill && styles.fill]}>
        <Animated.View style={[fill && styles.fill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { overflow: 'hidden' }, fill: { flex: 1 } });
