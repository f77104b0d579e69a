import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice, OfflineNote } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { findAutoSegmentLimitError, type SkaterTap } from '@/domain/api/segmentation';
import type { Media } from '@/domain/records/log';
import { useAutoSegment } from '@/hooks/segmentation/useAutoSegment';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useUploadStatus } from '@/hooks/session/useUploadStatus';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';
import type { ClipController } from '@/lib/playback/clipController';
import type { AutoSegmentRun } from '@/lib/segmentation/autoSegmentRuns';
import { describeResult, describeUploadWait } from '@/lib/segmentation/autoSegmentText';

import { AutoSegmentProgress } from './AutoSegmentProgress';
import { DismissSuggestionsButton } from './DismissSuggestionsButton';
import { SkaterPicker } from './SkaterPicker';

interface AutoSegmentPanelProps {
  mediaId: string;
  /** The screen's player. The skater picker pauses it and opens at its position. */
  controller?: ClipController;
  onRunStart?: () => void;
  /** Starts the review of the new segments. */
  onSegmentsFound?: (firstSegmentId: string) => void;
}

/** Returns the note that says why auto-segment is unavailable for `media`, or null when it can run. */
function useUnavailableNote(mediaId: string, media: Media | undefined): ReactElement | null {
  const isOnline = useIsOnline();
  const uploadStatus = useUploadStatus(mediaId);
  const limitError = media && findAutoSegmentLimitError(media);
  if (limitError) return <Notice tone="neutral" message={limitError.userMessage} />;
  if (!isOnline) return <OfflineNote message="Auto-segment needs a connection." />;
  if (uploadStatus.state === 'uploaded') return null;
  return <Notice tone="neutral" icon="cloud-upload" {...describeUploadWait(uploadStatus)} />;
}

function RunOutcome({ mediaId, run }: { mediaId: string; run: AutoSegmentRun }): ReactNode {
  const segments = useLog((log) => selectSegmentsOfMedia(log, mediaId));
  if (run.state === 'failed') return <Notice tone="error" message={run.message} />;
  if (run.state !== 'finished') return null;
  const newSegments = segments.filter(({ id }) => run.segmentIds.includes(id));
  const areAllDismissed = run.segmentIds.length > 0 && newSegments.length === 0;
  if (areAllDismissed) return null;
  return (
    <Notice tone={newSegments.length > 0 ? 'success' : 'neutral'} {...describeResult(newSegments, run.detectedCount)} />
  );
}

/** Starts auto-segment for one video, and shows its progress and its outcome. */
export function AutoSegmentPanel({
  mediaId,
  controller,
  onRunStart,
  onSegmentsFound,
}: AutoSegmentPanelProps): ReactNode {
  const media = useLog((log) => log.media.get(mediaId));
  const hasAutoSegments = useLog((log) => selectSegmentsOfMedia(log, mediaId).some(({ source }) => source === 'auto'));
  const unavailableNote = useUnavailableNote(mediaId, media);
  const { run, startRun } = useAutoSegment(mediaId, onSegmentsFound);
  const [pickerPositionMs, setPickerPositionMs] = useState<number | null>(null);
  if (!media) return null;

  const isAvailable = unavailableNote === null;
  const hasRun = run !== undefined || hasAutoSegments;
  const hasFoundSkater = run?.state === 'finished' ? run.detectedCount > 0 : run === undefined;

  function requestRun(tap: SkaterTap | null): void {
    setPickerPositionMs(null);
    onRunStart?.();
    startRun(tap);
  }

  function openPicker(): void {
    controller?.pause();
    setPickerPositionMs(controller?.getPositionMs() ?? 0);
  }

  return (
    <View style={styles.panel}>
      {run?.state === 'running' ? (
        <AutoSegmentProgress startedAtMs={run.startedAtMs} videoDurationMs={media.durationMs ?? 0} />
      ) : (
        <>
          {run && <RunOutcome mediaId={mediaId} run={run} />}
          <View style={styles.actions}>
            <Button
              label="Auto-segment"
              icon="sparkles"
              variant="accent"
              shape="pill"
              isDisabled={!isAvailable}
              onPress={() => requestRun(null)}
              style={styles.action}
            />
            {hasRun && (
              <Button
                label={hasFoundSkater ? 'Wrong skater?' : 'Pick the skater'}
                icon="locate"
                variant="secondary"
                shape="pill"
                isDisabled={!isAvailable}
                onPress={openPicker}
                style={styles.action}
              />
            )}
          </View>
          {unavailableNote}
          <DismissSuggestionsButton mediaId={mediaId} />
        </>
      )}
      <Sheet
        isVisible={pickerPositionMs !== null}
        title="Who should we follow?"
        onClose={() => setPickerPositionMs(null)}
      >
        {pickerPositionMs !== null && (
          <SkaterPicker media={media} initialPositionMs={pickerPositionMs} onConfirm={requestRun} />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
