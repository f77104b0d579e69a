import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ClipView } from '@/components/playback/ClipView';
import { OverlayButton } from '@/components/playback/OverlayButton';
import { PositionLabel } from '@/components/playback/PositionLabel';
import { colors, radii, spacing } from '@/constants/theme';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useThumbnailUri } from '@/hooks/session/useThumbnailUri';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { fitSize, getAspectRatio } from '@/lib/playback/viewport';

/** Leaves room for the timeline and the labels under an upright video. */
const MAX_HEIGHT_FRACTION = 0.3;
const BACKDROP_BLUR_RADIUS = 20;

interface InlinePlayerProps {
  clip: Clip;
  /** The full-screen player opens on this segment, or else at the playhead. */
  segmentId: string | null;
}

export function InlinePlayer({ clip, segmentId }: InlinePlayerProps): ReactElement {
  const { media, controller } = clip;
  const navigation = useRootNavigation();
  const window = useWindowDimensions();
  const posterUri = useThumbnailUri(media.id);
  // The player is wider than it is high, and such a crop of an upright video can cut off the skater.
  const [isFollowingSkater, setIsFollowingSkater] = useState(media.width > media.height);
  const bounds = { width: window.width - 2 * spacing.lg, height: window.height * MAX_HEIGHT_FRACTION };

  function openFullScreen(): void {
    const start = segmentId === null ? { positionMs: controller.getPositionMs() } : { segmentId };
    navigation.navigate('ClipPlayer', { mediaId: media.id, ...start });
  }

  return (
    <View style={[styles.frame, { height: fitSize(getAspectRatio(media), bounds).height }]}>
      {posterUri !== null && (
        <Image
          aria-hidden
          source={{ uri: posterUri }}
          blurRadius={BACKDROP_BLUR_RADIUS}
          cachePolicy="memory"
          style={styles.backdrop}
        />
      )}
      <ClipView clip={clip} isFollowingSkater={isFollowingSkater} style={StyleSheet.absoluteFill}>
        <View pointerEvents="none" style={styles.position}>
          <PositionLabel clip={clip} />
        </View>
        <View pointerEvents="box-none" style={styles.buttons}>
          <OverlayButton icon="expand" accessibilityLabel="Open full screen" onPress={openFullScreen} />
          {media.trackingPathRevision !== null && (
            <OverlayButton
              icon="locate"
              accessibilityLabel="Follow skater"
              isSelected={isFollowingSkater}
              onPress={() => setIsFollowingSkater(!isFollowingSkater)}
            />
          )}
        </View>
      </ClipView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.button, backgroundColor: colors.surface },
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.35 },
  position: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  buttons: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    justifyContent: 'space-between',
  },
});
