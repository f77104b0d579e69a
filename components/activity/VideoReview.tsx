import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepCapsule } from '@/components/playback/StepCapsule';
import { AutoSegmentPanel } from '@/components/segmentation/AutoSegmentPanel';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import type { Media } from '@/domain/records/log';
import { useSegmentSelection } from '@/hooks/activity/useSegmentSelection';
import { useClipPlayer } from '@/hooks/playback/useClipPlayer';

import { InlinePlayer } from './InlinePlayer';
import { LabelledTimeline } from './LabelledTimeline';
import { SegmentList } from './SegmentList';
import { SegmentPanel } from './SegmentPanel';
import { WholeClipCard } from './WholeClipCard';

interface VideoReviewProps {
  media: Media;
  skaterId: string;
  /** Scrolls the player into view. It must keep its identity. */
  onShowPlayer: () => void;
  /** Undefined for the session's last video. */
  onShowNextClip?: () => void;
}

/**
 * The player, timeline and segments of one video. Give it `key={media.id}`.
 * Only its children subscribe to the segments, so that saving a label does not render the player again.
 */
export function VideoReview({ media, skaterId, onShowPlayer, onShowNextClip }: VideoReviewProps): ReactElement {
  const clip = useClipPlayer(media);
  const { controller, timing } = clip;
  const selection = useSegmentSelection(clip, onShowPlayer);
  const { selectedId } = selection;
  const isLongEnough = timing.durationMs >= MIN_SEGMENT_DURATION_MS;

  return (
    <>
      <InlinePlayer clip={clip} segmentId={selectedId} />
      <View style={styles.transport}>
        <StepCapsule controller={controller} />
        <Button
          label="Segment"
          accessibilityLabel="Add segment"
          icon="add"
          shape="pill"
          isDisabled={!isLongEnough}
          onPress={selection.addSegmentAtPlayhead}
        />
      </View>
      <LabelledTimeline clip={clip} selection={selection} />
      {isLongEnough ? (
        <>
          <SegmentPanel
            key={selectedId}
            clip={clip}
            skaterId={skaterId}
            selection={selection}
            onShowNextClip={onShowNextClip}
          />
          <WholeClipCard mediaId={media.id} skaterId={skaterId} onSelect={selection.labelWholeClip} />
          <AutoSegmentPanel
            mediaId={media.id}
            controller={controller}
            onRunStart={selection.clearSelection}
            onSegmentsFound={selection.suggestSegment}
          />
          <SegmentList mediaId={media.id} selection={selection} />
        </>
      ) : (
        <Notice tone="neutral" message="This video is too short to hold a segment." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
