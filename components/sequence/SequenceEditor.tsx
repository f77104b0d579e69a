import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExportButtons } from '@/components/playback/ExportButtons';
import { Stepper } from '@/components/playback/Stepper';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, radii, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import type { Media, Segment } from '@/domain/records/log';
import { getCropAt } from '@/domain/tracking/cropPath';
import { clamp, FULL_FRAME } from '@/domain/tracking/geometry';
import { useMediaCaption } from '@/hooks/activity/useMediaCaption';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useClipPlayer } from '@/hooks/playback/useClipPlayer';
import { useCropPath } from '@/hooks/playback/useCropPath';
import { useExtractedFrames } from '@/hooks/playback/useExtractedFrames';
import { useViewExport } from '@/hooks/sharing/useViewExport';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { FrameImage } from '@/lib/playback/frameExtractor';
import { getFrameTimeMs, getSeekTimeMs, snapToFrame } from '@/lib/playback/frames';
import { formatRange } from '@/lib/playback/segmentText';
import {
  countRangeFrames,
  getInitialSequenceRange,
  MAX_SEQUENCE_FRAME_COUNT,
  MIN_SEQUENCE_FRAME_COUNT,
  selectSequenceFrames,
} from '@/lib/playback/sequenceFrames';
import { computeSheetLayout } from '@/lib/playback/sequenceLayout';
import { fitSize, getAspectRatio } from '@/lib/playback/viewport';

import { SequenceExportSheet } from './SequenceExportSheet';
import { SequenceRangePicker } from './SequenceRangePicker';
import { SequenceSheet, type SequenceContent } from './SequenceSheet';

const DEFAULT_FRAME_COUNT = 6;
const CROPPED_CELL_ASPECT_RATIO = 3 / 4;
const PREVIEW_HEIGHT_FRACTION = 0.38;

/** A crop uses a fraction of the frame, so it needs more pixels. Twelve frames of 1920 px hold about 100 MB. */
const CROPPED_FRAME_SIZE_PX = 1920;
const WHOLE_FRAME_SIZE_PX = 1280;

interface SequenceEditorProps {
  media: Media;
  segment: Segment | undefined;
  /** Without a segment, the first range surrounds this time. */
  positionMs: number;
}

export function SequenceEditor({ media, segment, positionMs }: SequenceEditorProps): ReactElement {
  const navigation = useRootNavigation();
  const window = useWindowDimensions();
  const hasPath = media.trackingPathRevision !== null;
  const [range, setRange] = useState(() => getInitialSequenceRange(segment, positionMs, media.durationMs ?? 0));
  const [frameCount, setFrameCount] = useState(DEFAULT_FRAME_COUNT);
  const [isCropped, setIsCropped] = useState(hasPath);
  const [displayedImages, setDisplayedImages] = useState<FrameImage[] | null>(null);

  const clip = useClipPlayer(media, { range, isLooping: true, isMuted: true });
  const { source, timing } = clip;
  const cropPath = useCropPath(media, CROPPED_CELL_ASPECT_RATIO, isCropped);
  const element = useElementResolver()(segment?.elementId);
  const { skaterName, dateText } = useMediaCaption(media);
  const { viewRef, ...fileExport } = useViewExport();

  const frameIndexes = selectSequenceFrames(range, frameCount, timing) ?? [];
  const hasEnoughFrames = frameIndexes.length > 0;
  // The Android extractor takes the nearest frame and the iOS one the containing frame. This time satisfies both.
  const timesMs = frameIndexes.map((frameIndex) => getSeekTimeMs(frameIndex, timing, 'containingFrame'));
  const maxSize = hasPath ? CROPPED_FRAME_SIZE_PX : WHOLE_FRAME_SIZE_PX;
  const frames = useExtractedFrames(
    source.state === 'ready' && hasEnoughFrames ? { uri: source.uri, timesMs, maxSize } : null,
  );
  const images = frames.state === 'ready' ? frames.images : undefined;

  const content: SequenceContent = {
    cells: frameIndexes.map((frameIndex, index) => ({
      image: images?.[index],
      crop: cropPath ? getCropAt(cropPath, getFrameTimeMs(frameIndex, timing)) : FULL_FRAME,
      elapsedMs: getFrameTimeMs(frameIndex, timing) - snapToFrame(range.startMs, timing),
    })),
    cellAspectRatio: cropPath ? CROPPED_CELL_ASPECT_RATIO : getAspectRatio(media),
    title: element?.name ?? skaterName,
    subtitle: element ? `${skaterName} · ${dateText}` : dateText,
  };
  const previewBounds = { width: window.width - 2 * spacing.lg, height: window.height * PREVIEW_HEIGHT_FRACTION };

  const header = <ScreenHeader title="Sequence picture" subtitle={formatRange(range)} onBack={navigation.goBack} />;
  const retryButton = <Button label="Try again" variant="secondary" onPress={source.reload} />;

  if (source.state === 'unavailable') {
    return (
      <Screen header={header}>
        <EmptyState icon="cloud-offline" title="The clip isn’t on this phone" message={source.message}>
          {retryButton}
        </EmptyState>
      </Screen>
    );
  }

  function renderPreview(): ReactNode {
    if (!hasEnoughFrames) {
      const countText = formatCount(countRangeFrames(range, timing), 'frame');
      return (
        <EmptyState icon="film" title={`This range has only ${countText}`} message="Widen it or choose fewer frames." />
      );
    }
    if (frames.state === 'failed') {
      return (
        <EmptyState icon="alert-circle" title="No picture yet" message="Couldn’t read the frames of this video.">
          {retryButton}
        </EmptyState>
      );
    }
    const sheetAspectRatio = 1 / computeSheetLayout(frameCount, content.cellAspectRatio, 1).height;
    return (
      <View accessible role="img" accessibilityLabel={images ? `Preview of ${frameCount} frames` : 'Loading frames'}>
        <SequenceSheet {...content} width={fitSize(sheetAspectRatio, previewBounds).width} />
        {!images && <ActivityIndicator size="large" color={colors.accent} style={StyleSheet.absoluteFill} />}
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      {images && <SequenceExportSheet {...content} ref={viewRef} onDisplayed={() => setDisplayedImages(images)} />}
      <Screen
        header={header}
        footer={<ExportButtons fileExport={fileExport} isDisabled={displayedImages !== images} />}
      >
        <View style={[styles.preview, { minHeight: previewBounds.height }]}>{renderPreview()}</View>
        <View style={styles.options}>
          <Stepper
            valueText={formatCount(frameCount, 'frame')}
            decrementLabel="Fewer frames"
            incrementLabel="More frames"
            onStep={(direction) =>
              setFrameCount((count) => clamp(count + direction, MIN_SEQUENCE_FRAME_COUNT, MAX_SEQUENCE_FRAME_COUNT))
            }
          />
          {hasPath && (
            <Chip
              label="Crop"
              accessibilityLabel="Crop to the skater"
              icon="locate"
              isSelected={isCropped}
              onPress={() => setIsCropped(!isCropped)}
            />
          )}
        </View>
        {frames.state !== 'failed' && (
          <SequenceRangePicker clip={clip} range={range} isFollowingSkater={isCropped} onChange={setRange} />
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  preview: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.thumbnail },
  options: { flexDirection: 'row', gap: spacing.sm },
});
