import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/constants/theme';

import { ViewerButton } from './viewer-controls';

const MAX_SCALE = 5;
const TOGGLED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** `offset` is 1 for the next photo and -1 for the previous one. */
  onSwipe: (offset: number) => void;
}

/** A drag moves the image while it is zoomed in, and changes the photo otherwise. */
export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const moveWithinBounds = (changeX: number, changeY: number): void => {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(offsetY.get() + changeY, -height * overflowRatio, height * overflowRatio));
  };

  const toggleZoom = (): void => {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    moveWithinBounds(0, 0);
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX }) => {
      if (scale.get() > 1) moveWithinBounds(changeX, changeY);
      else offsetX.set(translationX);
    })
    .onEnd(({ translationX }, hasSucceeded) => {
      if (scale.get() > 1) return;
      offsetX.set(withTiming(0));
      const isSwipe = hasSucceeded && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(SPACING.xxl).onStart(toggleZoom);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View pointerEvents="none" style={[styles.fill, transformStyle]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={uri}
              cachePolicy="memory"
              contentFit="contain"
              allowDownscaling={false}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <ViewerButton
          icon="magnify"
          accessibilityLabel={t('attachments.zoom')}
          onPress={toggleZoom}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  zoomButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.sm },
});
