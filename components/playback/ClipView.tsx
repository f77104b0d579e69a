import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { colors, radii, spacing } from '@/constants/theme';
import { getCropAt } from '@/domain/tracking/cropPath';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useCropPath } from '@/hooks/playback/useCropPath';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { useThumbnailUri } from '@/hooks/session/useThumbnailUri';
import { POSITION_UPDATE_INTERVAL_MS, type ClipState } from '@/lib/playback/clipController';
import {
  computeCropTransform,
  fitSize,
  getAspectRatio,
  getFollowAspectRatio,
  NO_TRANSFORM,
} from '@/lib/playback/viewport';

import { SourceProblem } from './SourceProblem';
import { ZoomableView } from './ZoomableView';

/** Twice the update interval, so that a late position update does not stop the pan. */
const FOLLOW_ANIMATION = { duration: 2 * POSITION_UPDATE_INTERVAL_MS, easing: Easing.linear };

interface ClipViewProps {
  clip: Clip;
  /** Crops to the skater if the video has a tracking path. */
  isFollowingSkater?: boolean;
  /** Adds pinch and double-tap zoom, and reports single taps. Do not use it inside a scroll view. */
  zoom?: { onTap?: () => void };
  /** Gives the size. The video is fitted inside. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the video, unless an error replaces it. */
  children?: ReactNode;
}

/** Shows `clip` with its loading, offline and error states. It has no controls. */
export function ClipView({ clip, isFollowingSkater = false, zoom, style, children }: ClipViewProps): ReactElement {
  const { source, controller } = clip;
  const status = useStore(controller.store, (state) => state.status);
  const isStalled = useStore(controller.store, (state) => state.isPlaying && state.isBuffering);
  const posterUri = useThumbnailUri(clip.media.id);
  const isCropped = isFollowingSkater && clip.media.trackingPathRevision !== null;
  const video = <VideoLayer clip={clip} isFollowingSkater={isFollowingSkater} />;

  function renderOverlay(): ReactNode {
    if (source.state === 'unavailable') {
      return <SourceProblem code={source.code} message={source.message} onRetry={source.reload} />;
    }
    if (status === 'error') return <SourceProblem message="Couldn’t play this video." onRetry={source.reload} />;
    return (
      <>
        {children}
        {(status === 'loading' || isStalled) && (
          <View pointerEvents="none" style={styles.centered}>
            <View style={styles.spinner}>
              <ActivityIndicator accessibilityLabel="Loading video" color={colors.text} />
            </View>
          </View>
        )}
      </>
    );
  }

  return (
    <View style={[styles.frame, style]}>
      {zoom ? <ZoomableView onTap={zoom.onTap}>{video}</ZoomableView> : video}
      {status !== 'ready' && posterUri !== null && (
        <Image
          aria-hidden
          source={{ uri: posterUri }}
          contentFit={isCropped ? 'cover' : 'contain'}
          style={StyleSheet.absoluteFill}
        />
      )}
      {renderOverlay()}
    </View>
  );
}

function VideoLayer({ clip, isFollowingSkater }: { clip: Clip; isFollowingSkater: boolean }): ReactElement {
  const { media, controller, player } = clip;
  const [bounds, onLayout] = useLayoutSize();
  const frameAspectRatio = getAspectRatio(media);
  const isMeasured = bounds.width > 0 && bounds.height > 0;
  const followAspectRatio = isMeasured ? getFollowAspectRatio(bounds) : frameAspectRatio;
  const cropPath = useCropPath(media, followAspectRatio, isFollowingSkater && isMeasured);
  const viewportAspectRatio = cropPath ? followAspectRatio : frameAspectRatio;
  const viewport = useMemo(() => fitSize(viewportAspectRatio, bounds), [viewportAspectRatio, bounds]);
  const layerSize = useMemo(() => fitSize(frameAspectRatio, bounds), [frameAspectRatio, bounds]);
  const transform = useSharedValue(NO_TRANSFORM);

  useEffect(() => {
    if (!cropPath) return transform.set(NO_TRANSFORM);
    const followPosition = ({ positionMs, isPlaying }: ClipState, previous?: ClipState): void => {
      const target = computeCropTransform(getCropAt(cropPath, positionMs), layerSize, viewport);
      const isAdvancing = isPlaying && previous !== undefined && positionMs >= previous.positionMs;
      transform.set(isAdvancing ? withTiming(target, FOLLOW_ANIMATION) : target);
    };
    followPosition(controller.store.getState());
    return controller.store.subscribe(followPosition);
  }, [controller, cropPath, layerSize, transform, viewport]);

  const animatedStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = transform.get();
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <View pointerEvents="none" onLayout={onLayout} style={styles.centered}>
      <View style={[styles.viewport, viewport]}>
        <Animated.View style={[layerSize, animatedStyle]}>
          {/* Android cannot transform or clip the default SurfaceView. */}
          <VideoView
            player={player}
            surfaceType="textureView"
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            contentFit="contain"
            style={styles.video}
          />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  centered: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  viewport: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  video: { width: '100%', height: '100%' },
  spinner: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.overlayPill },
});
