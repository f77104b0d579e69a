import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, getTintStyle, sizes, spacing } from '@/constants/theme';
import { clamp, scaleBox } from '@/domain/tracking/geometry';
import type { LiveCrop } from '@/hooks/recording/useLiveCrop';
import { fitSize } from '@/lib/playback/viewport';

const BOUNDS = { width: 80, height: 80 };
/** The overview fades in while the crop shrinks by this fraction of the frame. */
const FADE_RANGE = 0.1;

interface FrameOverviewProps {
  liveCrop: LiveCrop;
  frameAspectRatio: number;
}

/** Shows where the zoomed view lies in the recorded frame, so that the user pans before the skater leaves it. */
export function FrameOverview({ liveCrop: { crop }, frameAspectRatio }: FrameOverviewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const size = fitSize(frameAspectRatio, BOUNDS);
  const frameStyle = useAnimatedStyle(() => ({
    opacity: clamp((1 - Math.max(crop.get().width, crop.get().height)) / FADE_RANGE, 0, 1),
  }));
  const cropStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = scaleBox(crop.get(), size);
    return { width, height, transform: [{ translateX: x }, { translateY: y }] };
  });
  const position = { top: insets.top + sizes.touchTargetOverVideo + spacing.xl, left: insets.left + spacing.lg };
  return (
    <Animated.View pointerEvents="none" style={[styles.frame, size, position, frameStyle]}>
      <Animated.View style={[styles.crop, cropStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderRadius: spacing.xs,
    backgroundColor: colors.overlayPill,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.borderStrong,
  },
  crop: { ...getTintStyle(colors.accent), borderColor: colors.accent, borderWidth: 1.5, borderRadius: 2 },
});
