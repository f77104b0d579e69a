import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipView } from '@/components/playback/ClipView';
import { OverlayText } from '@/components/playback/OverlayText';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';
import type { StudioFormat } from '@/domain/records/studio';
import type { DateRange } from '@/domain/studio/dateRange';
import type { StudioClip } from '@/domain/studio/studioClip';
import { useClipPlayer } from '@/hooks/playback/useClipPlayer';

import { BlurredBackdrop } from './BlurredBackdrop';
import { TitlePoster } from './TitlePoster';
import { VideoFrame } from './VideoFrame';

const HEIGHT_FRACTION = 0.42;

interface DraftPreviewProps {
  clips: readonly StudioClip[];
  title: string;
  dateRange: DateRange;
  format: StudioFormat;
  isMuted: boolean;
  /** Null shows the title. */
  playingIndex: number | null;
  onPlayingIndexChange: (index: number | null) => void;
}

function PlayingClip({
  clip,
  isMuted,
  onEnd,
}: {
  clip: StudioClip;
  isMuted: boolean;
  onEnd: () => void;
}): ReactElement {
  const range = { startMs: clip.startMs, endMs: clip.endMs };
  const playback = useClipPlayer(clip.media, { range, isMuted, shouldAutoPlay: true, onEnd });
  return (
    <ClipView clip={playback} isFollowingSkater style={StyleSheet.absoluteFill}>
      <View style={styles.caption}>
        <OverlayText numberOfLines={2}>{clip.name}</OverlayText>
        <OverlayText variant="secondary" color={colors.textSecondary}>
          {formatDate(clip.date)}
        </OverlayText>
      </View>
    </ClipView>
  );
}

/** Plays the clips in order, in the shape of the export. */
export function DraftPreview(props: DraftPreviewProps): ReactElement {
  const { clips, title, dateRange, format, isMuted, playingIndex, onPlayingIndexChange } = props;
  const playingClip = playingIndex === null ? undefined : clips[playingIndex];

  if (playingIndex === null || !playingClip) {
    return (
      <VideoFrame format={format} heightFraction={HEIGHT_FRACTION}>
        <TitlePoster title={title} format={format} dateRange={dateRange} firstClip={clips[0]} />
        <IconButton
          icon="play"
          variant="overlay"
          accessibilityLabel="Play preview"
          onPress={() => onPlayingIndexChange(0)}
          style={styles.corner}
        />
      </VideoFrame>
    );
  }

  const playNextClip = (): void => onPlayingIndexChange(playingIndex + 1 < clips.length ? playingIndex + 1 : null);
  return (
    <VideoFrame format={format} heightFraction={HEIGHT_FRACTION}>
      <BlurredBackdrop mediaId={playingClip.media.id} />
      <PlayingClip key={playingClip.id} clip={playingClip} isMuted={isMuted} onEnd={playNextClip} />
      <View accessible accessibilityLabel={`Playing clip ${playingIndex + 1} of ${clips.length}`} style={styles.steps}>
        {clips.map((clip, index) => (
          <View key={clip.id} style={[styles.step, index <= playingIndex && styles.reachedStep]} />
        ))}
      </View>
      <IconButton
        icon="stop"
        variant="overlay"
        accessibilityLabel="Stop preview"
        onPress={() => onPlayingIndexChange(null)}
        style={styles.corner}
      />
    </VideoFrame>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.lg, right: spacing.sm },
  steps: { position: 'absolute', top: spacing.sm, left: spacing.md, right: spacing.md, flexDirection: 'row', gap: 3 },
  step: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  reachedStep: { backgroundColor: colors.accent },
  caption: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '88%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.row,
    backgroundColor: colors.overlayPanel,
  },
});
