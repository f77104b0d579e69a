import { useCallback, type ReactElement } from 'react';

import type { TimelineRange } from '@/components/timeline/RangeLanes';
import { SegmentTimeline } from '@/components/timeline/SegmentTimeline';
import { CATEGORY_STYLES, UNLABELLED_COLOR } from '@/constants/categoryStyles';
import { getShortLabel, type SkatingElement } from '@/domain/elements/element';
import type { Segment } from '@/domain/records/log';
import type { TimeRange } from '@/domain/segments';
import { useSegmentActions } from '@/hooks/activity/useSegmentActions';
import type { SegmentSelection } from '@/hooks/activity/useSegmentSelection';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useLog } from '@/hooks/session/useLog';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';
import { buildRangeChanges } from '@/lib/playback/segmentEdits';

const UNLABELLED_CAPTIONS = { jump: 'Jump?', spin: 'Spin?', other: '?' };

function toTimelineRange(
  { id, startMs, endMs, detectedKind }: Segment,
  element: SkatingElement | undefined,
): TimelineRange {
  const color = element ? CATEGORY_STYLES[element.category].color : UNLABELLED_COLOR;
  return {
    id,
    startMs,
    endMs,
    color,
    label: element ? getShortLabel(element) : UNLABELLED_CAPTIONS[detectedKind ?? 'other'],
  };
}

/** The timeline of a video's segments, with handles on the selected one. */
export function LabelledTimeline({ clip, selection }: { clip: Clip; selection: SegmentSelection }): ReactElement {
  const { selectedId, reviewSegment } = selection;
  const segments = useLog((log) => selectSegmentsOfMedia(log, clip.media.id));
  const resolveElement = useElementResolver();
  const { updateSegment } = useSegmentActions();
  const saveRange = useCallback(
    (range: TimeRange) => updateSegment(selectedId ?? '', (segment) => buildRangeChanges(segment, range)),
    [selectedId, updateSegment],
  );

  return (
    <SegmentTimeline
      clip={clip}
      ranges={segments.map((segment) => toTimelineRange(segment, resolveElement(segment.elementId)))}
      selectedRangeId={selectedId}
      onSelectRange={reviewSegment}
      editedRange={segments.find(({ id }) => id === selectedId)}
      onEditRange={saveRange}
    />
  );
}
