import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { OverlayText } from '@/components/playback/OverlayText';
import { colors, spacing } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { type DateRange, formatDateRange } from '@/domain/studio/dateRange';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';

interface TitlePosterProps {
  title: string;
  dateRange: DateRange;
  /** Undefined when the first clip has been deleted. */
  media: Media | undefined;
  timeMs: number | undefined;
}

/** Fills its parent with a likeness of the video's opening frame. */
export function TitlePoster({ title, dateRange, media, timeMs }: TitlePosterProps): ReactElement {
  const skater = useSelectedSkater();
  return (
    <>
      {media && <MediaThumbnail media={media} timeMs={timeMs} style={StyleSheet.absoluteFill} />}
      <LinearGradient colors={[colors.transparent, colors.overlayPill, colors.background]} style={styles.scrim}>
        <OverlayText variant="label" color={colors.accent}>
          {skater.name}
        </OverlayText>
        <OverlayText variant="title" numberOfLines={2}>
          {title}
        </OverlayText>
        <OverlayText variant="secondary" color={colors.textSecondary} style={styles.dates}>
          {formatDateRange(dateRange)}
        </OverlayText>
      </LinearGradient>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', gap: 2, padding: spacing.md },
  dates: { fontSize: 11 },
});
