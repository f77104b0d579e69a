import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii } from '@/constants/theme';
import { mapBoxToCrop, scaleBox, type Size } from '@/domain/tracking/geometry';
import type { LiveCrop } from '@/hooks/recording/useLiveCrop';

const CORNER_SIZE = 20;
const STROKE_WIDTH = 3;
/** The gap between the skater and the corners. */
const PADDING = 12;

/** Four corners around the skater. Each has a dark outline, so that it shows on white ice. */
export function TrackingBox({ liveCrop, viewport }: { liveCrop: LiveCrop; viewport: Size }): ReactElement {
  const { box, boxOpacity, crop } = liveCrop;
  const boxStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = scaleBox(mapBoxToCrop(box.get(), crop.get()), viewport);
    return {
      opacity: boxOpacity.get(),
      width: width + 2 * PADDING,
      height: height + 2 * PADDING,
      transform: [{ translateX: x - PADDING }, { translateY: y - PADDING }],
    };
  });
  return (
    <Animated.View testID="tracking-box" pointerEvents="none" style={[styles.box, boxStyle]}>
      {[styles.topLeft, styles.topRight, styles.bottomRight, styles.bottomLeft].map((position, index) => (
        <View key={index} style={[styles.corner, position]}>
          <View style={styles.outline} />
          <View style={styles.stroke} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', left: 0, top: 0 },
  corner: { position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  outline: {
    ...StyleSheet.absoluteFill,
    borderTopWidth: STROKE_WIDTH + 2,
    borderLeftWidth: STROKE_WIDTH + 2,
    borderTopLeftRadius: radii.thumbnail + 1,
    borderColor: colors.overlayPill,
  },
  stroke: {
    flex: 1,
    margin: 1,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: radii.thumbnail,
    borderColor: colors.accent,
  },
});
