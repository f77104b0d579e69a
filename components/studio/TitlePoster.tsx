import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { colors, spacing } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import type { StudioFormat } from '@/domain/records/studio';
import { type DateRange, formatDateRange } from '@/domain/studio/dateRange';
import { getOutputAspectRatio } from '@/domain/studio/videoLayout';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';

import { SkaterThumbnail } from './SkaterThumbnail';

const LONG_TITLE_LENGTH = 32;
const SCRIM_COLORS = [colors.transparent, colors.overlayPill, colors.background] as const;

interface TitlePosterProps {
  title: string;
  format: StudioFormat;
  dateRange: DateRange;
  /** Undefined when the first clip has been deleted. */
  media: Media | undefined;
  timeMs: number | undefined;
}

/** Fills its parent with a likeness of the video's opening frame. */
export function TitlePoster({ title, format, dateRange, media, timeMs }: TitlePosterProps): ReactElement {
  const skater = useSelectedSkater();
  const [{ width, height }, onLayout] = useLayoutSize();
  // As in the video, the title is sized by the frame and shrinks when it is long.
  const titleFontSize = Math.max(11, Math.min(width, height) * (title.length > LONG_TITLE_LENGTH ? 0.075 : 0.115));
  return (
    <>
      {media && (
        <SkaterThumbnail
          aspectRatio={getOutputAspectRatio(format)}
          media={media}
          timeMs={timeMs}
          style={styles.picture}
        />
      )}
      <LinearGradient colors={SCRIM_COLORS} locations={[0.3, 0.65, 1]} onLayout={onLayout} style={styles.scrim}>
        <OverlayText variant="label" color={colors.accent}>
          {skater.name}
        </OverlayText>
        <OverlayText variant="title" numberOfLines={5} allowFontScaling={false} style={{ fontSize: titleFontSize }}>
          {title}
        </OverlayText>
        <OverlayText variant="secondary" color={colors.textSecondary} numberOfLines={2} style={styles.dates}>
          {formatDateRange(dateRange)}
        </OverlayText>
      </LinearGradient>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', left: 0, top: 0, width: '100%' },
  scrim: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', gap: 2, padding: spacing.md },
  dates: { fontSize: 11, lineHeight: 14 },
});
