import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { colors, radii, spacing } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import type { TimeRange } from '@/domain/segments';
import { useClipPlayer, type Clip } from '@/hooks/playback/useClipPlayer';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { computeSharedRange, type ComparedClip } from '@/lib/playback/comparison';
import { followLeader } from '@/lib/playback/followLeader';
import { getClipTiming, getJitterToleranceMs } from '@/lib/playback/frames';
import { computePairLayout, getAspectRatio, PAIR_GAP } from '@/lib/playback/viewport';

import { ClipView } from './ClipView';
import { OverlayButton } from './OverlayButton';
import { OverlayText } from './OverlayText';
import { Scrubber } from './Scrubber';
import { TransportControls } from './TransportControls';

export interface ComparisonSide {
  media: Media;
  /** The part to show, in the video's own time. */
  range: TimeRange;
  label: string;
}

interface ComparisonPlayerProps {
  first: ComparisonSide;
  second: ComparisonSide;
  /** The second video's time minus the first video's time at the same instant. It may change at any time. */
  offsetMs: number;
  /** The side whose sound plays. */
  audioSide?: 'first' | 'second' | 'none';
  /** The time of the first video to open on. It defaults to the start. */
  initialPositionMs?: number;
  /** Plays at once, and again whenever the first video's range starts somewhere else. */
  shouldAutoPlay?: boolean;
  /** `beside` puts the controls in a column at the right, for a landscape screen. */
  controlsPlacement?: 'below' | 'beside';
  /** Gives the height, of which the controls take about 115 and the videos the rest. */
  style: StyleProp<ViewStyle>;
  /** More controls, under the transport. */
  children?: ReactNode;
}

/** Two videos on one clock, with shared play, speed, scrubbing and frame steps. Both loop over their ranges. */
export function ComparisonPlayer(props: ComparisonPlayerProps): ReactElement {
  const { first, second } = props;
  return <PlayerPair key={`${first.media.id} ${second.media.id}`} {...props} />;
}

function toComparedClip({ media, range }: ComparisonSide): ComparedClip {
  return { timing: getClipTiming(media), range };
}

function hasTrackingPath({ media }: ComparisonSide): boolean {
  return media.trackingPathRevision !== null;
}

function PlayerPair({
  first,
  second,
  offsetMs,
  audioSide = 'first',
  initialPositionMs,
  shouldAutoPlay = false,
  controlsPlacement = 'below',
  style,
  children,
}: ComparisonPlayerProps): ReactElement {
  // The video with the higher frame rate is the clock, so that a step skips no frame of either.
  const isFirstLeading = getClipTiming(first.media).frameRate >= getClipTiming(second.media).frameRate;
  const [leaderSide, followerSide] = isFirstLeading ? [first, second] : [second, first];
  const followerOffsetMs = isFirstLeading ? offsetMs : -offsetMs;
  const audibleSide = { first, second, none: null }[audioSide];
  const range = computeSharedRange(toComparedClip(leaderSide), toComparedClip(followerSide), followerOffsetMs);

  const leader = useClipPlayer(leaderSide.media, {
    range,
    initialPositionMs:
      initialPositionMs === undefined ? undefined : initialPositionMs + (isFirstLeading ? 0 : offsetMs),
    shouldAutoPlay: shouldAutoPlay && range !== null,
    isLooping: true,
    isMuted: audibleSide !== leaderSide,
  });
  const follower = useClipPlayer(followerSide.media, {
    isMuted: audibleSide !== followerSide,
    onSystemPause: leader.controller.pause,
  });
  const [firstClip, secondClip] = isFirstLeading ? [leader, follower] : [follower, leader];

  const previousOffsetMs = useRef(offsetMs);
  useEffect(() => {
    // A new offset moves the second video and leaves the first, whichever of them is the clock.
    const changeMs = offsetMs - previousOffsetMs.current;
    previousOffsetMs.current = offsetMs;
    if (!isFirstLeading && changeMs !== 0) {
      const { seekTo, getPositionMs, getTiming } = leader.controller;
      seekTo(getPositionMs() + changeMs + getJitterToleranceMs(getTiming()));
    }
    return followLeader(leader.controller, follower.controller, followerOffsetMs);
  }, [leader.controller, follower.controller, followerOffsetMs, isFirstLeading, offsetMs]);

  const previousStartMs = useRef(first.range.startMs);
  useEffect(() => {
    if (previousStartMs.current === first.range.startMs) return;
    previousStartMs.current = first.range.startMs;
    leader.controller.pauseAt(range?.startMs ?? 0);
    if (shouldAutoPlay && range) leader.controller.play();
  });

  const canFollow = [first, second].some(hasTrackingPath);
  const [isFollowingSkater, setIsFollowingSkater] = useState([first, second].every(hasTrackingPath));
  const [stageSize, onStageLayout] = useLayoutSize();
  const layout = computePairLayout(
    [first, second].map((side) => (isFollowingSkater && hasTrackingPath(side) ? null : getAspectRatio(side.media))),
    stageSize,
  );

  const renderSide = (clip: Clip, label: string, sideIndex: number): ReactElement => (
    <ClipView clip={clip} isFollowingSkater={isFollowingSkater} style={[styles.side, layout.sizes[sideIndex]]}>
      <View pointerEvents="none" style={styles.label}>
        <OverlayText>{label}</OverlayText>
      </View>
    </ClipView>
  );

  return (
    <View style={[controlsPlacement === 'beside' && styles.besideLayout, style]}>
      <View onLayout={onStageLayout} style={[styles.stage, layout.isRow && styles.row]}>
        {renderSide(firstClip, first.label, 0)}
        {renderSide(secondClip, second.label, 1)}
      </View>
      <View style={[styles.controls, controlsPlacement === 'beside' && styles.besideControls]}>
        {range ? (
          <View>
            <Scrubber controller={leader.controller} range={range} />
            <TransportControls
              controller={leader.controller}
              trailing={
                <OverlayButton
                  icon="locate"
                  accessibilityLabel="Follow skater"
                  isSelected={isFollowingSkater}
                  isDisabled={!canFollow}
                  onPress={() => setIsFollowingSkater(!isFollowingSkater)}
                />
              }
            />
          </View>
        ) : (
          <Notice tone="warning" message="With this timing the two videos don’t overlap." />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  besideLayout: { flexDirection: 'row', gap: spacing.md },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: PAIR_GAP, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  side: { borderRadius: radii.row, backgroundColor: colors.surface },
  label: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: '90%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayPanel,
  },
  controls: { gap: spacing.sm, paddingTop: spacing.xs },
  besideControls: { width: 292, justifyContent: 'center' },
});
