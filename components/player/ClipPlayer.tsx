import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { CommentButton } from '@/components/activity/CommentButton';
import { ClipView } from '@/components/playback/ClipView';
import { OverlayButton } from '@/components/playback/OverlayButton';
import { PositionLabel } from '@/components/playback/PositionLabel';
import { Scrubber } from '@/components/playback/Scrubber';
import { TransportControls } from '@/components/playback/TransportControls';
import { colors, radii, spacing } from '@/constants/theme';
import type { Media, Segment } from '@/domain/records/log';
import { useMediaCaption } from '@/hooks/activity/useMediaCaption';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useClipPlayer } from '@/hooks/playback/useClipPlayer';
import { useControlVisibility } from '@/hooks/playback/useControlVisibility';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { useSafeAreaPadding } from '@/hooks/playback/useSafeAreaPadding';
import { useLog } from '@/hooks/session/useLog';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';
import { OUTCOME_LABELS } from '@/lib/playback/outcomes';
import { getMarkedRange } from '@/lib/playback/segmentEdits';
import { getSegmentTitle } from '@/lib/playback/segmentText';

import { AirTimePanel } from './AirTimePanel';
import { AttemptSheet } from './AttemptSheet';
import { ExportMenuButton } from './ExportMenuButton';
import { PLAYER_HEADER_HEIGHT, PlayerHeader } from './PlayerHeader';
import { PlayerTools } from './PlayerTools';

const LANDSCAPE_COLUMN_WIDTH = 292;

interface ClipPlayerProps {
  media: Media;
  /** Limits playback to this segment. Without it, the tools act on the segment under the playhead. */
  openedSegment: Segment | undefined;
  initialPositionMs?: number;
}

export function ClipPlayer({ media, openedSegment, initialPositionMs }: ClipPlayerProps): ReactElement {
  const window = useWindowDimensions();
  const isLandscape = window.width > window.height;
  const safeAreaPadding = useSafeAreaPadding();
  const [isLooping, setIsLooping] = useState(true);
  const [isFollowingSkater, setIsFollowingSkater] = useState(media.trackingPathRevision !== null);
  const [isMeasuring, setIsMeasuring] = useState(false);
  const [editedSegment, setEditedSegment] = useState<Segment>();
  const [bottomSize, onBottomLayout] = useLayoutSize();

  const clip = useClipPlayer(media, { range: openedSegment, initialPositionMs, isLooping, shouldAutoPlay: true });
  const { controller } = clip;
  const { areControlsVisible, toggleControls, postponeHiding } = useControlVisibility(controller);
  const segments = useLog((log) => selectSegmentsOfMedia(log, media.id));
  const segment = useStore(
    controller.store,
    ({ positionMs }) =>
      openedSegment ?? segments.find(({ startMs, endMs }) => startMs <= Math.round(positionMs) && positionMs <= endMs),
  );
  const element = useElementResolver()(segment?.elementId);
  const { skaterName, dateText } = useMediaCaption(media);
  useAndroidBack(isMeasuring, () => setIsMeasuring(false));

  function startMeasuring(): void {
    controller.pause();
    if (typeof segment?.takeoffMs === 'number') controller.seekTo(segment.takeoffMs);
    setIsMeasuring(true);
  }

  function editSegment(): void {
    controller.pause();
    setEditedSegment(segment);
  }

  const tools = (
    <PlayerTools
      clip={clip}
      segment={segment}
      isFollowingSkater={isFollowingSkater}
      onToggleFollow={() => setIsFollowingSkater(!isFollowingSkater)}
      onMeasure={startMeasuring}
    />
  );
  const airTimePanel = isMeasuring && (
    <AirTimePanel clip={clip} segment={segment} onClose={() => setIsMeasuring(false)} />
  );
  const scrubber = (
    <Scrubber
      controller={controller}
      range={openedSegment ?? { startMs: 0, endMs: clip.timing.durationMs }}
      highlight={segment && getMarkedRange(segment)}
    />
  );
  const transport = (
    <TransportControls
      controller={controller}
      trailing={
        <OverlayButton
          icon="repeat"
          accessibilityLabel="Loop"
          isSelected={isLooping}
          onPress={() => setIsLooping(!isLooping)}
        />
      }
    />
  );
  // Upright and while measuring, the video sits clear of the controls, which would otherwise cover the skater's feet.
  const videoMargins = isLandscape
    ? isMeasuring && {
        marginRight: safeAreaPadding.paddingRight + LANDSCAPE_COLUMN_WIDTH + spacing.sm,
        marginBottom: safeAreaPadding.paddingBottom + PLAYER_HEADER_HEIGHT - spacing.sm,
      }
    : {
        marginTop: safeAreaPadding.paddingTop + PLAYER_HEADER_HEIGHT,
        marginBottom: safeAreaPadding.paddingBottom + bottomSize.height + spacing.sm,
      };

  return (
    <View style={styles.screen}>
      {isLandscape && <StatusBar hidden />}
      <ClipView
        clip={clip}
        isFollowingSkater={isFollowingSkater}
        zoom={{ onTap: toggleControls }}
        style={[styles.fill, videoMargins]}
      />
      {areControlsVisible && (
        <View pointerEvents="box-none" onTouchStart={postponeHiding} style={[styles.controls, safeAreaPadding]}>
          <PlayerHeader
            title={segment ? getSegmentTitle(segment, element) : skaterName}
            subtitle={segment?.outcome ? `${OUTCOME_LABELS[segment.outcome]} · ${dateText}` : dateText}
            onEdit={segment && editSegment}
          >
            {isLandscape && !isMeasuring && <View style={styles.landscapeColumn}>{tools}</View>}
            {/* Playback hides the controls, which would unmount the open menu. */}
            <ExportMenuButton media={media} onOpen={controller.pause} />
          </PlayerHeader>
          {isLandscape ? (
            <View pointerEvents="box-none" style={styles.landscapeBottom}>
              <View pointerEvents="box-none" style={[styles.fill, styles.stack]}>
                <View pointerEvents="none" style={styles.landscapePosition}>
                  <PositionLabel clip={clip} hasFrameCount />
                </View>
                <View style={styles.scrubberPill}>{scrubber}</View>
              </View>
              <View style={[styles.landscapeColumn, styles.stack]}>
                {airTimePanel}
                {transport}
              </View>
            </View>
          ) : (
            <View onLayout={onBottomLayout} style={styles.stack}>
              <View>
                <View style={styles.portraitPosition}>
                  <PositionLabel clip={clip} hasFrameCount />
                </View>
                {scrubber}
                {transport}
              </View>
              {airTimePanel || tools}
              {openedSegment && !isMeasuring && (
                <CommentButton
                  comment={openedSegment.comment}
                  numberOfLines={1}
                  onPress={editSegment}
                  style={styles.comment}
                />
              )}
            </View>
          )}
        </View>
      )}
      {editedSegment && (
        <AttemptSheet media={media} segment={editedSegment} onClose={() => setEditedSegment(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  controls: { ...StyleSheet.absoluteFill, justifyContent: 'space-between' },
  stack: { gap: spacing.sm },
  comment: {
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  portraitPosition: { alignItems: 'center', marginBottom: -spacing.sm },
  landscapeBottom: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  landscapeColumn: { width: LANDSCAPE_COLUMN_WIDTH },
  landscapePosition: { alignItems: 'flex-start' },
  scrubberPill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayPill,
  },
});
