import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { MAX_TAP_DISTANCE } from '@/hooks/playback/useScrubGesture';
import { NO_TRANSFORM, transformAround } from '@/lib/playback/viewport';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  onTap?: () => void;
  children: ReactNode;
}

/** Fills its parent, and zooms `children` by pinch and double tap. */
export function ZoomableView({ onTap, children }: ZoomableViewProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const transform = useSharedValue(NO_TRANSFORM);

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    transform.set(transformAround(transform.get(), { x: focalX, y: focalY }, scaleChange, size));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ x, y, changeX, changeY }) => {
      const { translateX, translateY, scale } = transform.get();
      const moved = { translateX: translateX + changeX, translateY: translateY + changeY, scale };
      transform.set(transformAround(moved, { x, y }, 1, size));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const isZoomed = transform.get().scale > 1;
      const target = isZoomed ? NO_TRANSFORM : transformAround(NO_TRANSFORM, { x, y }, DOUBLE_TAP_SCALE, size);
      transform.set(withTiming(target));
    });
  const tap = Gesture.Tap()
    .withTestId('viewerTap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => onTap?.());

  const animatedStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = transform.get();
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, Gesture.Exclusive(doubleTap, tap))}>
      <View onLayout={onLayout} style={styles.frame}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
