import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ClipView } from '@/components/playback/ClipView';
import { PositionLabel } from '@/components/playback/PositionLabel';
import { StepCapsule } from '@/components/playback/StepCapsule';
import { AutoSegmentPanel } from '@/components/segmentation/AutoSegmentPanel';
import type { TimelineRange } from '@/components/timeline/RangeLanes';
import { SegmentTimeline } from '@/components/timeline/SegmentTimeline';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { CATEGORY_STYLES, UNLABELLED_COLOR } from '@/constants/categoryStyles';
import { colors, radii, spacing } from '@/constants/theme';
import { getShortLabel, type SkatingElement } from '@/domain/elements/element';
import { formatCount } from '@/domain/formatting';
import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import type { Media, Segment } from '@/domain/records/log';
import { useSegmentActions } from '@/hooks/activity/useSegmentActions';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useClipPlayer } from '@/hooks/playback/useClipPlayer';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';
import { createRangeAround } from '@/lib/playback/rangeEditing';
import { buildManualSegment, buildRangeChanges } from '@/lib/playback/segmentEdits';
import { formatRange } from '@/lib/playback/segmentText';
import { fitSize, getAspectRatio } from '@/lib/playback/viewport';

import { ElementChips } from './ElementChips';
import { SegmentPanel } from './SegmentPanel';
import { SegmentRow } from './SegmentRow';

/** Leaves room for the timeline and the labels under an upright video. */
const MAX_PLAYER_HEIGHT_FRACTION = 0.32;

interface VideoReviewProps {
  media: Media;
  skaterId: string;
  /** Scrolls the player into view. It must keep its identity. */
  onShowPlayer: () => void;
}

function toTimelineRange({ id, startMs, endMs }: Segment, element: SkatingElement | undefined): TimelineRange {
  const color = element ? CATEGORY_STYLES[element.category].color : UNLABELLED_COLOR;
  return { id, startMs, endMs, color, label: element ? getShortLabel(element) : '?' };
}

/** The player, timeline and segments of one video. Give it `key={media.id}`. */
export function VideoReview({ media, skaterId, onShowPlayer }: VideoReviewProps): ReactElement {
  const navigation = useRootNavigation();
  const window = useWindowDimensions();
  const { log } = useSession();
  const clip = useClipPlayer(media);
  const { controller, timing } = clip;
  const segments = useLog((state) => selectSegmentsOfMedia(state, media.id));
  const resolveElement = useElementResolver();
  const { addSegment, updateSegment, deleteSegment } = useSegmentActions();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const selectedSegment = segments.find((segment) => segment.id === selectedId);
  const unlabelledSegments = segments.filter(({ id, elementId }) => elementId === null && id !== selectedId);
  const isLongEnough = timing.durationMs >= MIN_SEGMENT_DURATION_MS;
  const playerBounds = { width: window.width - 2 * spacing.lg, height: window.height * MAX_PLAYER_HEIGHT_FRACTION };

  const reviewSegment = useCallback(
    (segment: Segment | undefined): void => {
      setSelectedId(segment?.id ?? null);
      if (!segment) return;
      controller.playOnce(segment);
      onShowPlayer();
    },
    [controller, onShowPlayer],
  );
  const reviewSegmentById = (segmentId: string): void => reviewSegment(log.getState().segments.get(segmentId));

  function reviewNextUnlabelled({ startMs }: Segment): void {
    reviewSegment(unlabelledSegments.find((segment) => segment.startMs >= startMs) ?? unlabelledSegments[0]);
  }

  function addSegmentAtPlayhead(): void {
    controller.pause();
    onShowPlayer();
    addSegment(
      buildManualSegment(media.id, createRangeAround(controller.getPositionMs(), timing.durationMs)),
      setSelectedId,
    );
  }

  function labelWholeClip(element: SkatingElement): void {
    const fields = buildManualSegment(media.id, { startMs: 0, endMs: timing.durationMs });
    addSegment({ ...fields, elementId: element.id }, setSelectedId);
  }

  function renderLabelling(): ReactNode {
    if (!isLongEnough) return <Notice tone="neutral" message="This video is too short to hold a segment." />;
    if (selectedSegment) {
      return (
        <SegmentPanel
          key={selectedSegment.id}
          clip={clip}
          segment={selectedSegment}
          skaterId={skaterId}
          unlabelledCount={unlabelledSegments.length}
          onAdvance={() => reviewNextUnlabelled(selectedSegment)}
          onDelete={() => {
            deleteSegment(selectedSegment, setSelectedId);
            reviewNextUnlabelled(selectedSegment);
          }}
        />
      );
    }
    return (
      segments.length === 0 && (
        <Card style={styles.wholeClipCard}>
          <AppText variant="bodyStrong">One attempt in this clip?</AppText>
          <AppText variant="secondary" color={colors.textMuted}>
            Label it and it counts in Progress. For several, pause on each and add a segment.
          </AppText>
          <ElementChips skaterId={skaterId} pickerLabel="Label whole clip" onSelect={labelWholeClip} />
        </Card>
      )
    );
  }

  return (
    <>
      <ClipView clip={clip} style={[styles.player, { height: fitSize(getAspectRatio(media), playerBounds).height }]}>
        <View pointerEvents="none" style={styles.position}>
          <PositionLabel clip={clip} />
        </View>
        <IconButton
          icon="expand"
          variant="overlay"
          accessibilityLabel="Open full screen"
          onPress={() => navigation.navigate('ClipPlayer', { mediaId: media.id, segmentId: selectedSegment?.id })}
          style={styles.expand}
        />
      </ClipView>
      <View style={styles.transport}>
        <StepCapsule controller={controller} />
        <Button
          label="Segment"
          accessibilityLabel="Add segment"
          icon="add"
          shape="pill"
          isDisabled={!isLongEnough}
          onPress={addSegmentAtPlayhead}
        />
      </View>
      <SegmentTimeline
        clip={clip}
        ranges={segments.map((segment) => toTimelineRange(segment, resolveElement(segment.elementId)))}
        selectedRangeId={selectedId}
        onSelectRange={reviewSegmentById}
        editedRange={selectedSegment}
        onEditRange={(range) =>
          selectedSegment && updateSegment(selectedSegment, buildRangeChanges(selectedSegment, range))
        }
      />
      {renderLabelling()}
      <AutoSegmentPanel mediaId={media.id} controller={controller} onSegmentsFound={reviewSegmentById} />
      <SectionHeader title={formatCount(segments.length, 'segment')} />
      {segments.length === 0 ? (
        <AppText variant="secondary" color={colors.textMuted}>
          Each attempt that you mark appears here.
        </AppText>
      ) : (
        <View style={styles.rows}>
          {segments.map((segment) => (
            <SegmentRow
              key={segment.id}
              segment={segment}
              subtitle={formatRange(segment)}
              isSelected={segment.id === selectedId}
              onPress={reviewSegment}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  player: { borderRadius: radii.button, backgroundColor: colors.surface },
  position: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  expand: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  transport: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  wholeClipCard: { gap: spacing.xs, overflow: 'hidden', paddingBottom: spacing.sm },
  rows: { gap: spacing.sm },
});
