import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { colors, spacing } from '@/constants/theme';
import type { StudioFormat } from '@/domain/records/studio';
import { type DateRange, formatDateRange } from '@/domain/studio/dateRange';
import type { ClipRange } from '@/domain/studio/studioClip';
import { getOutputAspectRatio, isSkaterTracked } from '@/domain/studio/videoLayout';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { useTrackingPath } from '@/hooks/session/useTrackingPath';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import { fitSize, getAspectRatio } from '@/lib/playback/viewport';

import { BlurredBackdrop } from './BlurredBackdrop';
import { SkaterThumbnail } from './SkaterThumbnail';

const LONG_TITLE_LENGTH = 32;
const MIN_FONT_SIZE = 9;
const SCRIM_COLORS = [colors.transparent, colors.overlayPanel, colors.background] as const;

interface TitlePosterProps {
  title: string;
  format: StudioFormat;
  dateRange: DateRange;
  /** Undefined when the clip has been deleted. */
  firstClip: ClipRange | undefined;
}

/** Fills its parent with a likeness of the video's opening frame. It is a picture, so the frame sizes its text. */
export function TitlePoster({ title, format, dateRange, firstClip }: TitlePosterProps): ReactElement {
  const skater = useSelectedSkater();
  const [size, onLayout] = useLayoutSize();
  const trackingSamples = useTrackingPath(firstClip?.media.id ?? null) ?? [];
  const dateText = formatDateRange(dateRange);

  function getTextStyle(frameFraction: number): TextStyle {
    const fontSize = Math.max(MIN_FONT_SIZE, Math.min(size.width, size.height) * frameFraction);
    return { fontSize, lineHeight: 1.25 * fontSize };
  }

  function renderPicture(clip: ClipRange): ReactElement {
    const aspectRatio = isSkaterTracked(trackingSamples, clip)
      ? getOutputAspectRatio(format)
      : getAspectRatio(clip.media);
    const { width } = fitSize(aspectRatio, size);
    return (
      <>
        <BlurredBackdrop mediaId={clip.media.id} />
        <SkaterThumbnail aspectRatio={aspectRatio} media={clip.media} timeMs={clip.startMs} style={{ width }} />
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Opening frame: ${skater.name}, ${title}, ${dateText}`}
      onLayout={onLayout}
      style={styles.poster}
    >
      {firstClip && renderPicture(firstClip)}
      <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.5, 1]} style={styles.scrim}>
        <OverlayText variant="label" color={colors.accent} allowFontScaling={false} style={getTextStyle(0.05)}>
          {skater.name}
        </OverlayText>
        <OverlayText
          variant="title"
          numberOfLines={5}
          allowFontScaling={false}
          style={getTextStyle(title.length > LONG_TITLE_LENGTH ? 0.075 : 0.1)}
        >
          {title}
        </OverlayText>
        <OverlayText
          variant="secondary"
          color={colors.textSecondary}
          numberOfLines={2}
          allowFontScaling={false}
          style={getTextStyle(0.055)}
        >
          {dateText}
        </OverlayText>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, gap: 2, padding: spacing.md, paddingTop: 64 },
});
