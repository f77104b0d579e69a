import { useMemo, useState } from 'react';
import { AppState } from 'react-native';

import type { SkatingElement } from '@/domain/elements/element';
import type { Segment } from '@/domain/records/log';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';
import { createRangeAround } from '@/lib/playback/rangeEditing';
import { buildManualSegment } from '@/lib/playback/segmentEdits';

import { useSegmentActions } from './useSegmentActions';

/** The object changes only with `selectedId`, so an edit of a segment does not render its consumers again. */
export interface SegmentSelection {
  selectedId: string | null;
  /** Selects a segment and plays it once. */
  reviewSegment: (segmentId: string) => void;
  /** Reviews the next unlabelled segment, or clears the selection if there is none. */
  reviewNextSegment: () => void;
  clearSelection: () => void;
  /** For a segment that arrives without a tap. It keeps an existing selection, whose form may be open. */
  suggestSegment: (segmentId: string) => void;
  addSegmentAtPlayhead: () => void;
  labelWholeClip: (element: SkatingElement) => void;
  deleteSelectedSegment: () => void;
}

export function listOtherUnlabelledSegments(segments: readonly Segment[], segmentId: string | null): Segment[] {
  return segments.filter(({ id, elementId }) => elementId === null && id !== segmentId);
}

/** `onShowPlayer` scrolls the player into view. It must keep its identity. */
export function useSegmentSelection(clip: Clip, onShowPlayer: () => void): SegmentSelection {
  const { controller } = clip;
  const mediaId = clip.media.id;
  const { durationMs } = clip.timing;
  const navigation = useRootNavigation();
  const { log } = useSession();
  const { addSegment, deleteSegment } = useSegmentActions();
  const [requestedId, setRequestedId] = useState('');
  const selectedId = useLog(({ segments }) => (segments.has(requestedId) ? requestedId : null));

  return useMemo(() => {
    const listSegments = (): readonly Segment[] => selectSegmentsOfMedia(log.getState(), mediaId);

    function reviewSegment(segmentId = ''): void {
      setRequestedId(segmentId);
      const segment = log.getState().segments.get(segmentId);
      if (!segment) return;
      controller.playOnce(segment);
      onShowPlayer();
    }

    function reviewNextSegment(): void {
      const selectedStartMs = log.getState().segments.get(selectedId ?? '')?.startMs ?? 0;
      const candidates = listOtherUnlabelledSegments(listSegments(), selectedId);
      reviewSegment((candidates.find(({ startMs }) => startMs >= selectedStartMs) ?? candidates[0])?.id);
    }

    return {
      selectedId,
      reviewSegment,
      reviewNextSegment,
      clearSelection: () => setRequestedId(''),
      suggestSegment(segmentId) {
        if (selectedId !== null) return;
        // On iOS, playback under the Record screen would take the audio session from the camera.
        const isScreenVisible = navigation.isFocused() && AppState.currentState !== 'background';
        if (isScreenVisible) return reviewSegment(segmentId);
        setRequestedId(segmentId);
        controller.seekTo(log.getState().segments.get(segmentId)?.startMs ?? 0);
      },
      addSegmentAtPlayhead() {
        controller.pause();
        onShowPlayer();
        const range = createRangeAround(controller.getPositionMs(), durationMs);
        // A double tap adds one segment.
        const duplicate = listSegments().find(
          ({ startMs, endMs, elementId }) => startMs === range.startMs && endMs === range.endMs && elementId === null,
        );
        if (duplicate) setRequestedId(duplicate.id);
        else addSegment(buildManualSegment(mediaId, range), setRequestedId);
      },
      labelWholeClip({ id: elementId }) {
        onShowPlayer();
        addSegment({ ...buildManualSegment(mediaId, { startMs: 0, endMs: durationMs }), elementId }, setRequestedId);
      },
      deleteSelectedSegment() {
        if (selectedId === null) return;
        reviewNextSegment();
        deleteSegment(selectedId, setRequestedId);
      },
    };
  }, [addSegment, controller, deleteSegment, durationMs, log, mediaId, navigation, onShowPlayer, selectedId]);
}
